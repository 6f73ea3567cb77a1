import { sumBy } from "./arrays";
import type { ExamPaper, Question } from "./content";

export const MAX_MARK = 20;

export type SelfAssessmentScore = 0 | 0.5 | 1;

interface ScoredQuestion {
  score: number;
  points: number;
}

export interface PaperMark {
  paper: ExamPaper;
  score20: number;
}

export function scoreMultipleChoiceAnswer(question: Question, selectedOptionIds: string[]): number {
  const isExactMatch =
    selectedOptionIds.length === question.correctOptionIds.length &&
    question.correctOptionIds.every((optionId) => selectedOptionIds.includes(optionId));
  return isExactMatch ? 1 : 0;
}

export function suggestSelfAssessment(
  checkedCount: number,
  keyPointCount: number,
): SelfAssessmentScore {
  if (checkedCount === 0) return 0;
  return checkedCount === keyPointCount ? 1 : 0.5;
}

export function computeScore20(questions: ScoredQuestion[], penalty: number): number {
  const earnedPoints = sumBy(questions, ({ score, points }) => score * points);
  const totalPoints = sumBy(questions, ({ points }) => points);
  const hundredths = Math.round((100 * MAX_MARK * earnedPoints) / totalPoints);
  return Math.max(0, hundredths - 100 * penalty) / 100;
}

export function isEliminatory({ paper, score20 }: PaperMark): boolean {
  return score20 < paper.eliminatoryMark;
}

/** Sums integer hundredths, so that floating-point error cannot move an average across 10. */
export function computeWeightedAverage(marks: PaperMark[]): number {
  const hundredths = sumBy(
    marks,
    ({ paper, score20 }) => Math.round(score20 * 100) * paper.coefficient,
  );
  return Math.round(hundredths / sumBy(marks, ({ paper }) => paper.coefficient)) / 100;
}

export function isPassed(marks: PaperMark[], passAverage: number): boolean {
  return !marks.some(isEliminatory) && computeWeightedAverage(marks) >= passAverage;
}
