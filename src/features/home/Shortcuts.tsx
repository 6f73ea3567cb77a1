import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { ButtonRow } from "@/components/ButtonRow";
import { PressableCard } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { useOpenMockExam } from "@/features/mock-exam/use-open-mock-exam";
import { useStackNavigation } from "@/lib/navigation";
import { layout, spacing, useColors } from "@/theme";

function Shortcut({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  const colors = useColors();
  return (
    <PressableCard aria-label={label} onPress={onPress} style={[layout.centered, styles.shortcut]}>
      <Icon name={icon} color={colors.brand.text} />
      <AppText variant="strongCaption">{label}</AppText>
    </PressableCard>
  );
}

export function Shortcuts() {
  const navigation = useStackNavigation();
  const openMockExam = useOpenMockExam();
  return (
    <ButtonRow>
      <Shortcut
        icon="barbell"
        label="S’entraîner"
        onPress={() => navigation.navigate("PracticeSetup", {})}
      />
      <Shortcut icon="stopwatch" label="Examen blanc" onPress={openMockExam} />
      <Shortcut
        icon="document-text"
        label="Fiches"
        onPress={() => navigation.navigate("LessonSubjects")}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    minWidth: "28%",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
