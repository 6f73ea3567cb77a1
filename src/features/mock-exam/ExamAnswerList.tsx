import { useState } from "react";

import { Callout } from "@/components/Callout";
import { SegmentedControl } from "@/components/SegmentedControl";
import { isMissed } from "@/domain/answers";
import type { MockExam } from "@/domain/records";
import { AnswerList } from "@/features/review/AnswerList";

export function ExamAnswerList({ exam }: { exam: MockExam }) {
  const questionIds = exam.subjectRuns
    .filter(({ submittedAt }) => submittedAt !== null)
    .flatMap((run) => run.questionIds);
  const missedQuestionIds = questionIds.filter((id) => isMissed(exam, id));
  const [isMissedOnly, setIsMissedOnly] = useState(missedQuestionIds.length > 0);
  const segments = [
    { value: true, label: `À revoir (${missedQuestionIds.length})` },
    { value: false, label: `Toutes (${questionIds.length})` },
  ];
  return (
    <AnswerList session={exam} questionIds={isMissedOnly ? missedQuestionIds : questionIds}>
      <SegmentedControl
        label="Questions affichées"
        segments={segments}
        value={isMissedOnly}
        onChange={setIsMissedOnly}
      />
      {isMissedOnly && missedQuestionIds.length === 0 && (
        <Callout tone="correct" message="Aucune erreur à revoir" />
      )}
    </AnswerList>
  );
}
