import { useState } from "react";

import { Button, type ButtonProps } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { hasCandidateInput } from "@/domain/answers";
import { getResumeIndex } from "@/domain/practice-session";
import type { PracticeSession } from "@/domain/records";
import { getExclusivityKey } from "@/domain/sessions";
import { useStackNavigation } from "@/lib/navigation";
import { selectResumableSessions } from "@/store/selectors";
import { useActions, useFocusedStoreState, useProfile } from "@/store/use-store";

interface StartPracticeButtonProps
  extends Pick<PracticeSession, "subjectId" | "mode">, Omit<ButtonProps, "onPress"> {
  /** Creates the session and returns its id. */
  onStart(): string | null;
}

/** Offers to resume instead, when starting would abandon a session that has answers. */
export function StartPracticeButton({
  subjectId,
  mode,
  onStart,
  ...buttonProps
}: StartPracticeButtonProps) {
  const navigation = useStackNavigation();
  const { resumePractice } = useActions();
  const exclusivityKey = getExclusivityKey({
    kind: "PRACTICE",
    track: useProfile().track,
    subjectId,
    mode,
  });
  const currentSession = useFocusedStoreState((state) =>
    selectResumableSessions(state).find((session) => getExclusivityKey(session) === exclusivityKey),
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function openSession(sessionId: string | null): void {
    setIsConfirming(false);
    if (sessionId !== null) navigation.replace("Session", { sessionId });
  }

  function resumeSession({ id }: PracticeSession): void {
    resumePractice(id);
    openSession(id);
  }

  const needsConfirmation = currentSession !== undefined && hasCandidateInput(currentSession);
  return (
    <>
      <Button
        {...buttonProps}
        onPress={() => (needsConfirmation ? setIsConfirming(true) : openSession(onStart()))}
      />
      {isConfirming && needsConfirmation && (
        <Dialog
          title="Une série est en cours"
          message={`Vous en étiez à la question ${getResumeIndex(currentSession) + 1} sur ${currentSession.questionIds.length}. Une nouvelle série la remplace, mais vos réponses validées restent comptées.`}
          actions={[
            { label: "Reprendre", onPress: () => resumeSession(currentSession) },
            { label: "Nouvelle série", isOutlined: true, onPress: () => openSession(onStart()) },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
