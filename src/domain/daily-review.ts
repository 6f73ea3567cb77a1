import { sortBy, sumBy } from "./arrays";
import { countDaysBetween, toCalendarDay, type CalendarDay } from "./calendar";
import { countQuestions, getPaperTopics, type Question, type Topic } from "./content";
import { listStats, type StudyProgress } from "./question-stats";
import { pickWeightedItem, type RandomSource } from "./random";
import type { QuestionStat } from "./records";
import { estimateScore, lacksOnlyShortAnswers } from "./score-estimate";

const MIN_DAILY_SIZE = 15;
const MAX_DAILY_SIZE = 50;
/** Without an exam date, the cap on a backlog is lower and the pace is fixed. */
const UNDATED_MAX_DAILY_SIZE = 30;
const UNDATED_UNSEEN_COUNT = 15;
/** Favours the papers that have no estimated mark yet, so that the overall estimate comes early. */
const UNMEASURED_PAPER_FACTOR = 5;

export interface DailyReviewPlan {
  dueQuestionIds: string[];
  unseenCount: number;
}

/** Returns null when no exam date is set, or when it has passed. */
export function countDaysUntilExam(today: CalendarDay, examDay: CalendarDay | null): number | null {
  return examDay === null || examDay < today ? null : countDaysBetween(today, examDay);
}

function listDueStats(
  stats: QuestionStat[],
  today: CalendarDay,
  remainingDays: number | null,
): QuestionStat[] {
  // From the eve of the exam, every review that is scheduled later is brought forward.
  const isFinalReview = remainingDays !== null && remainingDays <= 1;
  const dueStats = stats.filter(
    (stat) => stat.dueDay <= today || (isFinalReview && toCalendarDay(stat.lastSeenAt) < today),
  );
  return sortBy(dueStats, ({ stability }) => stability);
}

export function planDailyReview(
  { topics, statsByTopic }: StudyProgress,
  today: CalendarDay,
  examDay: CalendarDay | null,
): DailyReviewPlan {
  const stats = listStats(statsByTopic, topics);
  const remainingDays = countDaysUntilExam(today, examDay);
  const dueStats = listDueStats(stats, today, remainingDays);
  const totalUnseenCount = countQuestions(topics) - stats.length;

  const unseenPerDay =
    remainingDays === null
      ? UNDATED_UNSEEN_COUNT
      : Math.ceil(totalUnseenCount / Math.max(1, remainingDays));
  const maxSize = remainingDays === null ? UNDATED_MAX_DAILY_SIZE : MAX_DAILY_SIZE;
  const size = Math.min(maxSize, Math.max(MIN_DAILY_SIZE, dueStats.length + unseenPerDay));

  const dueQuestionIds = dueStats.slice(0, size).map(({ questionId }) => questionId);
  return { dueQuestionIds, unseenCount: Math.min(totalUnseenCount, size - dueQuestionIds.length) };
}

/** One virtual success and one virtual failure give an unseen topic an error rate of one half. */
function estimateErrorRate(stats: QuestionStat[]): number {
  return (sumBy(stats, ({ lastScore }) => 1 - lastScore) + 1) / (stats.length + 2);
}

interface TopicAllocation {
  topic: Topic;
  stats: QuestionStat[];
  weight: number;
  prefersShortAnswers: boolean;
  size: number;
}

/** A topic's weight is the share of the weighted exam points that the candidate loses on it. */
function listAllocations(progress: StudyProgress): TopicAllocation[] {
  return estimateScore(progress).papers.flatMap((estimate) => {
    const topics = getPaperTopics(estimate.paper, progress.topics);
    const paperWeight =
      estimate.paper.coefficient * (estimate.score20 === null ? UNMEASURED_PAPER_FACTOR : 1);
    return topics.map((topic) => {
      const stats = listStats(progress.statsByTopic, [topic]);
      const weight =
        ((paperWeight * topic.questionCount) / countQuestions(topics)) * estimateErrorRate(stats);
      return {
        topic,
        stats,
        weight,
        prefersShortAnswers: lacksOnlyShortAnswers(estimate),
        size: 0,
      };
    });
  });
}

/** Draws each question's topic with a probability proportional to its weight. */
export function selectUnseenQuestions(
  progress: StudyProgress,
  questionCount: number,
  loadQuestions: (topic: Topic) => Question[],
  random: RandomSource,
): Question[] {
  const allocations = listAllocations(progress);
  for (let index = 0; index < questionCount; index += 1) {
    const available = allocations.filter(
      ({ topic, stats, size }) => stats.length + size < topic.questionCount,
    );
    const allocation = pickWeightedItem(available, ({ weight }) => weight, random);
    if (allocation) allocation.size += 1;
  }
  return allocations
    .filter(({ size }) => size > 0)
    .flatMap(({ topic, stats, prefersShortAnswers, size }) => {
      const unseenQuestions = loadQuestions(topic).filter(
        ({ id }) => !stats.some(({ questionId }) => questionId === id),
      );
      const getRank = ({ type }: Question): number =>
        prefersShortAnswers && type === "SHORT" ? -1 : random();
      return sortBy(unseenQuestions, getRank).slice(0, size);
    });
}
