import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsTextLarge } from "@/hooks/use-screen-size";
import { layout, sizes, spacing } from "@/theme";

interface AdaptiveRowProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Spans the text and `trailing`, under them. */
  footer?: ReactNode;
  children: ReactNode;
}

/** With large text, the text moves under its icons and figures, so that no word has to break. */
export function AdaptiveRow({ leading, trailing, footer, children }: AdaptiveRowProps) {
  if (useIsTextLarge()) {
    return (
      <View style={styles.column}>
        <View style={styles.reversedColumn}>
          <View>{children}</View>
          <View style={[layout.row, styles.accessories]}>
            <View>{leading}</View>
            {trailing}
          </View>
        </View>
        {footer}
      </View>
    );
  }
  return (
    <View style={[layout.row, styles.row]}>
      {leading}
      <View style={[layout.fill, styles.column]}>
        <View style={layout.tightRow}>
          <View style={layout.fill}>{children}</View>
          {trailing}
        </View>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.tile },
  column: { gap: spacing.xs },
  // A screen reader follows the source order, so the text comes first there.
  reversedColumn: { flexDirection: "column-reverse", gap: spacing.xs },
  accessories: { justifyContent: "space-between" },
});
