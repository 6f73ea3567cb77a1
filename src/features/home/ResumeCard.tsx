import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { RowContent } from "@/components/ListRow";
import { useIsNarrowScreen } from "@/hooks/use-screen-size";
import { layout, spacing } from "@/theme";

interface ResumeCardProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  trailing?: ReactNode;
  /** Makes the card Home's main action. */
  isPrimary: boolean;
  onResume(): void;
}

export function ResumeCard({ isPrimary, onResume, ...content }: ResumeCardProps) {
  const isStacked = useIsNarrowScreen() || isPrimary;
  return (
    <Card style={[styles.card, !isStacked && layout.tightRow]}>
      <View style={!isStacked && layout.fill}>
        <RowContent {...content} />
      </View>
      <Button label="Reprendre" isSmall={!isPrimary} isOutlined={!isPrimary} onPress={onResume} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
