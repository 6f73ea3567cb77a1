import { useState } from "react";

import { Dialog } from "@/components/Dialog";
import { useStackNavigation } from "@/lib/navigation";
import { useActions } from "@/store/use-store";

export function LeaveExamDialog({
  isClockRunning,
  onCancel,
}: {
  isClockRunning: boolean;
  onCancel(): void;
}) {
  const navigation = useStackNavigation();
  const { abandonMockExam } = useActions();
  const [isConfirmingAbandon, setIsConfirmingAbandon] = useState(false);

  function leaveExam(): void {
    onCancel();
    navigation.goBack();
  }

  if (isConfirmingAbandon) {
    return (
      <Dialog
        title="Abandonner l’examen ?"
        message="Il n’aura pas de résultat et vous ne pourrez pas le reprendre. Les matières terminées resteront dans l’historique."
        actions={[{ label: "Abandonner", tone: "incorrect", onPress: abandonMockExam }]}
        onCancel={onCancel}
      />
    );
  }
  return (
    <Dialog
      title="Quitter l’examen ?"
      message={
        isClockRunning
          ? "Vos réponses sont gardées, mais le temps continue de s’écouler pour cette matière."
          : "Le chronomètre est arrêté. Vous pourrez reprendre depuis l’accueil."
      }
      actions={[
        { label: "Reprendre plus tard", onPress: leaveExam },
        {
          label: "Abandonner l’examen",
          tone: "incorrect",
          isOutlined: true,
          onPress: () => setIsConfirmingAbandon(true),
        },
      ]}
      cancelLabel="Rester"
      onCancel={onCancel}
    />
  );
}
