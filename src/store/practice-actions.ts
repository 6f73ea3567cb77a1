import type { SessionContext } from "@/domain/answers";
import { toCalendarDay } from "@/domain/calendar";
import type { Question, SubjectId, Topic } from "@/domain/content";
import { planDailyReview, selectUnseenQuestions } from "@/domain/daily-review";
import {
  keepPassagesTogether,
  selectPracticeQuestions,
  type PracticeFilter,
} from "@/domain/practice-selection";
import * as practice from "@/domain/practice-session";
import { listStats } from "@/domain/question-stats";
import type { Draft, PracticeMode, PracticeSession } from "@/domain/records";
import type { SelfAssessmentScore } from "@/domain/scoring";
import { abandonSession, getExclusivityKey, isInProgress } from "@/domain/sessions";

import { createSessionContext, type ActionContext } from "./action-context";
import { selectSessionInProgress } from "./selectors";

type PracticeTransition = (
  session: PracticeSession,
  sessionContext: SessionContext,
) => PracticeSession;

/** Every `start*` action returns the id of the new session, or null when no question matches. */
export function createPracticeActions(context: ActionContext) {
  const { questionBank, random, getNow } = context.services;

  function startSession(
    subjectId: SubjectId | null,
    mode: PracticeMode,
    questions: Question[],
  ): string | null {
    if (questions.length === 0) return null;
    const definition = {
      subjectId,
      mode,
      questionIds: keepPassagesTogether(questions).map(({ id }) => id),
    };
    const session = practice.createPracticeSession(
      context.profile,
      definition,
      createSessionContext(context.services),
    );
    const replacedSession = selectSessionInProgress(context.state, getExclusivityKey(session));
    if (replacedSession) context.commitSession(abandonSession(replacedSession));
    context.commitSession(session);
    return session.id;
  }

  function applyTransition(sessionId: string, transition: PracticeTransition): void {
    const session = context.state.sessions[sessionId];
    if (session?.kind !== "PRACTICE" || !isInProgress(session)) return;
    const sessionContext = createSessionContext(context.services);
    const nextSession = transition(
      practice.recordActivity(session, sessionContext.now),
      sessionContext,
    );
    context.commitSession(nextSession);

    if (
      nextSession.mode === "DAILY" &&
      nextSession.status === "DONE" &&
      nextSession.answers.length > 0
    ) {
      const { profile } = context;
      const dailyReviewDays = {
        ...profile.dailyReviewDays,
        [session.track]: toCalendarDay(session.startedAt),
      };
      context.commitProfile({ ...profile, dailyReviewDays });
    }
  }

  return {
    startPractice(subjectId: SubjectId, topics: Topic[], filter: PracticeFilter): string | null {
      const stats = listStats(context.state.statsByTopic, topics);
      const questions = selectPracticeQuestions(
        questionBank.listQuestions(topics),
        stats,
        filter,
        random,
      );
      return startSession(subjectId, filter.mode, questions);
    },

    startErrorReview(subjectId: SubjectId | null, questions: Question[]): string | null {
      return startSession(subjectId, "ERRORS", questions);
    },

    startDailyReview(): string | null {
      const { profile, state } = context;
      const progress = questionBank.buildStudyProgress(profile, state.statsByTopic);
      const { dueQuestionIds, unseenCount } = planDailyReview(
        progress,
        toCalendarDay(getNow()),
        profile.examDay,
      );
      return startSession(null, "DAILY", [
        ...questionBank.findQuestions(dueQuestionIds),
        ...selectUnseenQuestions(
          progress,
          unseenCount,
          (topic) => questionBank.listQuestions([topic]),
          random,
        ),
      ]);
    },

    /** Makes the session the latest one, and leaves the time spent elsewhere out of its duration. */
    resumePractice(sessionId: string): void {
      const session = context.state.sessions[sessionId];
      if (session && isInProgress(session)) context.commitSession(session);
    },

    editPracticeDraft(sessionId: string, questionId: string, changes: Partial<Draft>): void {
      applyTransition(sessionId, (session) =>
        practice.editPracticeDraft(session, questionId, changes),
      );
    },

    submitPracticeDraft(sessionId: string, questionId: string): void {
      applyTransition(sessionId, (session, sessionContext) =>
        practice.submitPracticeDraft(session, questionId, sessionContext),
      );
    },

    assessPracticeAnswer(sessionId: string, questionId: string, score: SelfAssessmentScore): void {
      applyTransition(sessionId, (session, sessionContext) =>
        practice.assessPracticeAnswer(session, questionId, score, sessionContext),
      );
    },

    finishPractice(sessionId: string): void {
      applyTransition(sessionId, (session) => ({ ...session, status: "DONE" }));
    },
  };
}
