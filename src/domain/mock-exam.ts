import {
  findAnswer,
  getDraft,
  gradeDraft,
  isDraftBlank,
  updateDraft,
  type SessionContext,
} from "./answers";
import { toggleItem } from "./arrays";
import { toTimestamp } from "./calendar";
import type { ExamPaper, Scope } from "./content";
import { scoreMockExam } from "./mock-exam-scoring";
import type { Draft, MockExam, MockExamFormat, SubjectRun } from "./records";
import { scoreMultipleChoiceAnswer, type SelfAssessmentScore } from "./scoring";

interface MockExamDefinition {
  format: MockExamFormat;
  passAverage: number;
  papers: { paper: ExamPaper; questionIds: string[] }[];
}

export function createMockExam(
  { track, departmentCode }: Scope,
  { format, passAverage, papers }: MockExamDefinition,
  context: SessionContext,
): MockExam {
  const startedAt = toTimestamp(context.now);
  return {
    id: context.createId(),
    kind: "MOCK",
    format,
    track,
    departmentCode,
    contentRevision: context.contentRevision,
    status: "IN_PROGRESS",
    currentSubjectIndex: 0,
    subjectRuns: papers.map((drawnPaper) => ({
      ...drawnPaper,
      startedAt: null,
      deadlineAt: null,
      submittedAt: null,
      score20: null,
      eliminated: false,
    })),
    drafts: {},
    answers: [],
    flaggedQuestionIds: [],
    hasSpellingPenalty: false,
    passAverage,
    weightedAverage: null,
    passed: null,
    startedAt,
    updatedAt: startedAt,
    lastObservedAt: startedAt,
  };
}

/** Returns undefined once every paper is submitted. */
export function findCurrentRun(exam: MockExam): SubjectRun | undefined {
  return exam.subjectRuns[exam.currentSubjectIndex];
}

/** Returns the deadline in epoch milliseconds, or null when no paper is running. */
export function findDeadline(exam: MockExam): number | null {
  const deadlineAt = findCurrentRun(exam)?.deadlineAt;
  return exam.status === "IN_PROGRESS" && deadlineAt ? Date.parse(deadlineAt) : null;
}

export function hasRunExpired({ submittedAt, deadlineAt }: SubjectRun): boolean {
  return submittedAt !== null && submittedAt === deadlineAt;
}

function updateCurrentRun(exam: MockExam, changes: Partial<SubjectRun>): MockExam {
  const subjectRuns = exam.subjectRuns.map((run, index) =>
    index === exam.currentSubjectIndex ? { ...run, ...changes } : run,
  );
  return { ...exam, subjectRuns };
}

/** `runIndex` names the paper that the candidate saw, so that a late tap cannot affect the next. */
export function startPaper(exam: MockExam, runIndex: number, now: number): MockExam {
  const run = findCurrentRun(exam);
  if (!run || runIndex !== exam.currentSubjectIndex || run.startedAt !== null) return exam;
  const deadlineAt = toTimestamp(now + run.paper.durationMin * 60_000);
  const startedAt = toTimestamp(now);
  return updateCurrentRun({ ...exam, lastObservedAt: startedAt }, { startedAt, deadlineAt });
}

export function submitPaper(exam: MockExam, runIndex: number, context: SessionContext): MockExam {
  const run = findCurrentRun(exam);
  const deadline = findDeadline(exam);
  if (!run || deadline === null || runIndex !== exam.currentSubjectIndex) return exam;

  const submissionContext = { ...context, now: Math.min(context.now, deadline) };
  let submittedExam = updateCurrentRun(exam, { submittedAt: toTimestamp(submissionContext.now) });
  for (const questionId of run.questionIds) {
    const question = context.getQuestion(questionId);
    const draft = getDraft(exam, questionId);
    if (question.type === "MCQ") {
      const score = scoreMultipleChoiceAnswer(question, draft.selectedOptionIds);
      submittedExam = gradeDraft(submittedExam, questionId, score, submissionContext);
    } else if (isDraftBlank(draft)) {
      submittedExam = gradeDraft(submittedExam, questionId, 0, submissionContext);
    }
  }
  return scoreMockExam({ ...submittedExam, currentSubjectIndex: runIndex + 1 }, context);
}

/**
 * Submits an expired paper. When the clock has gone back since `previousTime`, moves the deadline
 * earlier by the same amount. Returns the same object when neither applies.
 */
export function enforceDeadline(
  exam: MockExam,
  previousTime: number,
  context: SessionContext,
): MockExam {
  const deadline = findDeadline(exam);
  if (deadline === null) return exam;
  if (context.now >= deadline) return submitPaper(exam, exam.currentSubjectIndex, context);
  const backwardJumpMs = previousTime - context.now;
  if (backwardJumpMs <= 0) return exam;
  return updateCurrentRun(exam, { deadlineAt: toTimestamp(deadline - backwardJumpMs) });
}

function isEditable(exam: MockExam, questionId: string): boolean {
  return (
    findDeadline(exam) !== null && findCurrentRun(exam)?.questionIds.includes(questionId) === true
  );
}

export function editExamDraft(
  exam: MockExam,
  questionId: string,
  changes: Partial<Draft>,
): MockExam {
  return isEditable(exam, questionId) ? updateDraft(exam, questionId, changes) : exam;
}

export function toggleFlag(exam: MockExam, questionId: string): MockExam {
  if (!isEditable(exam, questionId)) return exam;
  return { ...exam, flaggedQuestionIds: toggleItem(exam.flaggedQuestionIds, questionId) };
}

export function listBlankQuestionIds(exam: MockExam, run: SubjectRun): string[] {
  return run.questionIds.filter((questionId) => isDraftBlank(getDraft(exam, questionId)));
}

/** Returns the index of the furthest question with an input, or 0 for an untouched paper. */
export function getPaperResumeIndex(exam: MockExam, run: SubjectRun): number {
  return Math.max(
    0,
    run.questionIds.findLastIndex((questionId) => questionId in exam.drafts),
  );
}

/** Short answers are assessed only after the last paper. */
export function listUnassessedQuestionIds(exam: MockExam): string[] {
  if (findCurrentRun(exam)) return [];
  return exam.subjectRuns.flatMap((run) => run.questionIds).filter((id) => !findAnswer(exam, id));
}

export function assessExamAnswer(
  exam: MockExam,
  questionId: string,
  score: SelfAssessmentScore,
  context: SessionContext,
): MockExam {
  if (!listUnassessedQuestionIds(exam).includes(questionId)) return exam;
  return scoreMockExam(gradeDraft(exam, questionId, score, context), context);
}
