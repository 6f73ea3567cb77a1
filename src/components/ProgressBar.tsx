import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { durations, radius, spacing, useColors } from "@/theme";

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  color: string;
  trackColor?: string;
}

/** Hidden from screen readers: the figure always appears as text beside the bar. */
export function ProgressBar({ ratio, color, trackColor }: ProgressBarProps) {
  const colors = useColors();
  const animatedWidth = useAnimatedStyle(() => ({
    width: withTiming(`${ratio * 100}%` as const, { duration: durations.medium }),
  }));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: trackColor ?? colors.outline }]}>
      <Animated.View style={[styles.bar, { backgroundColor: color }, animatedWidth]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radius.pill, overflow: "hidden" },
});
