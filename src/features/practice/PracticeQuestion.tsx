import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { Screen } from "@/components/Screen";
import { TapGuard } from "@/components/TapGuard";
import { findAnswer, getDraft, isDraftBlank } from "@/domain/answers";
import type { PracticeSession } from "@/domain/records";
import type { SelfAssessmentScore } from "@/domain/scoring";
import { BookmarkButton } from "@/features/bookmarks/BookmarkButton";
import { AnswerInput } from "@/features/question/AnswerInput";
import { LiveCorrection } from "@/features/question/LiveCorrection";
import { ProgressHeader } from "@/features/question/ProgressHeader";
import { QuestionPrompt } from "@/features/question/QuestionPrompt";
import { SelfAssessment } from "@/features/question/SelfAssessment";
import { SubjectLabel } from "@/features/question/SubjectLabel";
import { useQuestionAt } from "@/features/question/use-question-at";
import { getVerdict } from "@/features/question/verdict";
import { ReadAloudButton } from "@/features/read-aloud/ReadAloudButton";
import { useStackNavigation } from "@/lib/navigation";
import { useActions } from "@/store/use-store";

import { Hint } from "./Hint";

interface PracticeQuestionProps {
  session: PracticeSession;
  index: number;
  onNext(): void;
}

export function PracticeQuestion({ session, index, onNext }: PracticeQuestionProps) {
  const navigation = useStackNavigation();
  const actions = useActions();
  const { question, isFirstOfPassage } = useQuestionAt(session.questionIds, index);
  const draft = getDraft(session, question.id);
  const answer = findAnswer(session, question.id);
  const isCorrected = answer !== undefined || draft.isSubmitted;
  const step = `${question.id}:${isCorrected}`;

  function assessAnswer(score: SelfAssessmentScore): void {
    actions.assessPracticeAnswer(session.id, question.id, score);
    onNext();
  }

  const header = (
    <ProgressHeader
      subjectId={question.subjectId}
      index={index}
      count={session.questionIds.length}
      onClose={navigation.goBack}
    >
      <BookmarkButton questionId={question.id} />
    </ProgressHeader>
  );
  const subjectLabel = (
    <SubjectLabel question={question}>
      <ReadAloudButton
        key={step}
        question={question}
        sessionId={session.id}
        isCorrected={isCorrected}
      />
    </SubjectLabel>
  );
  if (draft.isSubmitted) {
    return (
      <SelfAssessment
        key={question.id}
        question={question}
        text={draft.text}
        header={header}
        onAssess={assessAnswer}
      >
        {subjectLabel}
      </SelfAssessment>
    );
  }

  // One button serves both steps, so that a screen reader keeps its focus on it.
  const buttons = (
    <ButtonRow>
      {!answer && <Button label="Passer" isOutlined flexGrow={1} onPress={onNext} />}
      <Button
        label={answer ? "Suivant" : "Valider"}
        flexGrow={4}
        isDisabled={!answer && isDraftBlank(draft)}
        onPress={answer ? onNext : () => actions.submitPracticeDraft(session.id, question.id)}
      />
    </ButtonRow>
  );
  return (
    <Screen
      header={header}
      footer={<TapGuard step={step}>{buttons}</TapGuard>}
      contentKey={question.id}
    >
      {subjectLabel}
      <QuestionPrompt question={question} isPassageExpanded={isFirstOfPassage} />
      <AnswerInput
        session={session}
        question={question}
        onChange={(changes) => actions.editPracticeDraft(session.id, question.id, changes)}
      />
      {answer && <LiveCorrection question={question} verdict={getVerdict(answer)} />}
      {!answer && question.hint !== null && <Hint key={question.id} hint={question.hint} />}
    </Screen>
  );
}
