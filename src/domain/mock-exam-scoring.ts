import { findAnswer, type SessionContext } from "./answers";
import { FRENCH_SUBJECT_ID, type ExamPaper } from "./content";
import type { MockExam, SubjectRun } from "./records";
import {
  computeScore20,
  computeWeightedAverage,
  isEliminatory,
  isPassed,
  type PaperMark,
} from "./scoring";

const SPELLING_PENALTY = 1;

export interface FailureReason {
  /** Null when the reason is the weighted average. */
  paper: ExamPaper | null;
  missingPoints: number;
}

function scoreRun(exam: MockExam, run: SubjectRun, context: SessionContext): SubjectRun {
  if (run.score20 !== null) return run;
  const answers = run.questionIds.flatMap((questionId) => findAnswer(exam, questionId) ?? []);
  if (answers.length < run.questionIds.length) return run;

  const isPenalized = exam.hasSpellingPenalty && run.paper.subjectId === FRENCH_SUBJECT_ID;
  const score20 = computeScore20(
    answers.map(({ score, questionId }) => ({
      score,
      points: context.getQuestion(questionId).points,
    })),
    isPenalized ? SPELLING_PENALTY : 0,
  );
  return { ...run, score20, eliminated: isEliminatory({ paper: run.paper, score20 }) };
}

function listMarks(subjectRuns: SubjectRun[]): PaperMark[] {
  return subjectRuns.flatMap(({ paper, score20 }) => (score20 === null ? [] : { paper, score20 }));
}

/** Marks each fully graded paper once, and finishes the exam when every paper has a mark. */
export function scoreMockExam(exam: MockExam, context: SessionContext): MockExam {
  const subjectRuns = exam.subjectRuns.map((run) => scoreRun(exam, run, context));
  const marks = listMarks(subjectRuns);
  if (marks.length < subjectRuns.length) return { ...exam, subjectRuns };
  return {
    ...exam,
    subjectRuns,
    status: "FINISHED",
    weightedAverage: computeWeightedAverage(marks),
    passed: isPassed(marks, exam.passAverage),
  };
}

export function listFailureReasons({
  subjectRuns,
  weightedAverage,
  passAverage,
}: MockExam): FailureReason[] {
  const eliminations = listMarks(subjectRuns)
    .filter(isEliminatory)
    .map(({ paper, score20 }) => ({ paper, missingPoints: paper.eliminatoryMark - score20 }));
  if (weightedAverage === null || weightedAverage >= passAverage) return eliminations;
  return [{ paper: null, missingPoints: passAverage - weightedAverage }, ...eliminations];
}
