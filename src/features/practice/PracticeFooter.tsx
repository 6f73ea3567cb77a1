import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { TapGuard } from "@/components/TapGuard";
import { isDraftBlank } from "@/domain/answers";
import { useActions } from "@/store/use-store";

import { useDeferredPracticeStep, usePracticeStep } from "./practice-step";

function PracticeButtons() {
  const { submitPracticeDraft } = useActions();
  const { session, question, draft, answer, onNext } = useDeferredPracticeStep();
  // One button serves both steps, so that a screen reader keeps its focus on it.
  return (
    <>
      {!answer && <Button label="Passer" isOutlined flexGrow={1} onPress={onNext} />}
      <Button
        label={answer ? "Suivant" : "Valider"}
        flexGrow={4}
        isDisabled={!answer && isDraftBlank(draft)}
        onPress={answer ? onNext : () => submitPracticeDraft(session.id, question.id)}
      />
    </>
  );
}

export function PracticeFooter() {
  const { question, answer } = usePracticeStep();
  return (
    <TapGuard step={answer?.id ?? question.id}>
      <ButtonRow>
        <PracticeButtons />
      </ButtonRow>
    </TapGuard>
  );
}
