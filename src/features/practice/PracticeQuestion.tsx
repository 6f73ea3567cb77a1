import { Screen } from "@/components/Screen";
import { findAnswer, getDraft } from "@/domain/answers";
import type { PracticeSession } from "@/domain/records";
import type { SelfAssessmentScore } from "@/domain/scoring";
import { SelfAssessment } from "@/features/question/SelfAssessment";
import { useQuestionAt } from "@/features/question/use-question-at";
import { useActions } from "@/store/use-store";

import { PracticeStepContext } from "./practice-step";
import { PracticeContent } from "./PracticeContent";
import { PracticeFooter } from "./PracticeFooter";
import { PracticeHeader } from "./PracticeHeader";
import { PracticeSubjectLabel } from "./PracticeSubjectLabel";

function AnswerScreen() {
  return (
    <Screen header={<PracticeHeader />} footer={<PracticeFooter />}>
      <PracticeSubjectLabel />
      <PracticeContent />
    </Screen>
  );
}

interface PracticeQuestionProps {
  session: PracticeSession;
  index: number;
  onNext(): void;
}

export function PracticeQuestion({ session, index, onNext }: PracticeQuestionProps) {
  const { assessPracticeAnswer } = useActions();
  const { question, isFirstOfPassage } = useQuestionAt(session.questionIds, index);
  const draft = getDraft(session, question.id);
  const answer = findAnswer(session, question.id);

  function assessAnswer(score: SelfAssessmentScore): void {
    assessPracticeAnswer(session.id, question.id, score);
    onNext();
  }

  return (
    <PracticeStepContext
      value={{ session, index, question, isFirstOfPassage, draft, answer, onNext }}
    >
      {draft.isSubmitted ? (
        <SelfAssessment
          key={question.id}
          question={question}
          text={draft.text}
          header={<PracticeHeader />}
          onAssess={assessAnswer}
        >
          <PracticeSubjectLabel />
        </SelfAssessment>
      ) : (
        <AnswerScreen />
      )}
    </PracticeStepContext>
  );
}
