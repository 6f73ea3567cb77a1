import { Callout } from "@/components/Callout";
import { getTypedText } from "@/domain/answers";
import { FRENCH_SUBJECT_ID } from "@/domain/content";
import { hasRunExpired, listUnassessedQuestionIds } from "@/domain/mock-exam";
import type { MockExam } from "@/domain/records";
import { ProgressHeader } from "@/features/question/ProgressHeader";
import { SelfAssessment } from "@/features/question/SelfAssessment";
import { SubjectLabel } from "@/features/question/SubjectLabel";
import { useQuestionAt } from "@/features/question/use-question-at";
import { useStackNavigation } from "@/lib/navigation";
import { useActions } from "@/store/use-store";

import { SpellingPenaltyCard } from "./SpellingPenaltyCard";

export function ExamAssessment({ exam }: { exam: MockExam }) {
  const { assessExamAnswer } = useActions();
  const navigation = useStackNavigation();
  const unassessedIds = listUnassessedQuestionIds(exam);
  const { question } = useQuestionAt(unassessedIds, 0);
  const assessedCount = exam.answers.filter(
    ({ text, skipped }) => text !== null && !skipped,
  ).length;

  // The paper is marked on its last assessment, so the spelling question comes with that one.
  const frenchRun = exam.subjectRuns.find(({ paper }) => paper.subjectId === FRENCH_SUBJECT_ID);
  const lastFrenchQuestionId = frenchRun?.questionIds
    .filter((id) => unassessedIds.includes(id))
    .at(-1);

  const header = (
    <ProgressHeader
      subjectId={question.subjectId}
      index={assessedCount}
      count={assessedCount + unassessedIds.length}
      onClose={navigation.goBack}
    />
  );
  return (
    <SelfAssessment
      key={question.id}
      question={question}
      text={getTypedText(exam, question.id)}
      header={header}
      onAssess={(score) => assessExamAnswer(question.id, score)}
    >
      {assessedCount === 0 && (
        <Callout
          tone="brand"
          title={exam.subjectRuns.slice(-1).some(hasRunExpired) ? "Temps écoulé" : "Dernière étape"}
          message="Votre copie est rendue. Évaluez vos réponses courtes à votre rythme pour obtenir le résultat."
        />
      )}
      {frenchRun && question.id === lastFrenchQuestionId && (
        <SpellingPenaltyCard exam={exam} run={frenchRun} />
      )}
      <SubjectLabel question={question} />
    </SelfAssessment>
  );
}
