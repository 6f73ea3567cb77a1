import {
  createAnswer,
  createPaper,
  createQuestions,
  createStat,
  createStats,
  createTopic,
} from "../../test/factories";
import { setTimeZone } from "../../test/time-zone";
import { toCalendarDay } from "./calendar";
import { countDaysUntilExam, planDailyReview, selectUnseenQuestions } from "./daily-review";
import { applyAnswers } from "./question-stats";
import { createSeededRandom } from "./random";

const TODAY = "2027-01-09";

function planReview(stats, examDay = null, today = TODAY) {
  return planDailyReview({ topics: [createTopic()], statsByTopic: { a: stats } }, today, examDay);
}

function measureShareOfA(statsByTopic, coefficientOfB) {
  const progress = {
    blueprint: {
      subjects: [
        createPaper({ coefficient: 3 }),
        createPaper({ subjectId: "B", coefficient: coefficientOfB }),
      ],
    },
    topics: [createTopic(), createTopic({ id: "b", subjectId: "B" })],
    statsByTopic,
  };
  const questions = selectUnseenQuestions(
    progress,
    150,
    ({ id }) => createQuestions(`${id}-`, 200),
    createSeededRandom("test"),
  );
  return questions.filter(({ topicId }) => topicId === "a").length / questions.length;
}

test("only the questions that are due are reviewed", () => {
  const stats = [
    createStat({ dueDay: TODAY }),
    createStat({ questionId: "a-2", dueDay: "2027-01-10" }),
  ];

  expect(planReview(stats).dueQuestionIds).toEqual(["a-1"]);
});

test("a backlog is capped", () => {
  const { dueQuestionIds, unseenCount } = planReview(
    createStats("a-", 150, { dueDay: "2027-01-02" }),
  );

  expect(dueQuestionIds.length + unseenCount).toBe(30);
});

test.each([
  ["2027-01-14", 40],
  ["2027-01-19", 20],
  ["2027-01-11", 50],
  ["2027-01-01", 15],
  [null, 15],
])("with 200 unseen questions and exam day %s, the review has %d", (examDay, expected) => {
  expect(planReview([], examDay).unseenCount).toBe(expected);
});

test("a review scheduled after the exam is due on its eve", () => {
  expect(planReview([createStat({ dueDay: "2027-06-01" })], "2027-01-10").dueQuestionIds).toEqual([
    "a-1",
  ]);
});

test("the countdown counts calendar days across the Paris clock change", () => {
  setTimeZone("Europe/Paris");

  expect(countDaysUntilExam("2027-03-27", "2027-03-29")).toBe(2);
});

test.each([
  ["2027-01-09T19:30:00Z", []],
  ["2027-01-09T20:30:00Z", ["a-1"]],
])("a review scheduled in Guadeloupe follows La Réunion's midnight at %s", (time, expected) => {
  setTimeZone("America/Guadeloupe");
  const stats = applyAnswers(
    [],
    [createAnswer({ score: 0, answeredAt: "2027-01-09T05:00:00.000Z" })],
    [],
  );
  setTimeZone("Indian/Reunion");

  expect(planReview(stats, null, toCalendarDay(time)).dueQuestionIds).toEqual(expected);
});

test("unseen questions favour the paper with the higher coefficient", () => {
  expect(measureShareOfA({}, 1)).toBeGreaterThan(0.65);
});

test("unseen questions favour the topic with more errors", () => {
  const statsByTopic = { a: createStats("a-", 10), b: createStats("b-", 10, { lastScore: 0 }) };

  expect(measureShareOfA(statsByTopic, 3)).toBeLessThan(0.2);
});
