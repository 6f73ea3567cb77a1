import { AnswerInput } from "@/features/question/AnswerInput";
import { LiveCorrection } from "@/features/question/LiveCorrection";
import { QuestionPrompt } from "@/features/question/QuestionPrompt";
import { getVerdict } from "@/features/question/verdict";
import { useActions } from "@/store/use-store";

import { Hint } from "./Hint";
import { usePracticeStep } from "./practice-step";

export function PracticeContent() {
  const { editPracticeDraft } = useActions();
  const { session, question, isFirstOfPassage, answer } = usePracticeStep();
  return (
    <>
      <QuestionPrompt question={question} isPassageExpanded={isFirstOfPassage} />
      <AnswerInput
        session={session}
        question={question}
        onChange={(changes) => editPracticeDraft(session.id, question.id, changes)}
      />
      {answer && <LiveCorrection question={question} verdict={getVerdict(answer)} />}
      {!answer && question.hint !== null && <Hint key={question.id} hint={question.hint} />}
    </>
  );
}
