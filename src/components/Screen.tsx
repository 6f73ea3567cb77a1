import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsKeyboardVisible } from "@/hooks/use-is-keyboard-visible";
import { centeredColumn, layout, sizes, spacing, useColors } from "@/theme";

import { ScrollArea } from "./ScrollArea";

interface ScreenFrameProps {
  header?: ReactNode;
  /** Fixed above the keyboard or the home indicator. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  hasTabBar?: boolean;
  children: ReactNode;
}

/** A screen whose child scrolls by itself, such as a `List`. */
export function ScreenFrame({ header, footer, hasTabBar, children }: ScreenFrameProps) {
  const colors = useColors();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() || hasTabBar ? 0 : bottom;
  const footerColors = { backgroundColor: colors.card, borderTopColor: colors.outline };
  return (
    <View
      style={[
        layout.fill,
        { backgroundColor: colors.screen, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.header}>{header}</View>
      {children}
      <View
        style={[{ paddingBottom: bottomInset }, footer ? [styles.footerBar, footerColors] : null]}
      >
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

export function Screen({ children, ...frameProps }: ScreenFrameProps) {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollArea>{children}</ScrollArea>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: centeredColumn,
  footerBar: { borderTopWidth: sizes.border },
  footer: {
    ...centeredColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
