import { findCurrentRun, findDeadline } from "@/domain/mock-exam";
import type { MockExam } from "@/domain/records";
import { isInProgress } from "@/domain/sessions";

import { ExamAssessment } from "./ExamAssessment";
import { ExamResult } from "./ExamResult";
import { LeaveExamGuard } from "./LeaveExamGuard";
import { PaperInterstitial } from "./PaperInterstitial";
import { PaperRunner } from "./PaperRunner";

function ExamStep({ exam }: { exam: MockExam }) {
  const run = findCurrentRun(exam);
  if (!run) return <ExamAssessment exam={exam} />;
  if (run.startedAt === null) return <PaperInterstitial exam={exam} run={run} />;
  return <PaperRunner exam={exam} run={run} />;
}

/** The step derives from the exam alone, so an expiry unmounts the paper and its open dialogs. */
export function ExamFlow({ exam }: { exam: MockExam }) {
  if (!isInProgress(exam)) return <ExamResult exam={exam} />;
  const isClockRunning = findDeadline(exam) !== null;
  return (
    <>
      <ExamStep exam={exam} />
      <LeaveExamGuard key={String(isClockRunning)} isClockRunning={isClockRunning} />
    </>
  );
}
