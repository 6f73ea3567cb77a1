import type { SessionContext } from "./answers";
import { scoreMockExam } from "./mock-exam-scoring";
import { getResumeIndex } from "./practice-session";
import type { MockExam, PracticeSession, Session } from "./records";
import { abandonSession } from "./sessions";

type QuestionPredicate = (questionId: string) => boolean;

function upgradePracticeSession(
  session: PracticeSession,
  hasQuestion: QuestionPredicate,
): PracticeSession {
  const questionIds = session.questionIds.filter(hasQuestion);
  const resumeIndex = session.questionIds
    .slice(0, getResumeIndex(session))
    .filter(hasQuestion).length;
  return {
    ...session,
    questionIds,
    answers: session.answers.filter(({ questionId }) => hasQuestion(questionId)),
    lastAnsweredIndex: resumeIndex - 1,
    status: resumeIndex < questionIds.length ? "IN_PROGRESS" : "DONE",
  };
}

function upgradeMockExam(
  exam: MockExam,
  hasQuestion: QuestionPredicate,
  context: SessionContext,
): MockExam {
  const subjectRuns = exam.subjectRuns.map((run) =>
    run.score20 === null ? { ...run, questionIds: run.questionIds.filter(hasQuestion) } : run,
  );
  // A paper that has lost every question cannot be marked, so the exam can have no verdict.
  if (subjectRuns.some(({ questionIds }) => questionIds.length === 0)) return abandonSession(exam);
  return scoreMockExam({ ...exam, subjectRuns }, context);
}

/** Removes from an in-progress session the questions that the bank no longer has. */
export function upgradeSession(
  session: Session,
  hasQuestion: QuestionPredicate,
  context: SessionContext,
): Session {
  const upgradedSession =
    session.kind === "MOCK"
      ? upgradeMockExam(session, hasQuestion, context)
      : upgradePracticeSession(session, hasQuestion);
  return { ...upgradedSession, contentRevision: context.contentRevision };
}
