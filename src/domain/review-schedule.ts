import { fsrs, Rating, type Grade } from "ts-fsrs";

import { addCalendarDays, countDaysBetween, toCalendarDay } from "./calendar";
import type { Answer, QuestionStat } from "./records";

// Below the default retention of 0.9, so that reviews leave room for a large bank of unseen questions.
const scheduler = fsrs({
  request_retention: 0.85,
  maximum_interval: 180,
  enable_short_term: false,
});

type ReviewSchedule = Pick<QuestionStat, "stability" | "difficulty" | "dueDay">;

function getGrade(score: number, isFirstAttempt: boolean): Grade {
  if (score === 0) return Rating.Again;
  if (score < 1) return Rating.Hard;
  return isFirstAttempt ? Rating.Easy : Rating.Good;
}

export function scheduleReview(previous: QuestionStat | undefined, answer: Answer): ReviewSchedule {
  const answerDay = toCalendarDay(answer.answeredAt);
  const elapsedDays = previous
    ? Math.max(0, countDaysBetween(toCalendarDay(previous.lastSeenAt), answerDay))
    : 0;
  const grade = getGrade(answer.score, previous === undefined);
  const { stability, difficulty } = scheduler.next_state(previous ?? null, elapsedDays, grade);
  const intervalDays = scheduler.next_interval(stability, elapsedDays);
  return { stability, difficulty, dueDay: addCalendarDays(answerDay, intervalDays) };
}
