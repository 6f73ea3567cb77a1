import { useEffect } from "react";

import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { Callout } from "@/components/Callout";
import { Card } from "@/components/Card";
import { BackHeader } from "@/components/Header";
import { HomeButton } from "@/components/HomeButton";
import { RowContent } from "@/components/ListRow";
import { PaperMarkRow } from "@/components/PaperMarkRow";
import { Screen } from "@/components/Screen";
import { SubjectIcon } from "@/components/SubjectIcon";
import { TapGuard } from "@/components/TapGuard";
import { hasRunExpired } from "@/domain/mock-exam";
import type { MockExam, SubjectRun } from "@/domain/records";
import { joinList } from "@/domain/text";
import { useStackNavigation } from "@/lib/navigation";
import { useActions } from "@/store/use-store";
import { layout } from "@/theme";

import { getExamTitle } from "./exam-labels";
import { ExamVerdict } from "./ExamVerdict";

function RunRow({ run: { paper, score20, eliminated, submittedAt } }: { run: SubjectRun }) {
  if (score20 === null) {
    const subtitle = submittedAt === null ? "Non terminée" : "Réponses courtes non évaluées";
    return (
      <RowContent
        title={paper.name}
        subtitle={subtitle}
        leading={<SubjectIcon subjectId={paper.subjectId} />}
      />
    );
  }
  return (
    <PaperMarkRow
      paper={paper}
      score20={score20}
      fractionDigits={2}
      tone={eliminated ? "incorrect" : "correct"}
      warning={eliminated ? `Note éliminatoire (moins de ${paper.eliminatoryMark})` : undefined}
    />
  );
}

export function ExamResult({ exam }: { exam: MockExam }) {
  const navigation = useStackNavigation();
  const { acknowledgeResult } = useActions();
  useEffect(() => acknowledgeResult(exam.id), [acknowledgeResult, exam.id]);
  const isReviewable = exam.currentSubjectIndex > 0;
  const expiredPaperNames = exam.subjectRuns.filter(hasRunExpired).map(({ paper }) => paper.name);
  const footer = (
    <TapGuard>
      <ButtonRow>
        <HomeButton isOutlined={isReviewable} />
        {isReviewable && (
          <Button
            label="Voir la correction"
            flexGrow={2}
            onPress={() => navigation.navigate("ExamReview", { sessionId: exam.id })}
          />
        )}
      </ButtonRow>
    </TapGuard>
  );
  return (
    <Screen header={<BackHeader title={getExamTitle(exam)} />} footer={footer}>
      <ExamVerdict exam={exam} />
      <Card style={layout.column}>
        {exam.subjectRuns.map((run) => (
          <RunRow key={run.paper.subjectId} run={run} />
        ))}
      </Card>
      {expiredPaperNames.length > 0 && (
        <Callout tone="warning" message={`Temps écoulé : ${joinList(expiredPaperNames)}.`} />
      )}
    </Screen>
  );
}
