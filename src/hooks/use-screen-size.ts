import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 720;
const MIN_REGULAR_WIDTH = 350;
const MIN_ROW_WIDTH = 280;

/** True on a short screen, or when large text makes the screen effectively short. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}

/** True on a narrow screen, or when large text makes the screen effectively narrow. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** True when text is too large to share a line with icons and figures: from about 140 %. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
