import { AppText } from "@/components/AppText";
import { PressableCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { PaperMarkRow } from "@/components/PaperMarkRow";
import { SubjectIcon } from "@/components/SubjectIcon";
import { lacksOnlyShortAnswers, type PaperEstimate } from "@/domain/score-estimate";
import { isEliminatory } from "@/domain/scoring";
import { formatCount } from "@/lib/format";
import { useStackNavigation } from "@/lib/navigation";

function describeMissingAnswers(estimate: PaperEstimate): string {
  const { missingAnswerCount, missingShortAnswerCount } = estimate;
  const shortAnswers = formatCount(missingShortAnswerCount, "réponse courte", "réponses courtes");
  if (lacksOnlyShortAnswers(estimate)) return `Encore ${shortAnswers}`;
  const total = `Encore ${formatCount(missingAnswerCount, "réponse")}`;
  return missingShortAnswerCount === 0
    ? total
    : `${total}, dont ${formatCount(missingShortAnswerCount, "courte")}`;
}

export function PaperEstimateRow({ estimate }: { estimate: PaperEstimate }) {
  const navigation = useStackNavigation();
  const { paper, score20, isAtRisk } = estimate;
  const { subjectId, eliminatoryMark } = paper;

  if (score20 === null) {
    const isShortOnly = lacksOnlyShortAnswers(estimate);
    return (
      <ListRow
        title={paper.name}
        subtitle={describeMissingAnswers(estimate)}
        leading={<SubjectIcon subjectId={subjectId} />}
        onPress={() =>
          navigation.navigate("PracticeSetup", {
            subjectId,
            filter: { mode: "UNSEEN", isShortOnly },
          })
        }
      />
    );
  }
  const risk = isEliminatory({ paper, score20 })
    ? ({ tone: "incorrect", warning: `Sous la note éliminatoire (${eliminatoryMark})` } as const)
    : ({
        tone: "warning",
        warning: `Proche de la note éliminatoire (${eliminatoryMark})`,
      } as const);
  return (
    <PressableCard
      onPress={() => navigation.navigate("PracticeSetup", { subjectId, filter: { mode: "WEAK" } })}
    >
      <PaperMarkRow
        paper={paper}
        score20={score20}
        fractionDigits={1}
        tone="correct"
        {...(isAtRisk && risk)}
      />
      {estimate.isExhausted && (
        <AppText variant="footnote">
          Vous avez vu toutes ces questions : cette note n’évolue plus.
        </AppText>
      )}
    </PressableCard>
  );
}
