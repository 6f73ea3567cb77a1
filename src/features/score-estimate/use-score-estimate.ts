import { useMemo } from "react";

import { estimateScore, type ScoreEstimate } from "@/domain/score-estimate";
import { useStudyProgress } from "@/store/use-progress";

export function useScoreEstimate(): ScoreEstimate {
  const progress = useStudyProgress();
  return useMemo(() => estimateScore(progress), [progress]);
}
