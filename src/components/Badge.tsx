import { StyleSheet, View } from "react-native";

import { radius, spacing, useColors, type ToneName } from "@/theme";

import { AppText } from "./AppText";

export function Badge({ label, tone }: { label: string; tone?: ToneName }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: tone ? colors[tone].tint : colors.muted }]}>
      <AppText variant="footnote" color={tone && colors[tone].text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
