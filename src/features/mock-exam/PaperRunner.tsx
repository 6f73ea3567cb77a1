import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { TapGuard } from "@/components/TapGuard";
import { findDeadline, getPaperResumeIndex } from "@/domain/mock-exam";
import type { MockExam, SubjectRun } from "@/domain/records";
import { useIsKeyboardVisible } from "@/hooks/use-is-keyboard-visible";
import { useIsShortScreen } from "@/hooks/use-screen-size";
import { useServices } from "@/lib/services";

import { ExamHeader } from "./ExamHeader";
import { ExamQuestion } from "./ExamQuestion";
import { QuestionGrid } from "./QuestionGrid";
import { SubmitPaperDialog } from "./SubmitPaperDialog";

export function PaperRunner({ exam, run }: { exam: MockExam; run: SubjectRun }) {
  const [index, setIndex] = useState(() => getPaperResumeIndex(exam, run));
  const [overlay, setOverlay] = useState<"GRID" | "SUBMIT" | null>(null);
  const isShortScreen = useIsShortScreen();
  const isGridInSheet = useIsKeyboardVisible() || isShortScreen;
  const isLastQuestion = index === run.questionIds.length - 1;
  useFocusEffect(useServices().acquireWakeLock);

  const selectQuestion = useCallback((selectedIndex: number) => {
    setIndex(selectedIndex);
    setOverlay(null);
  }, []);

  const grid = (
    <QuestionGrid
      exam={exam}
      questionIds={run.questionIds}
      currentIndex={index}
      onSelect={selectQuestion}
    />
  );
  const header = (
    <ExamHeader
      title={run.paper.name}
      paperIndex={exam.currentSubjectIndex}
      paperCount={exam.subjectRuns.length}
      deadline={findDeadline(exam)}
    />
  );
  const footer = (
    <TapGuard>
      {!isGridInSheet && grid}
      <ButtonRow>
        <Button
          label="Terminer la matière"
          isSmall
          isOutlined={!isLastQuestion}
          flexGrow={1}
          onPress={() => setOverlay("SUBMIT")}
        />
        <Button
          label="Suivant"
          isSmall={isShortScreen}
          isDisabled={isLastQuestion}
          flexGrow={3}
          onPress={() => setIndex(index + 1)}
        />
      </ButtonRow>
    </TapGuard>
  );
  return (
    <>
      <Screen header={header} footer={footer} contentKey={run.questionIds[index]}>
        <ExamQuestion
          exam={exam}
          run={run}
          index={index}
          onOpenGrid={isGridInSheet ? () => setOverlay("GRID") : undefined}
        />
      </Screen>
      {overlay === "GRID" && (
        <Sheet title="Questions" onClose={() => setOverlay(null)}>
          {grid}
        </Sheet>
      )}
      {overlay === "SUBMIT" && (
        <SubmitPaperDialog exam={exam} run={run} onCancel={() => setOverlay(null)} />
      )}
    </>
  );
}
