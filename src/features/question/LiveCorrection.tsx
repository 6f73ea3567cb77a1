import { useDeferredValue, useEffect } from "react";

import { ScrollTarget } from "@/components/ScrollTarget";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useServices } from "@/lib/services";

import { Correction, type CorrectionProps } from "./Correction";

/** The correction that follows « Valider »: it scrolls into view and signals its verdict. */
export function LiveCorrection({ question, verdict }: CorrectionProps) {
  const { haptics } = useServices();
  useAnnouncement(verdict.label);
  useEffect(() => haptics.signalVerdict(verdict.tone === "correct"), [haptics, verdict.tone]);
  // The options and the button change first; the explanation, which costs more, follows a frame later.
  const isReady = useDeferredValue(true, false);
  if (!isReady) return null;
  return (
    <ScrollTarget>
      <Correction question={question} verdict={verdict} />
    </ScrollTarget>
  );
}
