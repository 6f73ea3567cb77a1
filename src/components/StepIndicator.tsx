import { StyleSheet, View } from "react-native";

import { radius, spacing, useColors } from "@/theme";

export function StepIndicator({ index, count }: { index: number; count: number }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: count }, (_, stepIndex) => (
        <View
          key={stepIndex}
          style={[
            styles.step,
            { backgroundColor: stepIndex <= index ? colors.brand.base : colors.outline },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs, paddingVertical: spacing.sm },
  step: { flex: 1, height: spacing.sm, borderRadius: radius.pill },
});
