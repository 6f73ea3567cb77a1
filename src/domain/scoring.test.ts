import { createPaper, createQuestion } from "../../test/factories";
import {
  computeScore20,
  computeWeightedAverage,
  isEliminatory,
  isPassed,
  scoreMultipleChoiceAnswer,
  suggestSelfAssessment,
} from "./scoring";

function createMark(score20, coefficient = 1, eliminatoryMark = 6) {
  return { score20, paper: createPaper({ coefficient, eliminatoryMark }) };
}

test.each([
  [1, "the exact selection in any order", ["b", "a"]],
  [0, "a partial selection", ["a"]],
  [0, "a selection with an extra option", ["a", "b", "c"]],
  [0, "an empty selection", []],
])("scores %d for %s", (expected, _, selectedOptionIds) => {
  expect(scoreMultipleChoiceAnswer(createQuestion(), selectedOptionIds)).toBe(expected);
});

test("weights each question by its points", () => {
  const questions = [
    ...Array(5).fill({ score: 1, points: 1 }),
    ...Array(5).fill({ score: 0, points: 1 }),
    ...Array(5).fill({ score: 0, points: 2 }),
  ];

  expect(computeScore20(questions, 0)).toBe(5);
});

test("rounds a mark to two decimals", () => {
  expect(
    computeScore20(
      [
        { score: 1, points: 1 },
        { score: 0, points: 2 },
      ],
      0,
    ),
  ).toBe(6.67);
});

test("a penalty never makes a mark negative", () => {
  expect(computeScore20([{ score: 0, points: 1 }], 1)).toBe(0);
});

test.each([
  [6, 6, false],
  [5.99, 6, true],
  [4, 4, false],
  [3, 4, true],
])(
  "a mark of %d against a minimum of %d is eliminatory: %s",
  (score20, eliminatoryMark, expected) => {
    expect(isEliminatory(createMark(score20, 1, eliminatoryMark))).toBe(expected);
  },
);

test("weights the average by coefficient", () => {
  expect(computeWeightedAverage([createMark(12, 3), createMark(8, 1)])).toBe(11);
});

test("an average of exactly 10 passes", () => {
  expect(isPassed([createMark(10)], 10)).toBe(true);
});

test("an average that is displayed as 10,00 passes", () => {
  expect(isPassed([createMark(10, 3), createMark(9.99, 1)], 10)).toBe(true);
});

test("an average of 9,99 fails", () => {
  expect(isPassed([createMark(9.99)], 10)).toBe(false);
});

test.each([
  [0, 0],
  [1, 0.5],
  [3, 1],
])("%d of 3 key points suggests a score of %d", (checkedCount, expected) => {
  expect(suggestSelfAssessment(checkedCount, 3)).toBe(expected);
});
