import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { FigureRow } from "@/components/FigureRow";
import { Screen } from "@/components/Screen";
import { StepIndicator } from "@/components/StepIndicator";
import { SubjectIcon } from "@/components/SubjectIcon";
import { TapGuard } from "@/components/TapGuard";
import type { ExamPaper } from "@/domain/content";
import { hasRunExpired } from "@/domain/mock-exam";
import type { MockExam, SubjectRun } from "@/domain/records";
import { formatCount } from "@/lib/format";
import { useActions } from "@/store/use-store";
import { layout, sizes, spacing } from "@/theme";

import { getExamTitle } from "./exam-labels";
import { ExamHeader } from "./ExamHeader";

function describeQuestions({
  questionCount,
  shortQuestionCount,
  multipleChoicePoints,
  shortAnswerPoints,
}: ExamPaper): string {
  const choices = `${questionCount - shortQuestionCount} QCM à ${formatCount(multipleChoicePoints, "point")}`;
  if (shortQuestionCount === 0) return choices;
  return `${choices}\n${shortQuestionCount} réponses courtes à ${formatCount(shortAnswerPoints, "point")}`;
}

function PreviousPaperNotice({ run }: { run: SubjectRun }) {
  const { name } = run.paper;
  return hasRunExpired(run) ? (
    <Callout
      tone="warning"
      title="Temps écoulé"
      message={`Votre copie « ${name} » a été rendue à la fin du temps, avec vos réponses.`}
      isAnnounced
    />
  ) : (
    <Callout tone="correct" message={`Votre copie « ${name} » est rendue.`} isAnnounced />
  );
}

export function PaperInterstitial({ exam, run: { paper } }: { exam: MockExam; run: SubjectRun }) {
  const { startPaper } = useActions();
  const { currentSubjectIndex, subjectRuns } = exam;
  const previousRun = subjectRuns[currentSubjectIndex - 1];
  const footer = (
    <TapGuard>
      <AppText variant="caption" isCentered>
        Le temps démarre quand vous commencez.
      </AppText>
      <Button label="Commencer la matière" onPress={() => startPaper(currentSubjectIndex)} />
    </TapGuard>
  );
  return (
    <Screen
      header={
        <ExamHeader
          title={getExamTitle(exam)}
          paperIndex={currentSubjectIndex}
          paperCount={subjectRuns.length}
          deadline={null}
        />
      }
      footer={footer}
    >
      {subjectRuns.length > 1 && (
        <StepIndicator index={currentSubjectIndex} count={subjectRuns.length} />
      )}
      {previousRun && <PreviousPaperNotice run={previousRun} />}
      <View style={styles.details}>
        <View style={[layout.centered, layout.tightColumn]}>
          <SubjectIcon subjectId={paper.subjectId} size={sizes.smallMascot} />
          <AppText role="heading" variant="title" isCentered>
            {paper.name}
          </AppText>
          <AppText isCentered>{describeQuestions(paper)}</AppText>
        </View>
        <FigureRow
          figures={[
            { label: "Durée", value: `${paper.durationMin} min` },
            { label: "Coefficient", value: paper.coefficient },
            { label: "Note minimale", value: `${paper.eliminatoryMark}/20` },
          ]}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, justifyContent: "center", gap: spacing.xl },
});
