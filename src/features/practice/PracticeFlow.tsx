import { useState } from "react";

import { getResumeIndex } from "@/domain/practice-session";
import type { PracticeSession } from "@/domain/records";
import { isInProgress } from "@/domain/sessions";
import { useActions } from "@/store/use-store";

import { PracticeQuestion } from "./PracticeQuestion";
import { PracticeSummary } from "./PracticeSummary";

export function PracticeFlow({ session }: { session: PracticeSession }) {
  const { finishPractice } = useActions();
  const questionCount = session.questionIds.length;
  // Local state, because skipping a question or reading a correction does not change the session.
  const [index, setIndex] = useState(
    isInProgress(session) ? getResumeIndex(session) : questionCount,
  );

  function showNextQuestion(): void {
    if (index + 1 === questionCount) finishPractice(session.id);
    setIndex(index + 1);
  }

  if (index >= questionCount) return <PracticeSummary session={session} />;
  return <PracticeQuestion session={session} index={index} onNext={showNextQuestion} />;
}
