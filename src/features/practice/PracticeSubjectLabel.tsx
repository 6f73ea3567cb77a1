import { SubjectLabel } from "@/features/question/SubjectLabel";
import { ReadAloudButton } from "@/features/read-aloud/ReadAloudButton";

import { useDeferredPracticeStep } from "./practice-step";

export function PracticeSubjectLabel() {
  const { session, question, draft, answer } = useDeferredPracticeStep();
  return (
    <SubjectLabel question={question}>
      <ReadAloudButton
        question={question}
        sessionId={session.id}
        isCorrected={answer !== undefined || draft.isSubmitted}
      />
    </SubjectLabel>
  );
}
