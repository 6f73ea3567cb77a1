import { Pressable, StyleSheet } from "react-native";
import useLatestCallback from "use-latest-callback";

import {
  layout,
  radius,
  raisedBorder,
  sizes,
  spacing,
  useColors,
  type Palette,
  type ToneName,
} from "@/theme";

import { AppText } from "./AppText";

export interface ButtonProps {
  label: string;
  tone?: ToneName;
  isOutlined?: boolean;
  isSmall?: boolean;
  isDisabled?: boolean;
  /** Share of the free width inside a `ButtonRow`. */
  flexGrow?: number;
  onPress(): void;
}

function getButtonColors(
  colors: Palette,
  { tone = "brand", isOutlined, isDisabled }: Partial<ButtonProps>,
) {
  const { base, baseBorder, onBase, text } = colors[tone];
  if (isDisabled)
    return {
      fill: colors.muted,
      side: colors.muted,
      bottom: colors.outline,
      label: colors.secondaryText,
    };
  if (isOutlined)
    return { fill: colors.card, side: colors.outline, bottom: colors.outline, label: text };
  return { fill: base, side: base, bottom: baseBorder, label: onBase };
}

export function Button(props: ButtonProps) {
  const { label, tone, isOutlined, isSmall, isDisabled, flexGrow, onPress } = props;
  const handlePress = useLatestCallback(onPress);
  const colors = getButtonColors(useColors(), { tone, isOutlined, isDisabled });
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        layout.centered,
        styles.button,
        isSmall && styles.small,
        {
          flexGrow,
          backgroundColor: colors.fill,
          borderColor: colors.side,
          borderBottomColor: colors.bottom,
        },
        pressed && layout.pressedDown,
      ]}
    >
      <AppText variant={isSmall ? "smallButton" : "button"} color={colors.label} isCentered>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...raisedBorder,
    minHeight: sizes.button,
    maxWidth: "100%",
    borderRadius: radius.button,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
});
