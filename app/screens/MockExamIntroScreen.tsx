import { Button } from "@/components/Button";
import { BackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { ExamOverview } from "@/features/mock-exam/ExamOverview";
import { useExamSetup } from "@/features/mock-exam/use-exam-setup";

export function MockExamIntroScreen() {
  const setup = useExamSetup();
  return (
    <Screen
      header={<BackHeader title="Examen blanc" />}
      footer={
        <Button
          label="Commencer l’examen"
          isDisabled={setup.isStarting}
          onPress={setup.startExam}
        />
      }
    >
      <ExamOverview setup={setup} />
    </Screen>
  );
}
