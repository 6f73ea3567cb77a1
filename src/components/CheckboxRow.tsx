import { Pressable, StyleSheet } from "react-native";

import { layout, sizes, spacing, useColors, type ToneName } from "@/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  tone?: ToneName;
  onChange(isChecked: boolean): void;
}

export function CheckboxRow({ label, isChecked, tone = "brand", onChange }: CheckboxRowProps) {
  const colors = useColors();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => [layout.row, styles.row, pressed && layout.pressedDim]}
    >
      <Icon
        name={isChecked ? "checkbox" : "square-outline"}
        size={sizes.largeIcon}
        color={isChecked ? colors[tone].text : undefined}
      />
      <AppText variant="strong" style={layout.fill}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
});
