import {
  createQuestion,
  createQuestions,
  createStat,
  createTopic,
  listIds,
  SHORT_ANSWER_FIELDS,
} from "../../test/factories";
import { countPracticeQuestions, selectPracticeQuestions } from "./practice-selection";
import { createSeededRandom } from "./random";

const QUESTIONS = [
  ...createQuestions("a-", 4),
  createQuestion({ id: "a-5", ...SHORT_ANSWER_FIELDS }),
];
const STATS = [
  createStat({ questionId: "a-1", lastSeenAt: "2027-01-05T00:00:00.000Z" }),
  createStat({ questionId: "a-2", lastSeenAt: "2027-01-02T00:00:00.000Z" }),
  createStat({ questionId: "a-4", lastScore: 0 }),
  createStat({ questionId: "a-5", lastScore: 0.5, type: "SHORT" }),
];
const DEFAULT_FILTER = { mode: "ALL", isShortOnly: false, size: Infinity };

function selectIds(filter, questions = QUESTIONS) {
  return listIds(
    selectPracticeQuestions(
      questions,
      STATS,
      { ...DEFAULT_FILTER, ...filter },
      createSeededRandom("test"),
    ),
  );
}

test("UNSEEN keeps the questions without a statistic", () => {
  expect(selectIds({ mode: "UNSEEN" })).toEqual(["a-3"]);
});

test("ERRORS keeps the questions whose latest score is below 1", () => {
  expect(selectIds({ mode: "ERRORS" }).sort()).toEqual(["a-4", "a-5"]);
});

test("WEAK orders score 0, score 0.5, unseen, then correct from the oldest", () => {
  expect(selectIds({ mode: "WEAK" })).toEqual(["a-4", "a-5", "a-3", "a-2", "a-1"]);
});

test("the short-answer filter leaves out multiple choice", () => {
  expect(selectIds({ isShortOnly: true })).toEqual(["a-5"]);
});

test("a session has no more questions than are available", () => {
  expect(selectIds({ size: 40 })).toHaveLength(5);
});

test("questions on one passage stay together", () => {
  const questions = QUESTIONS.map((question) =>
    ["a-4", "a-1"].includes(question.id) ? { ...question, passageId: "a-p1" } : question,
  );

  expect(selectIds({ mode: "WEAK" }, questions).slice(0, 2)).toEqual(["a-4", "a-1"]);
});

describe.each([true, false])("with isShortOnly %s", (isShortOnly) => {
  test.each(["ALL", "UNSEEN", "ERRORS", "WEAK"])(
    "the %s count equals the size of the selection",
    (mode) => {
      const topics = [createTopic({ questionCount: 5, shortQuestionCount: 1 })];
      const filter = { ...DEFAULT_FILTER, mode, isShortOnly };

      expect(countPracticeQuestions(topics, STATS, filter)).toBe(selectIds(filter).length);
    },
  );
});
