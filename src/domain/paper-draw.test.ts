import { createPaper, createQuestions, listIds, SHORT_ANSWER_FIELDS } from "../../test/factories";
import { drawPaper } from "./paper-draw";
import { createSeededRandom } from "./random";

function drawQuestions(paperFields, questions, exposureTimes = {}) {
  return drawPaper(
    createPaper(paperFields),
    questions,
    new Map(Object.entries(exposureTimes)),
    createSeededRandom("test"),
  );
}

test("draws the paper's count of each question type", () => {
  const pool = [...createQuestions("a-s", 5, SHORT_ANSWER_FIELDS), ...createQuestions("a-", 5)];

  const questions = drawQuestions({ questionCount: 3, shortQuestionCount: 1 }, pool);

  expect(questions.map(({ type }) => type)).toEqual(["MCQ", "MCQ", "SHORT"]);
});

test("draws unseen questions first, then the least recent", () => {
  const questions = drawQuestions({ questionCount: 2 }, createQuestions("a-", 3), {
    "a-1": 20,
    "a-2": 10,
  });

  expect(listIds(questions)).toEqual(["a-3", "a-2"]);
});

test("spreads a paper across topics", () => {
  const pool = ["x-", "y-", "z-"].flatMap((prefix) => createQuestions(prefix, 20));

  const questions = drawQuestions({ questionCount: 6 }, pool);

  expect(questions.map(({ topicId }) => topicId).sort()).toEqual(["x", "x", "y", "y", "z", "z"]);
});

test("the French paper uses the least recent passage only", () => {
  const pool = [
    ...createQuestions("d-free", 2),
    ...createQuestions("d-old", 2, { passageId: "d-p1" }),
    ...createQuestions("d-new", 2, { passageId: "d-p2" }),
  ];

  const questions = drawQuestions({ subjectId: "D", questionCount: 2 }, pool, { "d-old1": 10 });

  expect(listIds(questions)).toEqual(["d-new1", "d-new2"]);
});

test("names the shortage when a paper cannot be drawn", () => {
  expect(() => drawQuestions({ questionCount: 5 }, createQuestions("a-", 4))).toThrow(
    "needs 5 MCQ questions, found 4",
  );
});
