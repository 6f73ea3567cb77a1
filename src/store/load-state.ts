import { upgradeSession } from "@/domain/content-upgrade";
import { applyAnswersByTopic, groupByTopic } from "@/domain/question-stats";
import type { Session } from "@/domain/records";
import {
  abandonSession,
  getExclusivityKey,
  isInProgress,
  sortByLatestUpdate,
} from "@/domain/sessions";

import { createSessionContext, type ActionContext } from "./action-context";
import { selectActiveExam } from "./selectors";

/** A session that one launch failed to read can reappear beside the one that replaced it. */
function abandonSupersededSessions(sessions: Session[]): Session[] {
  const latestFirst = sortByLatestUpdate(sessions.filter(isInProgress));
  return sessions.map((session) => {
    const latest = latestFirst.find(
      (other) => getExclusivityKey(other) === getExclusivityKey(session),
    );
    return isInProgress(session) && latest !== session ? abandonSession(session) : session;
  });
}

/** Reads the stored data into the state, upgrades it to the bundled content and replays writes. */
export async function loadState(context: ActionContext): Promise<void> {
  const { repository } = context;
  const { questionBank } = context.services;
  const { revision, topics } = questionBank.catalog;
  const data = await repository.readLaunchData(topics.map(({ id }) => id));
  const hasQuestion = (questionId: string): boolean => questionBank.hasQuestion(questionId);

  const sessions = abandonSupersededSessions(
    data.activeSessions.map((session) =>
      isInProgress(session) && session.contentRevision !== revision
        ? upgradeSession(session, hasQuestion, createSessionContext(context.services))
        : session,
    ),
  );
  for (const session of sessions) repository.saveSession(session);

  const isOutdated = data.contentRevision !== revision;
  if (isOutdated) repository.saveContentUpgrade(revision);
  const isInBank = ({ questionId }: { questionId: string }): boolean => hasQuestion(questionId);

  const sessionsById = Object.fromEntries(sessions.map((session) => [session.id, session]));
  const exam = selectActiveExam({ sessions: sessionsById });
  context.setState({
    profile: data.profile,
    bookmarks: data.bookmarks,
    localFares: data.localFares,
    sessions: sessionsById,
    expiredExamId: null,
    statsByTopic: applyAnswersByTopic(
      Object.fromEntries(groupByTopic(isOutdated ? data.stats.filter(isInBank) : data.stats)),
      sessions.flatMap(({ answers }) => answers).filter(isInBank),
      sessions.map(({ id }) => id),
    ),
    observedAt: exam ? Date.parse(exam.lastObservedAt) : 0,
    historyVersion: context.state.historyVersion + 1,
  });
}
