import { createPaper, createQuestion, createQuestions, createTopic, SHORT_ANSWER_FIELDS } from "../../../test/factories";
import { checkDuplicates } from "./duplicates";
import { checkPapers } from "./papers";
import { checkQuestionStructure } from "./question-structure";
import { checkReferences } from "./references";
import { checkSpelling } from "./spelling";
import { checkWritingStandard } from "./writing-standard";

function createContent(questions) {
  const blueprints = [{ track: "VTC", subjects: [createPaper()] }];
  return { questions, blueprints, topics: [createTopic()], lessons: [], passages: [], images: [], sourceDocuments: [] };
}

function joinMessages(violations) {
  return violations.map(({ message }) => message).join("\n");
}

test("accepts a well-formed question", () => {
  expect(checkQuestionStructure([createQuestion()])).toEqual([]);
});

test.each([
  [{ correctOptionIds: ["e"] }, 'unknown option id "e"'],
  [{ explanationMd: "La réponse B est fausse." }, "by position"],
  [{ stem: "Qu'est-ce ?" }, "typographic"],
  [{ ...SHORT_ANSWER_FIELDS, keyPoints: ["Seul"] }, "1 keyPoints"],
])("reports the structure of %j", (fields, expected) => {
  expect(joinMessages(checkQuestionStructure([createQuestion(fields)]))).toContain(expected);
});

test("reports an unknown image", () => {
  expect(joinMessages(checkReferences(createContent([createQuestion({ imageId: "missing" })])))).toContain('unknown imageId "missing"');
});

test("reports a rewording as a duplicate", () => {
  const questions = [createQuestion({ stem: "En ville, quelle est la vitesse maximale" }), createQuestion({ id: "a-2", stem: "Quelle est la vitesse maximale en ville" })];

  expect(checkDuplicates(questions)).toEqual([{ id: "a-2", message: "duplicates a-1" }]);
});

test("reports a subject whose correct option is always the longest", () => {
  const questions = createQuestions("a-", 10, { correctOptionIds: ["c"] });

  expect(joinMessages(checkWritingStandard(questions))).toContain('"correct option is the longest" is 1.000');
});

test("reports a word that no dictionary has", () => {
  const dictionary = { has: (word) => word !== "vitese" };

  const violations = checkSpelling(createContent([createQuestion({ stem: "La vitese" })]), { french: dictionary, english: dictionary });

  expect(violations).toEqual([{ id: "a-1", message: 'unknown word "vitese"' }]);
});

test("reports a subject too small for twenty distinct papers", () => {
  expect(joinMessages(checkPapers(createContent(createQuestions("a-", 99))))).toContain("draw 20 of 20 repeats");
});
