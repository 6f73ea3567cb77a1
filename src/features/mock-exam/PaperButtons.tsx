import { Button } from "@/components/Button";
import { useIsShortScreen } from "@/hooks/use-screen-size";

import { useDeferredPaperStep } from "./paper-step";

export function PaperButtons({ onSubmit }: { onSubmit(): void }) {
  const { run, index, selectQuestion } = useDeferredPaperStep();
  const isShortScreen = useIsShortScreen();
  const isLastQuestion = index === run.questionIds.length - 1;
  return (
    <>
      <Button
        label="Terminer la matière"
        isSmall
        isOutlined={!isLastQuestion}
        flexGrow={1}
        onPress={onSubmit}
      />
      <Button
        label="Suivant"
        isSmall={isShortScreen}
        isDisabled={isLastQuestion}
        flexGrow={3}
        onPress={() => selectQuestion(index + 1)}
      />
    </>
  );
}
