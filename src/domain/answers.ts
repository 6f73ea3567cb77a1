import { toTimestamp } from "./calendar";
import type { Question, QuestionOption } from "./content";
import { createSeededRandom, shuffleItems } from "./random";
import { MAX_ANSWER_LENGTH, type Answer, type Draft, type Session } from "./records";

/** The inputs that session transitions take from outside the domain. */
export interface SessionContext {
  now: number;
  contentRevision: string;
  createId(): string;
  getQuestion(questionId: string): Question;
}

const EMPTY_DRAFT: Draft = { selectedOptionIds: [], text: "", isSubmitted: false };

export function getDraft(session: Session, questionId: string): Draft {
  return session.drafts[questionId] ?? EMPTY_DRAFT;
}

export function isDraftBlank({ selectedOptionIds, text }: Draft): boolean {
  return selectedOptionIds.length === 0 && text.trim() === "";
}

export function findAnswer(session: Session, questionId: string): Answer | undefined {
  return session.answers.find((answer) => answer.questionId === questionId);
}

/** True for a wrong, partly right or skipped question. */
export function isMissed(session: Session, questionId: string): boolean {
  return findAnswer(session, questionId)?.score !== 1;
}

/** Returns the candidate's short answer, whether or not it is graded. */
export function getTypedText(session: Session, questionId: string): string {
  return (findAnswer(session, questionId)?.text ?? getDraft(session, questionId).text).trim();
}

export function hasCandidateInput({ answers, drafts }: Session): boolean {
  return answers.length > 0 || Object.values(drafts).some(({ text }) => text !== "");
}

export function updateDraft<Target extends Session>(
  session: Target,
  questionId: string,
  changes: Partial<Draft>,
): Target {
  const draft = { ...getDraft(session, questionId), ...changes };
  const text = draft.text.slice(0, MAX_ANSWER_LENGTH);
  return { ...session, drafts: { ...session.drafts, [questionId]: { ...draft, text } } };
}

/** Replaces the question's draft with an Answer. */
export function gradeDraft<Target extends Session>(
  session: Target,
  questionId: string,
  score: number,
  context: SessionContext,
): Target {
  const { [questionId]: draft = EMPTY_DRAFT, ...drafts } = session.drafts;
  const answer: Answer = {
    id: context.createId(),
    sessionId: session.id,
    sessionKind: session.kind,
    questionId,
    selectedOptionIds: draft.selectedOptionIds,
    text: context.getQuestion(questionId).type === "SHORT" ? draft.text : null,
    score,
    skipped: isDraftBlank(draft),
    answeredAt: toTimestamp(context.now),
  };
  return { ...session, drafts, answers: [...session.answers, answer] };
}

/** The order depends only on the session and the question, so it needs no storage. */
export function shuffleOptions(question: Question, sessionId: string): QuestionOption[] {
  return shuffleItems(question.options, createSeededRandom(`${question.id}:${sessionId}`));
}

export function getOptionLetter(index: number): string {
  return "ABCDE".charAt(index);
}
