import { sortBy, sumBy } from "./arrays";
import { countDaysBetween, toCalendarDay, type CalendarDay } from "./calendar";
import { getPaperTopics, type Question, type Topic } from "./content";
import { selectPracticeQuestions } from "./practice-selection";
import { listStats, type StudyProgress } from "./question-stats";
import { pickWeightedItem, type RandomSource } from "./random";
import type { QuestionStat } from "./records";

const MIN_DAILY_SIZE = 15;
const MAX_DAILY_SIZE = 50;
/** Without an exam date, the cap on a backlog is lower and the pace is fixed. */
const UNDATED_MAX_DAILY_SIZE = 30;
const UNDATED_UNSEEN_COUNT = 15;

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
  const totalUnseenCount = sumBy(topics, ({ questionCount }) => questionCount) - stats.length;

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

/** Draws each question's topic in proportion to the weighted exam points lost on that topic. */
export function selectUnseenQuestions(
  { blueprint, topics, statsByTopic }: StudyProgress,
  questionCount: number,
  loadQuestions: (topic: Topic) => Question[],
  random: RandomSource,
): Question[] {
  const allocations = blueprint.subjects.flatMap((paper) => {
    const paperTopics = getPaperTopics(paper, topics);
    const paperQuestionCount = sumBy(paperTopics, (topic) => topic.questionCount);
    return paperTopics.map((topic) => {
      const stats = listStats(statsByTopic, [topic]);
      const examShare = (paper.coefficient * topic.questionCount) / paperQuestionCount;
      return { topic, stats, lostPoints: examShare * estimateErrorRate(stats), size: 0 };
    });
  });
  for (let index = 0; index < questionCount; index += 1) {
    const available = allocations.filter(
      ({ topic, stats, size }) => stats.length + size < topic.questionCount,
    );
    const allocation = pickWeightedItem(available, ({ lostPoints }) => lostPoints, random);
    if (allocation) allocation.size += 1;
  }
  return allocations
    .filter(({ size }) => size > 0)
    .flatMap(({ topic, stats, size }) =>
      selectPracticeQuestions(
        loadQuestions(topic),
        stats,
        { mode: "UNSEEN", isShortOnly: false, size },
        random,
      ),
    );
}
