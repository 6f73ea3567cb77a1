import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { AdaptiveRow } from "./AdaptiveRow";
import { AppText } from "./AppText";
import { PressableCard } from "./Card";
import { Icon } from "./Icon";

interface RowContentProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function RowContent({ title, subtitle, leading, trailing }: RowContentProps) {
  return (
    <AdaptiveRow leading={leading} trailing={trailing}>
      <AppText variant="strong">{title}</AppText>
      {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
    </AdaptiveRow>
  );
}

interface ListRowProps extends RowContentProps {
  onPress(): void;
}

export function ListRow({ onPress, trailing, ...content }: ListRowProps) {
  return (
    <PressableCard onPress={onPress} style={styles.row}>
      <RowContent {...content} trailing={trailing ?? <Icon name="chevron-forward" />} />
    </PressableCard>
  );
}

export function RadioRow({
  isSelected,
  onPress,
  ...content
}: ListRowProps & { isSelected: boolean }) {
  return (
    <PressableCard
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? "brand" : undefined}
      isEmphasized
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
