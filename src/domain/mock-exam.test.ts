import {
  CORRECT_SELECTION,
  createContext,
  createExam,
  createQuestion,
  MINUTE_MS,
  NOW,
  SHORT_ANSWER_FIELDS,
} from "../../test/factories";
import { findAnswer } from "./answers";
import {
  assessExamAnswer,
  editExamDraft,
  enforceDeadline,
  findDeadline,
  listUnassessedQuestionIds,
  startPaper,
  submitPaper,
} from "./mock-exam";
import { listFailureReasons } from "./mock-exam-scoring";

const QUESTIONS = [
  createQuestion({ id: "d-1", subjectId: "D", points: 2 }),
  createQuestion({ id: "d-2", subjectId: "D", ...SHORT_ANSWER_FIELDS }),
  createQuestion({ id: "e-1", subjectId: "E" }),
];
const CONTEXT = createContext(QUESTIONS);
const RUNNING_EXAM = startPaper(createExam(QUESTIONS), 0, NOW);
const ANSWERED_EXAM = editExamDraft(editExamDraft(RUNNING_EXAM, "d-1", CORRECT_SELECTION), "d-2", {
  text: "Texte",
});

function submitBothPapers(exam) {
  const secondPaper = startPaper(submitPaper(exam, 0, CONTEXT), 1, NOW);
  return submitPaper(editExamDraft(secondPaper, "e-1", CORRECT_SELECTION), 1, CONTEXT);
}

test("the deadline is set when the paper starts", () => {
  const exam = startPaper(createExam(QUESTIONS), 0, NOW + 90 * MINUTE_MS);

  expect(findDeadline(exam)).toBe(NOW + 120 * MINUTE_MS);
});

test("starting a running paper again does not extend its deadline", () => {
  expect(startPaper(RUNNING_EXAM, 0, NOW + MINUTE_MS)).toBe(RUNNING_EXAM);
});

test("a long absence expires only the running paper", () => {
  const exam = enforceDeadline(RUNNING_EXAM, NOW, createContext(QUESTIONS, NOW + 600 * MINUTE_MS));

  expect(exam.currentSubjectIndex).toBe(1);
  expect(findDeadline(exam)).toBeNull();
});

test("a backward clock jump moves the deadline by the same amount", () => {
  const exam = enforceDeadline(RUNNING_EXAM, NOW, createContext(QUESTIONS, NOW - 60 * MINUTE_MS));

  expect(findDeadline(exam)).toBe(NOW - 30 * MINUTE_MS);
});

test("a repeated submission leaves the next paper running", () => {
  const exam = startPaper(submitPaper(RUNNING_EXAM, 0, CONTEXT), 1, NOW);

  expect(submitPaper(exam, 0, CONTEXT)).toBe(exam);
});

test("an edit after submission is rejected", () => {
  const exam = submitPaper(ANSWERED_EXAM, 0, CONTEXT);

  expect(editExamDraft(exam, "d-2", { text: "Trop tard" })).toBe(exam);
});

test("a short answer of only spaces scores 0 without an assessment", () => {
  const exam = submitPaper(editExamDraft(RUNNING_EXAM, "d-2", { text: " \n" }), 0, CONTEXT);

  expect(findAnswer(exam, "d-2")).toMatchObject({ score: 0, skipped: true });
});

test("no short answer can be assessed before the last paper", () => {
  expect(listUnassessedQuestionIds(submitPaper(ANSWERED_EXAM, 0, CONTEXT))).toEqual([]);
});

test("the verdict waits for the self-assessment", () => {
  expect(submitBothPapers(ANSWERED_EXAM)).toMatchObject({ status: "IN_PROGRESS", passed: null });
});

test("the last assessment finishes the exam", () => {
  const exam = assessExamAnswer(submitBothPapers(ANSWERED_EXAM), "d-2", 0.5, CONTEXT);

  expect(exam).toMatchObject({ status: "FINISHED", weightedAverage: 17.5, passed: true });
});

test("the spelling penalty takes one point from Français only", () => {
  const penalizedExam = { ...submitBothPapers(ANSWERED_EXAM), hasSpellingPenalty: true };

  const { subjectRuns } = assessExamAnswer(penalizedExam, "d-2", 1, CONTEXT);

  expect(subjectRuns.map(({ score20 }) => score20)).toEqual([19, 20]);
});

test("a failure lists every reason with its missing points", () => {
  const exam = submitPaper(startPaper(submitPaper(RUNNING_EXAM, 0, CONTEXT), 1, NOW), 1, CONTEXT);

  expect(listFailureReasons(exam)).toMatchObject([
    { paper: null, missingPoints: 10 },
    { paper: { subjectId: "D" }, missingPoints: 6 },
    { paper: { subjectId: "E" }, missingPoints: 6 },
  ]);
});
