import { Pressable, StyleSheet, View } from "react-native";

import { AdaptiveRow } from "@/components/AdaptiveRow";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { MasteryText } from "@/components/MasteryText";
import { ProgressBar } from "@/components/ProgressBar";
import { SubjectIcon } from "@/components/SubjectIcon";
import { MIN_SEEN_COUNT, selectWeakSubjects, type SubjectProgress } from "@/domain/mastery";
import { useStackNavigation } from "@/lib/navigation";
import { useSubjectProgress } from "@/store/use-progress";
import { layout, sizes, spacing, useColors } from "@/theme";

function WeakSubjectRow({ subject, mastery }: SubjectProgress) {
  const colors = useColors();
  const navigation = useStackNavigation();
  return (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate("PracticeSetup", { subjectId: subject.id, filter: { mode: "WEAK" } })
      }
      style={({ pressed }) => [layout.row, styles.row, pressed && layout.pressedDim]}
    >
      <View style={layout.fill}>
        <AdaptiveRow
          leading={<SubjectIcon subjectId={subject.id} />}
          trailing={<MasteryText mastery={mastery} subjectId={subject.id} />}
          footer={<ProgressBar ratio={mastery ?? 0} color={colors.subjects[subject.id]} />}
        >
          <AppText variant="strong">{subject.name}</AppText>
        </AdaptiveRow>
      </View>
      <Icon name="chevron-forward" size={sizes.smallIcon} />
    </Pressable>
  );
}

export function WeakSubjectsCard() {
  const subjectProgress = useSubjectProgress();
  const weakSubjects = selectWeakSubjects(subjectProgress);
  const hasStarted = subjectProgress.some(({ seenCount }) => seenCount > 0);
  return (
    <Card>
      <AppText role="heading" variant="heading">
        Points faibles
      </AppText>
      {weakSubjects.map((progress) => (
        <WeakSubjectRow key={progress.subject.id} {...progress} />
      ))}
      {weakSubjects.length === 0 && (
        <View style={[layout.centered, styles.emptyState]}>
          <View style={styles.icons}>
            {subjectProgress.map(({ subject }) => (
              <SubjectIcon key={subject.id} subjectId={subject.id} size={sizes.badge} />
            ))}
          </View>
          <AppText variant="strong" isCentered>
            {hasStarted
              ? "Continuez pour voir votre progression"
              : "Commencez un entraînement pour voir votre progression"}
          </AppText>
          <AppText
            variant="caption"
            isCentered
          >{`Une matière apparaît ici après ${MIN_SEEN_COUNT} réponses.`}</AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  emptyState: { gap: spacing.sm, paddingVertical: spacing.xl },
  icons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.xs,
    marginBottom: spacing.sm,
  },
});
