import { sortBy, sumBy } from "./arrays";
import { getPaperTopics, type ExamPaper, type QuestionType } from "./content";
import { listStats, type StudyProgress } from "./question-stats";
import type { QuestionStat } from "./records";
import { computeScore20, computeWeightedAverage } from "./scoring";

/** A paper needs this many first attempts per unit of coefficient: heavy papers need more. */
const REQUIRED_ANSWERS_PER_COEFFICIENT = 12;
const RECENT_ANSWER_COUNTS: Record<QuestionType, number> = { MCQ: 60, SHORT: 25 };
/** A paper is at risk when its estimate is less than this many points above the eliminatory mark. */
const RISK_MARGIN = 2;

export interface PaperEstimate {
  paper: ExamPaper;
  /** Null while `missingAnswerCount` is above zero. */
  score20: number | null;
  missingAnswerCount: number;
  /** The part of `missingAnswerCount` that must be short answers. */
  missingShortAnswerCount: number;
  isAtRisk: boolean;
}

export interface ScoreEstimate {
  papers: PaperEstimate[];
  average: number | null;
  missingAnswerCount: number;
  requiredAnswerCount: number;
}

export function getRequiredAnswerCount(paper: ExamPaper): number {
  return paper.coefficient * REQUIRED_ANSWERS_PER_COEFFICIENT;
}

function listRecentScores(stats: QuestionStat[], type: QuestionType): number[] {
  const typeStats = stats.filter((stat) => stat.type === type);
  return sortBy(typeStats, ({ firstSeenAt }) => firstSeenAt)
    .slice(-RECENT_ANSWER_COUNTS[type])
    .map(({ firstScore }) => firstScore);
}

function computeMean(scores: number[]): number {
  return sumBy(scores, Number) / Math.max(1, scores.length);
}

function estimatePaper(paper: ExamPaper, stats: QuestionStat[]): PaperEstimate {
  const choiceScores = listRecentScores(stats, "MCQ");
  const shortScores = listRecentScores(stats, "SHORT");
  const choiceQuestionCount = paper.questionCount - paper.shortQuestionCount;
  const requiredCount = getRequiredAnswerCount(paper);

  const missingShortAnswerCount = Math.max(0, paper.shortQuestionCount - shortScores.length);
  const missingChoiceCount = Math.max(0, requiredCount / 2 - choiceScores.length);
  const missingAnswerCount = Math.max(
    requiredCount - stats.length,
    missingShortAnswerCount + missingChoiceCount,
  );
  const estimate = { paper, missingAnswerCount, missingShortAnswerCount };
  if (missingAnswerCount > 0) return { ...estimate, score20: null, isAtRisk: false };

  const score20 = computeScore20(
    [
      {
        score: computeMean(choiceScores),
        points: choiceQuestionCount * paper.multipleChoicePoints,
      },
      {
        score: computeMean(shortScores),
        points: paper.shortQuestionCount * paper.shortAnswerPoints,
      },
    ],
    0,
  );
  return { ...estimate, score20, isAtRisk: score20 < paper.eliminatoryMark + RISK_MARGIN };
}

/** Uses recent first attempts only: repeats would inflate the mark, and real papers are unseen. */
export function estimateScore({ blueprint, topics, statsByTopic }: StudyProgress): ScoreEstimate {
  const papers = blueprint.subjects.map((paper) =>
    estimatePaper(paper, listStats(statsByTopic, getPaperTopics(paper, topics))),
  );
  const marks = papers.flatMap(({ paper, score20 }) =>
    score20 === null ? [] : { paper, score20 },
  );
  return {
    papers,
    average: marks.length === papers.length ? computeWeightedAverage(marks) : null,
    missingAnswerCount: sumBy(papers, ({ missingAnswerCount }) => missingAnswerCount),
    requiredAnswerCount: sumBy(blueprint.subjects, getRequiredAnswerCount),
  };
}
