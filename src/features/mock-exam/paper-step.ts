import { createContext, useDeferredValue } from "react";

import type { MockExam, SubjectRun } from "@/domain/records";
import { useRequiredContext } from "@/lib/use-required-context";

interface PaperStep {
  exam: MockExam;
  run: SubjectRun;
  index: number;
  selectQuestion(index: number): void;
}

/** A context rather than props, so that a tap does not render the screen's frame again. */
export const PaperStepContext = createContext<PaperStep | null>(null);

export function usePaperStep(): PaperStep {
  return useRequiredContext(PaperStepContext, "PaperStepContext");
}

/** For the controls around the question: they follow one frame after it, so they do not delay it. */
export function useDeferredPaperStep(): PaperStep {
  return useDeferredValue(usePaperStep());
}
