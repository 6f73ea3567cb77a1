import { createContext, useDeferredValue } from "react";

import type { Question } from "@/domain/content";
import type { Answer, Draft, PracticeSession } from "@/domain/records";
import { useRequiredContext } from "@/lib/use-required-context";

interface PracticeStep {
  session: PracticeSession;
  index: number;
  question: Question;
  isFirstOfPassage: boolean;
  draft: Draft;
  answer: Answer | undefined;
  onNext(): void;
}

/** A context rather than props, so that a tap does not render the screen's frame again. */
export const PracticeStepContext = createContext<PracticeStep | null>(null);

export function usePracticeStep(): PracticeStep {
  return useRequiredContext(PracticeStepContext, "PracticeStepContext");
}

/** For the controls around the question: they follow one frame after it, so they do not delay it. */
export function useDeferredPracticeStep(): PracticeStep {
  return useDeferredValue(usePracticeStep());
}
