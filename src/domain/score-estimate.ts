import { sortBy, sumBy } from "./arrays";
import { countQuestions, getPaperTopics, type ExamPaper, type QuestionType } from "./content";
import { computeMastery } from "./mastery";
import { listStats, type StudyProgress } from "./question-stats";
import type { QuestionStat } from "./records";
import { computeScore20, computeWeightedAverage, MAX_MARK } from "./scoring";

/** A paper needs this many first attempts per unit of coefficient: heavy papers need more. */
const REQUIRED_ANSWERS_PER_COEFFICIENT = 12;
const RECENT_ANSWER_COUNTS: Record<QuestionType, number> = { MCQ: 60, SHORT: 25 };
/** A paper is at risk when its estimate is less than this many points above the eliminatory mark. */
const RISK_MARGIN = 2;

export interface PaperEstimate {
  paper: ExamPaper;
  /** Rounded to one decimal. Null while `missingAnswerCount` is above zero. */
  score20: number | null;
  requiredAnswerCount: number;
  missingAnswerCount: number;
  /** The part of `missingAnswerCount` that must be short answers. */
  missingShortAnswerCount: number;
  /** Every question is seen, so no further first attempt can change `score20`. */
  isExhausted: boolean;
  isAtRisk: boolean;
}

export interface ScoreEstimate {
  papers: PaperEstimate[];
  average: number | null;
  missingAnswerCount: number;
  requiredAnswerCount: number;
}

/** A small pool, such as a department's, never has to be more than half answered. */
export function getRequiredAnswerCount(paper: ExamPaper, poolSize: number): number {
  return Math.min(paper.coefficient * REQUIRED_ANSWERS_PER_COEFFICIENT, Math.ceil(poolSize / 2));
}

export function lacksOnlyShortAnswers({
  missingAnswerCount,
  missingShortAnswerCount,
}: PaperEstimate): boolean {
  return missingAnswerCount > 0 && missingShortAnswerCount === missingAnswerCount;
}

function listRecentScores(stats: QuestionStat[], type: QuestionType): number[] {
  const typeStats = stats.filter((stat) => stat.type === type);
  return sortBy(typeStats, ({ firstSeenAt }) => firstSeenAt)
    .slice(-RECENT_ANSWER_COUNTS[type])
    .map(({ firstScore }) => firstScore);
}

function computeMark(paper: ExamPaper, choiceScores: number[], shortScores: number[]): number {
  const computeMean = (scores: number[]): number =>
    sumBy(scores, Number) / Math.max(1, scores.length);
  const choicePoints =
    (paper.questionCount - paper.shortQuestionCount) * paper.multipleChoicePoints;
  const shortPoints = paper.shortQuestionCount * paper.shortAnswerPoints;
  const parts = [
    { score: computeMean(choiceScores), points: choicePoints },
    { score: computeMean(shortScores), points: shortPoints },
  ];
  return Math.round(computeScore20(parts, 0) * 10) / 10;
}

function estimatePaper(paper: ExamPaper, progress: StudyProgress): PaperEstimate {
  const topics = getPaperTopics(paper, progress.topics);
  const stats = listStats(progress.statsByTopic, topics);
  const choiceScores = listRecentScores(stats, "MCQ");
  const shortScores = listRecentScores(stats, "SHORT");

  const requiredAnswerCount = getRequiredAnswerCount(paper, countQuestions(topics));
  const missingShortAnswerCount = Math.max(0, paper.shortQuestionCount - shortScores.length);
  const missingChoiceCount = Math.max(0, Math.floor(requiredAnswerCount / 2) - choiceScores.length);
  const missingAnswerCount = Math.max(
    requiredAnswerCount - stats.length,
    missingShortAnswerCount + missingChoiceCount,
  );
  const isExhausted = stats.length >= countQuestions(topics);
  const estimate = {
    paper,
    requiredAnswerCount,
    missingAnswerCount,
    missingShortAnswerCount,
    isExhausted,
  };
  if (missingAnswerCount > 0) return { ...estimate, score20: null, isAtRisk: false };

  const score20 = computeMark(paper, choiceScores, shortScores);
  // A frozen mark would make the warning permanent, so the latest scores decide instead.
  const currentMark = isExhausted ? (computeMastery(stats) ?? 0) * MAX_MARK : score20;
  return { ...estimate, score20, isAtRisk: currentMark < paper.eliminatoryMark + RISK_MARGIN };
}

/** Uses recent first attempts only: repeats would inflate the mark, and real papers are unseen. */
export function estimateScore(progress: StudyProgress): ScoreEstimate {
  const papers = progress.blueprint.subjects.map((paper) => estimatePaper(paper, progress));
  const marks = papers.flatMap(({ paper, score20 }) =>
    score20 === null ? [] : { paper, score20 },
  );
  return {
    papers,
    average: marks.length === papers.length ? computeWeightedAverage(marks) : null,
    missingAnswerCount: sumBy(papers, ({ missingAnswerCount }) => missingAnswerCount),
    requiredAnswerCount: sumBy(papers, ({ requiredAnswerCount }) => requiredAnswerCount),
  };
}
