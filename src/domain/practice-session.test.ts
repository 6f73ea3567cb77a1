import {
  CORRECT_SELECTION,
  createContext,
  createQuestions,
  createSession,
  DAY_MS,
  MINUTE_MS,
  NOW,
  WRONG_SELECTION,
} from "../../test/factories";
import {
  editPracticeDraft,
  listMissedQuestionIds,
  recordActivity,
  submitPracticeDraft,
} from "./practice-session";

const QUESTIONS = createQuestions("a-", 3);
const CONTEXT = createContext(QUESTIONS);
const SESSION = createSession(QUESTIONS);

function answerQuestion(session, questionId, selection) {
  return submitPracticeDraft(
    editPracticeDraft(session, questionId, selection),
    questionId,
    CONTEXT,
  );
}

test("a question is answered at most once", () => {
  const session = answerQuestion(SESSION, "a-1", WRONG_SELECTION);

  expect(answerQuestion(session, "a-1", CORRECT_SELECTION)).toBe(session);
});

test("a blank draft cannot be submitted", () => {
  expect(submitPracticeDraft(SESSION, "a-1", CONTEXT)).toBe(SESSION);
});

test("answering the last question ends the session", () => {
  expect(answerQuestion(SESSION, "a-3", CORRECT_SELECTION).status).toBe("DONE");
});

test("missed questions are the wrong and the skipped ones", () => {
  const session = answerQuestion(
    answerQuestion(SESSION, "a-1", WRONG_SELECTION),
    "a-3",
    CORRECT_SELECTION,
  );

  expect(listMissedQuestionIds(session)).toEqual(["a-1", "a-2"]);
});

test("an overnight pause adds nothing to the active duration", () => {
  const session = recordActivity(recordActivity(SESSION, NOW + MINUTE_MS), NOW + DAY_MS);

  expect(session.activeDurationMs).toBe(MINUTE_MS);
});
