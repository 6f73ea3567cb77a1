import { StyleSheet } from "react-native";

import { sizes, spacing } from "./metrics";

/** Layout styles that most components need. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  tightRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  column: { gap: spacing.md },
  tightColumn: { gap: spacing.sm },
  centered: { alignItems: "center", justifyContent: "center" },
  pressedDown: { transform: [{ translateY: sizes.border }] },
  pressedDim: { opacity: 0.6 },
});
