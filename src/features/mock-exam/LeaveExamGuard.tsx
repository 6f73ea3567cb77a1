import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";

import { Dialog } from "@/components/Dialog";
import { useStackNavigation } from "@/lib/navigation";
import { useActions } from "@/store/use-store";

/** Asks before leaving the screen, whether by its close button or by Android's back gesture. */
export function LeaveExamGuard({ isClockRunning }: { isClockRunning: boolean }) {
  const navigation = useStackNavigation();
  const { abandonMockExam } = useActions();
  const [isConfirmingAbandon, setIsConfirmingAbandon] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  function closeDialog(): void {
    setBlockedAction(null);
    setIsConfirmingAbandon(false);
  }

  function leaveExam(action: NavigationAction): void {
    closeDialog();
    navigation.dispatch(action);
  }

  if (!blockedAction) return null;
  if (isConfirmingAbandon) {
    return (
      <Dialog
        title="Abandonner l’examen ?"
        message="Il n’aura pas de résultat et vous ne pourrez pas le reprendre. Les matières terminées resteront dans l’historique."
        actions={[{ label: "Abandonner", tone: "incorrect", onPress: abandonMockExam }]}
        onCancel={closeDialog}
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
        { label: "Reprendre plus tard", onPress: () => leaveExam(blockedAction) },
        {
          label: "Abandonner l’examen",
          tone: "incorrect",
          isOutlined: true,
          onPress: () => setIsConfirmingAbandon(true),
        },
      ]}
      cancelLabel="Rester"
      onCancel={closeDialog}
    />
  );
}
