import { sortBy } from "@/domain/arrays";
import { addCalendarDays, toCalendarDay, toTimestamp } from "@/domain/calendar";
import type { Scope } from "@/domain/content";
import { applyAnswersByTopic } from "@/domain/question-stats";
import type { Bookmark, Session } from "@/domain/records";
import type { StoreServices } from "@/lib/services";
import { listDraws } from "@/storage/session-writer";
import type { Snapshot } from "@/storage/snapshot";

import { PRACTICE_SIZE, SampleCandidate } from "./sample-candidate";

const DAY_MS = 86_400_000;

export interface SampleOptions {
  answerCount: number;
  examCount: number;
  dayCount: number;
  scope?: Scope;
  daysUntilExam?: number;
}

export const HISTORY_SIZES = {
  empty: { answerCount: 0, examCount: 0, dayCount: 0 },
  typical: { answerCount: 1500, examCount: 5, dayCount: 28 },
  large: { answerCount: 15_000, examCount: 30, dayCount: 120 },
  stress: { answerCount: 150_000, examCount: 300, dayCount: 720 },
};

function buildBookmarks(sessions: Session[]): Bookmark[] {
  return sessions
    .slice(0, 4)
    .flatMap(({ answers }) => answers.slice(0, 1))
    .map(({ questionId, answeredAt }, index) => ({
      questionId,
      createdAt: answeredAt,
      note: index % 2 === 1 ? "À revoir la veille de l’examen, je confonds à chaque fois." : "",
    }));
}

/** Simulates a candidate who improves steadily over `dayCount` days. */
export function buildSampleHistory(services: StoreServices, options: SampleOptions): Snapshot {
  const {
    answerCount,
    examCount,
    dayCount,
    daysUntilExam,
    scope = { track: "VTC", departmentCode: null },
  } = options;
  const now = services.getNow();
  const startTime = now - dayCount * DAY_MS;
  const candidate = new SampleCandidate(services, scope, startTime, now);

  const listTimes = (count: number): number[] =>
    Array.from({ length: count }, (_, index) =>
      Math.round(startTime + ((index + 0.5) / count) * (now - startTime)),
    );
  const exams = listTimes(examCount).map((time) => candidate.sitMockExam(time));
  const practiceCount = Math.ceil(
    (answerCount - exams.flatMap(({ answers }) => answers).length) / PRACTICE_SIZE,
  );
  const practiceSessions = listTimes(practiceCount).map((time) => candidate.completePractice(time));
  const sessions = sortBy<Session>([...exams, ...practiceSessions], ({ startedAt }) => startedAt);

  const statsByTopic = applyAnswersByTopic(
    {},
    sessions.flatMap(({ answers }) => answers),
    [],
  );
  return {
    profile: {
      ...scope,
      onboardedAt: toTimestamp(startTime),
      crashReportsConsent: false,
      examDay:
        daysUntilExam === undefined ? null : addCalendarDays(toCalendarDay(now), daysUntilExam),
      dailyReviewDays: {},
    },
    localFares: [],
    activeSessionIds: [],
    bookmarks: buildBookmarks(sessions),
    stats: Object.values(statsByTopic).flat(),
    draws: [...new Map(exams.flatMap(listDraws).map((draw) => [draw.questionId, draw])).values()],
    sessions,
  };
}
