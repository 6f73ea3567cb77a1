import { useEffect } from "react";

import { findDeadline } from "@/domain/mock-exam";
import { useAppStateChange } from "@/hooks/use-app-state-change";
import { selectActiveExam } from "@/store/selectors";
import { useActions, useStoreState } from "@/store/use-store";

// Twice a second, so that timer drift never makes the countdown skip a second.
const TICK_INTERVAL_MS = 500;

/** Checks the deadline on every tick and app state change, whichever screen is open. */
export function useExamClock(): void {
  const { observeTime, saveExamCheckpoint } = useActions();
  const isPaperRunning = useStoreState((state) => {
    const exam = selectActiveExam(state);
    return exam !== undefined && findDeadline(exam) !== null;
  });

  useAppStateChange(saveExamCheckpoint);
  useEffect(() => {
    if (!isPaperRunning) return undefined;
    const intervalId = setInterval(observeTime, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isPaperRunning, observeTime]);
}
