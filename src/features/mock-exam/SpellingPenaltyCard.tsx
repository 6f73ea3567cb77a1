import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { CheckboxRow } from "@/components/CheckboxRow";
import { getTypedText } from "@/domain/answers";
import type { MockExam, SubjectRun } from "@/domain/records";
import { useActions } from "@/store/use-store";

export function SpellingPenaltyCard({ exam, run }: { exam: MockExam; run: SubjectRun }) {
  const { setSpellingPenalty } = useActions();
  const typedQuestionIds = run.questionIds.filter((id) => getTypedText(exam, id) !== "");
  return (
    <Card tone="accent">
      <AppText role="heading" variant="heading">
        Relisez votre orthographe
      </AppText>
      <AppText>
        En français, plus de cinq fautes dans l’ensemble de vos réponses coûtent un point.
      </AppText>
      {typedQuestionIds.map((id) => (
        <AppText key={id} variant="caption">{`« ${getTypedText(exam, id)} »`}</AppText>
      ))}
      <CheckboxRow
        label="J’ai fait plus de cinq fautes"
        tone="accent"
        isChecked={exam.hasSpellingPenalty}
        onChange={setSpellingPenalty}
      />
    </Card>
  );
}
