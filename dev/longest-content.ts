import { sortBy } from "@/domain/arrays";
import type { Question, Scope } from "@/domain/content";
import { createPracticeSession } from "@/domain/practice-session";
import type { PracticeSession } from "@/domain/records";
import type { StoreServices } from "@/lib/services";
import { createSessionContext } from "@/store/action-context";

/** Holds, in order, the longest stem, option, passage, sign question and model answer of the bank. */
export function buildLongestContentSession(services: StoreServices, scope: Scope): PracticeSession {
  const { questionBank } = services;
  const questions = questionBank.listQuestions(questionBank.catalog.topics);
  const measures: ((question: Question) => number)[] = [
    ({ type, stem, hint }) => (type === "MCQ" && hint ? stem.length : 0),
    ({ options, passageId }) =>
      passageId ? 0 : Math.max(0, ...options.map(({ text }) => text.length)),
    ({ type, passageId }) =>
      type === "MCQ" && passageId ? questionBank.getPassage(passageId).text.length : 0,
    ({ imageId, stem }) => (imageId ? stem.length : 0),
    ({ modelAnswer }) => modelAnswer?.length ?? 0,
  ];
  const questionIds = measures.flatMap(
    (measureLength) => sortBy(questions, measureLength).at(-1)?.id ?? [],
  );
  return createPracticeSession(
    scope,
    { subjectId: null, mode: "DAILY", questionIds },
    createSessionContext(services),
  );
}
