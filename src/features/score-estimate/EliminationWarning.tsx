import { Callout } from "@/components/Callout";
import type { ScoreEstimate } from "@/domain/score-estimate";
import { joinList } from "@/domain/text";

export function EliminationWarning({ estimate }: { estimate: ScoreEstimate }) {
  const paperNames = estimate.papers
    .filter(({ isAtRisk }) => isAtRisk)
    .map(({ paper }) => paper.name);
  if (paperNames.length === 0) return null;
  return (
    <Callout tone="warning" message={`Risque de note éliminatoire : ${joinList(paperNames)}.`} />
  );
}
