import { AppText } from "@/components/AppText";
import { ResultHero } from "@/components/ResultHero";
import { formatDecimal } from "@/domain/french-numbers";
import type { ScoreEstimate } from "@/domain/score-estimate";
import { MAX_MARK } from "@/domain/scoring";
import { formatCount } from "@/lib/format";

export function EstimateSummary({
  estimate: { average, missingAnswerCount },
}: {
  estimate: ScoreEstimate;
}) {
  return (
    <ResultHero
      tone="brand"
      title={average === null ? `Encore ${formatCount(missingAnswerCount, "réponse")}` : "Moyenne"}
      score={average === null ? undefined : { value: formatDecimal(average, 1), maximum: MAX_MARK }}
    >
      <AppText variant="caption">
        Cette note applique le barème officiel à vos réponses récentes, en ne comptant que votre
        premier essai à chaque question. Elle ne garantit pas votre résultat.
      </AppText>
    </ResultHero>
  );
}
