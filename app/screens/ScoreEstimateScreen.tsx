import { AppText } from "@/components/AppText";
import { BackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { EstimateSummary } from "@/features/score-estimate/EstimateSummary";
import { PaperEstimateRow } from "@/features/score-estimate/PaperEstimateRow";
import { useScoreEstimate } from "@/features/score-estimate/use-score-estimate";

export function ScoreEstimateScreen() {
  const estimate = useScoreEstimate();
  return (
    <Screen header={<BackHeader title="Note estimée" />}>
      <EstimateSummary estimate={estimate} />
      {estimate.papers.map((paperEstimate) => (
        <PaperEstimateRow key={paperEstimate.paper.subjectId} estimate={paperEstimate} />
      ))}
      <AppText variant="footnote" isCentered>
        Sur chaque barre, le trait marque la note éliminatoire.
      </AppText>
    </Screen>
  );
}
