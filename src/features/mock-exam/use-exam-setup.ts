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
  const selectedPapers = allPapers.filter(({ subjectId }) => {
    if (format === "SINGLE") return subjectId === singleSubjectId;
    return format === "FULL" || !questionBank.getSubject(subjectId, [track]).isCommonCore;
  });

  async function startExam(): Promise<void> {
    setIsStarting(true);
    navigation.replace("Session", { sessionId: await startMockExam(format, selectedPapers) });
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
