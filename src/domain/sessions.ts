import { sortBy } from "./arrays";
import { computePracticeScore, listReachedQuestionIds } from "./practice-session";
import type { MockExam, PracticeSession, Session, SessionSummary } from "./records";

export function isInProgress(session: Session): boolean {
  return session.status === "IN_PROGRESS";
}

export function abandonSession<Target extends Session>(session: Target): Target {
  return { ...session, status: "ABANDONED" };
}

/** At most one session with a given key is in progress. */
export function getExclusivityKey(
  session: Pick<MockExam, "kind"> | Pick<PracticeSession, "kind" | "track" | "subjectId" | "mode">,
): string {
  if (session.kind === "MOCK") return session.kind;
  return `${session.track}:${session.subjectId ?? session.mode}`;
}

export function sortByLatestUpdate<Target extends Session>(sessions: Target[]): Target[] {
  return sortBy(sessions, ({ updatedAt }) => updatedAt).reverse();
}

/** A session that ends without an answer has nothing to review. */
export function belongsInHistory(session: Session): boolean {
  return !isInProgress(session) && session.answers.length > 0;
}

export function summarizeSession(session: Session): SessionSummary {
  const { id, track, startedAt } = session;
  if (session.kind === "MOCK") {
    const { kind, status, format, weightedAverage, passed } = session;
    const firstPaperName = session.subjectRuns[0]?.paper.name ?? "";
    return { id, kind, track, status, startedAt, format, weightedAverage, passed, firstPaperName };
  }
  const { kind, status, subjectId, mode } = session;
  const score = computePracticeScore(session);
  const questionCount = listReachedQuestionIds(session).length;
  return { id, kind, track, status, startedAt, subjectId, mode, score, questionCount };
}
