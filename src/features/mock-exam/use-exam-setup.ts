import { useState } from "react";

import type { ExamPaper, SubjectId } from "@/domain/content";
import type { MockExamFormat } from "@/domain/records";
import { useStackNavigation } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { useActions, useProfile } from "@/store/use-store";

export interface ExamSetup {
  format: MockExamFormat;
  passAverage: number;
  allPapers: ExamPaper[];
  selectedPapers: ExamPaper[];
  isStarting: boolean;
  setFormat(format: MockExamFormat): void;
  selectSinglePaper(subjectId: SubjectId): void;
  startExam(): Promise<void>;
}

export function useExamSetup(): ExamSetup {
  const navigation = useStackNavigation();
  const { questionBank } = useServices();
  const { startMockExam } = useActions();
  const { track } = useProfile();
  const [format, setFormat] = useState<MockExamFormat>("FULL");
  const [singleSubjectId, selectSinglePaper] = useState<SubjectId>("A");
  const [isStarting, setIsStarting] = useState(false);

  const { subjects: allPapers, passAverage } = questionBank.getBlueprint(track);
  const papersByFormat = {
    FULL: allPapers,
    BRIDGE: questionBank.listBridgePapers(track),
    SINGLE: allPapers.filter(({ subjectId }) => subjectId === singleSubjectId),
  };
  const selectedPapers = papersByFormat[format];

  async function startExam(): Promise<void> {
    setIsStarting(true);
    const sessionId = await startMockExam(format, selectedPapers);
    if (navigation.isFocused()) navigation.replace("Session", { sessionId });
  }

  return {
    format,
    passAverage,
    allPapers,
    selectedPapers,
    isStarting,
    setFormat,
    selectSinglePaper,
    startExam,
  };
}
