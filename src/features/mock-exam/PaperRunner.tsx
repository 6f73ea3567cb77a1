import { useFocusEffect } from "@react-navigation/native";
import { useState } from "react";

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
import { PaperStepContext } from "./paper-step";
import { PaperButtons } from "./PaperButtons";
import { QuestionGrid } from "./QuestionGrid";
import { SubmitPaperDialog } from "./SubmitPaperDialog";

export function PaperRunner({ exam, run }: { exam: MockExam; run: SubjectRun }) {
  const [index, setIndex] = useState(() => getPaperResumeIndex(exam, run));
  const [overlay, setOverlay] = useState<"GRID" | "SUBMIT" | null>(null);
  const isShortScreen = useIsShortScreen();
  const isGridInSheet = useIsKeyboardVisible() || isShortScreen;
  useFocusEffect(useServices().acquireWakeLock);

  function selectQuestion(selectedIndex: number): void {
    setIndex(selectedIndex);
    setOverlay(null);
  }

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
      {!isGridInSheet && <QuestionGrid />}
      <ButtonRow>
        <PaperButtons onSubmit={() => setOverlay("SUBMIT")} />
      </ButtonRow>
    </TapGuard>
  );
  return (
    <PaperStepContext value={{ exam, run, index, selectQuestion }}>
      <Screen header={header} footer={footer}>
        <ExamQuestion onOpenGrid={isGridInSheet ? () => setOverlay("GRID") : undefined} />
      </Screen>
      {overlay === "GRID" && (
        <Sheet title="Questions" onClose={() => setOverlay(null)}>
          <QuestionGrid />
        </Sheet>
      )}
      {overlay === "SUBMIT" && (
        <SubmitPaperDialog exam={exam} run={run} onCancel={() => setOverlay(null)} />
      )}
    </PaperStepContext>
  );
}
