import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { HeaderBar } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { ProgressBar } from "@/components/ProgressBar";
import type { SubjectId } from "@/domain/content";
import { layout, spacing, useColors } from "@/theme";

interface ProgressHeaderProps {
  subjectId: SubjectId;
  index: number;
  count: number;
  children?: ReactNode;
  onClose(): void;
}

export function ProgressHeader({
  subjectId,
  index,
  count,
  children,
  onClose,
}: ProgressHeaderProps) {
  const colors = useColors();
  return (
    <HeaderBar>
      <IconButton icon="close" label="Quitter" onPress={onClose} />
      <View style={layout.fill}>
        <ProgressBar ratio={(index + 1) / count} color={colors.subjects[subjectId]} />
      </View>
      <AppText
        role="heading"
        aria-label={`Question ${index + 1} sur ${count}`}
        variant="strongCaption"
        color={colors.secondaryText}
        style={styles.counter}
      >
        {`${index + 1}/${count}`}
      </AppText>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ counter: { paddingHorizontal: spacing.sm } });
