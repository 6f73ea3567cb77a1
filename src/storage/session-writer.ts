import { applyAnswers, groupByTopic } from "@/domain/question-stats";
import type { QuestionDraw, Session } from "@/domain/records";
import { belongsInHistory, isInProgress, summarizeSession } from "@/domain/sessions";

import type { ShardStore } from "./shard-store";
import { ACTIVE_SESSION_IDS, DRAWS, getShard, HISTORY, SESSIONS, STATS } from "./shards";

export function listDraws(session: Session | undefined): QuestionDraw[] {
  if (session?.kind !== "MOCK") return [];
  return session.subjectRuns.flatMap(({ questionIds, startedAt }) =>
    startedAt === null ? [] : questionIds.map((questionId) => ({ questionId, drawnAt: startedAt })),
  );
}

/**
 * Writes a session, then the records that derive from it. The session stays in the active index
 * until all of them are written, so that the next launch completes an interrupted write.
 * `previousSession` is the last version that was written whole; its derived records are skipped.
 */
export async function writeSession(
  shards: ShardStore,
  session: Session,
  previousSession: Session | undefined,
  hasQuestion: (questionId: string) => boolean,
): Promise<void> {
  const activeSessionIds = await shards.updateShard(ACTIVE_SESSION_IDS, (ids) =>
    ids.includes(session.id) ? ids : [...ids, session.id],
  );
  await shards.overwriteShard(getShard(SESSIONS, session.id), [session]);

  // A replayed session can hold answers to questions that a content upgrade has removed.
  const newAnswers = session.answers
    .slice(previousSession?.answers.length ?? 0)
    .filter(({ questionId }) => hasQuestion(questionId));
  for (const [topicId, answers] of groupByTopic(newAnswers)) {
    await shards.updateShard(getShard(STATS, topicId), (stats) =>
      applyAnswers(stats, answers, activeSessionIds),
    );
  }
  const newDraws = listDraws(session).slice(listDraws(previousSession).length);
  await shards.upsertRecords(DRAWS, newDraws, ({ questionId }) => questionId);

  if (isInProgress(session)) return;
  if (belongsInHistory(session))
    await shards.upsertRecords(HISTORY, [summarizeSession(session)], ({ id }) => id);
  await shards.updateShard(ACTIVE_SESSION_IDS, (ids) => ids.filter((id) => id !== session.id));
}
