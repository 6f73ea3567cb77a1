import { Pressable, StyleSheet } from "react-native";
import useLatestCallback from "use-latest-callback";

import { layout, sizes } from "@/theme";

import { Icon, type IconName } from "./Icon";

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: string;
  onPress(): void;
}

export function IconButton({ icon, label, color, onPress }: IconButtonProps) {
  const handlePress = useLatestCallback(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [layout.centered, styles.button, pressed && layout.pressedDim]}
    >
      <Icon name={icon} size={sizes.largeIcon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget },
});
