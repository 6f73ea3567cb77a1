import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { useStackNavigation } from "@/lib/navigation";
import { layout, sizes, spacing, useColors } from "@/theme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

export function HeaderBar({ children }: PropsWithChildren) {
  return <View style={styles.bar}>{children}</View>;
}

export function BackHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  const colors = useColors();
  const navigation = useStackNavigation();
  return (
    <HeaderBar>
      <IconButton
        icon="arrow-back"
        label="Retour"
        color={colors.text}
        onPress={navigation.goBack}
      />
      <AppText role="heading" variant="stem" style={layout.fill}>
        {title}
      </AppText>
      {children}
    </HeaderBar>
  );
}

export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={[styles.bar, styles.tabBar]}>
      <AppText role="heading" variant="title" style={styles.tabTitle}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.row,
    padding: spacing.xs,
  },
  tabBar: { flexWrap: "wrap", paddingHorizontal: spacing.lg, marginVertical: spacing.xs },
  tabTitle: { flexGrow: 1 },
});
