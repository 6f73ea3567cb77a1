import { StyleSheet, Text, type TextProps } from "react-native";

import { MAX_FONT_SCALE, textVariants, useColors, type TextVariant } from "@/theme";

const SECONDARY_VARIANTS: TextVariant[] = ["caption", "footnote", "label"];
/** Large or upper-case text grows less, as it does in the systems' own text styles. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.5,
  stem: 1.7,
  label: 1.5,
  button: 1.5,
  smallButton: 1.5,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
}

export function AppText({ variant = "body", color, isCentered, style, ...props }: AppTextProps) {
  const colors = useColors();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? colors.secondaryText : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...props}
      style={[
        styles[variant],
        isCentered && styles.centered,
        { color: color ?? defaultColor },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...textVariants, centered: { textAlign: "center" } });
