import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

/** Wraps onto several lines when the labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
