import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { layout, radius, raisedBorder, spacing, useColors, type ToneName } from "@/theme";

interface CardProps {
  tone?: ToneName;
  /** Draws the border in the tone's base colour. */
  isEmphasized?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function useCardColors(tone: ToneName | undefined, isEmphasized: boolean | undefined): ViewStyle {
  const colors = useColors();
  if (!tone) return { backgroundColor: colors.card, borderColor: colors.outline };
  const { tint, base, tintBorder } = colors[tone];
  return { backgroundColor: tint, borderColor: isEmphasized ? base : tintBorder };
}

export function Card({ tone, isEmphasized, style, children }: CardProps) {
  const cardColors = useCardColors(tone, isEmphasized);
  return <View style={[styles.card, cardColors, style]}>{children}</View>;
}

export function PressableCard({
  tone,
  isEmphasized,
  style,
  ...props
}: CardProps & Omit<PressableProps, keyof CardProps>) {
  const cardColors = useCardColors(tone, isEmphasized);
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.card,
        styles.pressable,
        cardColors,
        style,
        pressed && layout.pressedDown,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { ...raisedBorder, borderRadius: radius.card, padding: spacing.lg, gap: spacing.sm },
  pressable: { padding: spacing.md },
});
