import { createQuestion } from "../../test/factories";
import { createFixedBank, FIXED_QUESTIONS } from "../../test/fixed-bank";
import { StoreHarness } from "../../test/store-harness";

async function removeQuestions(harness, removedIds) {
  const questions = FIXED_QUESTIONS.filter(({ id }) => !removedIds.includes(id));
  harness.services = {
    ...harness.services,
    questionBank: createFixedBank({ questions: [...questions, createQuestion({ id: "a-new" })] }),
  };
  await harness.saveAndRestart();
}

test("the statistic of a removed question stays dropped after a second restart", async () => {
  const harness = await StoreHarness.launch();
  harness.answerQuestions(harness.startPractice("C"));

  await removeQuestions(harness, ["c-1"]);
  await harness.saveAndRestart();

  expect(harness.stats.map(({ questionId }) => questionId).sort()).toEqual([
    "c-2",
    "c-3",
    "c-4",
    "c-5",
  ]);
});

test("a session resumes at the same question after an earlier one is removed", async () => {
  const harness = await StoreHarness.launch();
  const id = harness.startPractice();
  const { questionIds } = harness.state.sessions[id];
  harness.answerQuestions(id, 3);

  await removeQuestions(harness, [questionIds[0]]);

  expect(harness.state.sessions[id]).toMatchObject({
    questionIds: questionIds.slice(1),
    lastAnsweredIndex: 1,
  });
});

test("a past mark does not change", async () => {
  const harness = await StoreHarness.launch();
  const exam = await harness.completeExam((questionId) => (questionId.startsWith("a-") ? 1 : 0));

  await removeQuestions(harness, exam.subjectRuns[0].questionIds);
  await harness.actions.loadSession(exam.id);

  expect(harness.state.sessions[exam.id]).toEqual(exam);
});

test("an exam in progress is marked on its remaining questions", async () => {
  const harness = await StoreHarness.launch();
  await harness.startExam();

  await removeQuestions(harness, harness.exam.subjectRuns[0].questionIds.slice(0, 2));

  expect((await harness.completeExam()).weightedAverage).toBe(20);
});

test("an exam that loses a whole paper is abandoned", async () => {
  const harness = await StoreHarness.launch();
  const id = await harness.startExam();

  await removeQuestions(harness, harness.exam.subjectRuns[0].questionIds);

  expect(harness.state.sessions[id].status).toBe("ABANDONED");
});
