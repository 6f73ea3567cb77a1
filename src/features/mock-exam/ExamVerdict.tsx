import { useEffect } from "react";

import { AppText } from "@/components/AppText";
import { ResultHero } from "@/components/ResultHero";
import { formatDecimal } from "@/domain/french-numbers";
import { listFailureReasons, type FailureReason } from "@/domain/mock-exam-scoring";
import type { MockExam } from "@/domain/records";
import { MAX_MARK } from "@/domain/scoring";
import { formatCount } from "@/lib/format";
import { useServices } from "@/lib/services";

import { getVerdictLabel } from "./exam-labels";

function describeReason({ paper, missingPoints }: FailureReason, passAverage: number): string {
  const points = formatCount(missingPoints, "point");
  return paper
    ? `${paper.name} : il manque ${points} pour éviter la note éliminatoire.`
    : `Il manque ${points} pour atteindre la moyenne de ${passAverage}.`;
}

function listSentences(exam: MockExam): string[] {
  if (!exam.passed)
    return listFailureReasons(exam).map((reason) => describeReason(reason, exam.passAverage));
  if (exam.format === "SINGLE") return ["Vous avez la moyenne dans cette matière."];
  return [
    "Vous avez la moyenne, sans note éliminatoire. Au véritable examen, l’épreuve pratique vient ensuite.",
  ];
}

export function ExamVerdict({ exam }: { exam: MockExam }) {
  const { haptics } = useServices();
  const { weightedAverage, passed } = exam;
  useEffect(() => {
    if (passed !== null) haptics.signalVerdict(passed);
  }, [haptics, passed]);

  if (weightedAverage === null) {
    return (
      <ResultHero tone="warning" title={getVerdictLabel(exam)}>
        <AppText>
          Cet examen n’a pas de résultat. Vous pouvez en commencer un autre quand vous voulez.
        </AppText>
      </ResultHero>
    );
  }
  return (
    <ResultHero
      tone={passed ? "correct" : "incorrect"}
      title={getVerdictLabel(exam)}
      score={{ value: formatDecimal(weightedAverage, 2), maximum: MAX_MARK }}
    >
      {listSentences(exam).map((sentence) => (
        <AppText key={sentence}>{sentence}</AppText>
      ))}
    </ResultHero>
  );
}
