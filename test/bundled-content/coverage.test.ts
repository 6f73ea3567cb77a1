import { sumBy } from "@/domain/arrays";
import { bundledQuestionBank } from "@/question-bank/bundled-question-bank";

import syllabusTopics from "../../content/topics.json";

const { topics, blueprints } = bundledQuestionBank.catalog;
const SYLLABUS_LINE_COUNTS = {
  A: 16,
  B: 10,
  C: 10,
  D: 6,
  E: 5,
  GT: 7,
  FV: 8,
  GV: 3,
  FM: 11,
  GM: 10,
};
const DEPARTMENT_MINIMUMS = {
  "06": 80,
  13: 80,
  31: 80,
  33: 80,
  59: 80,
  69: 80,
  75: 150,
  90: 30,
  976: 30,
};

test.each([
  ["a-", 450, 130],
  ["b-", 500, 60],
  ["c-", 600, 0],
  ["d-", 400, 90],
  ["e-", 500, 0],
  ["vtc-f-", 320, 80],
  ["vtc-g-", 160, 40],
  ["taxi-f-", 120, 30],
  ["taxi-g-", 220, 55],
  ["vmdtr-f-", 140, 35],
  ["vmdtr-g-", 240, 60],
])(
  "topics %s have at least %d questions, %d of them short answers",
  (prefix, minCount, minShortCount) => {
    const subjectTopics = topics.filter(({ id }) => id.startsWith(prefix));

    expect(sumBy(subjectTopics, (topic) => topic.questionCount)).toBeGreaterThanOrEqual(minCount);
    expect(sumBy(subjectTopics, (topic) => topic.shortQuestionCount)).toBeGreaterThanOrEqual(
      minShortCount,
    );
  },
);

test("every department has its minimum number of questions", () => {
  const shortfalls = topics.filter(({ departmentCode, questionCount, shortQuestionCount }) => {
    const minCount = DEPARTMENT_MINIMUMS[departmentCode] ?? 40;
    return (
      departmentCode !== null && (questionCount < minCount || shortQuestionCount < minCount / 4)
    );
  });

  expect(shortfalls).toEqual([]);
});

test("every syllabus line has a topic", () => {
  const lines = Object.entries(SYLLABUS_LINE_COUNTS).flatMap(([paper, count]) =>
    Array.from({ length: count }, (_, index) => `${paper}${index + 1}`),
  );

  expect(new Set(syllabusTopics.flatMap(({ syllabusLines }) => syllabusLines))).toEqual(
    new Set(lines),
  );
});

test.each(blueprints)("the $track blueprint has the official totals", ({ subjects }) => {
  const totals = ["questionCount", "shortQuestionCount", "durationMin", "coefficient"].map(
    (field) => sumBy(subjects, (paper) => paper[field]),
  );

  expect(totals).toEqual([107, 16, 230, 17]);
});
