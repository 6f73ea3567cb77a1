import { findDeadline } from "@/domain/mock-exam";

import { createPaper, MINUTE_MS } from "../../test/factories";
import { createFixedBank } from "../../test/fixed-bank";
import { StoreHarness } from "../../test/store-harness";

test("at most one exam is in progress", async () => {
  const harness = await StoreHarness.launch();

  const [firstId, secondId] = await Promise.all([harness.startExam(), harness.startExam()]);

  expect(secondId).toBe(firstId);
});

test("a paper updates the statistics when it is submitted", async () => {
  const harness = await StoreHarness.launch();
  await harness.startExam();

  harness.completePaper();

  expect(harness.stats).toHaveLength(5);
});

test("questions left blank count as drawn", async () => {
  const harness = await StoreHarness.launch();
  const questionIds = new Set();
  for (let index = 0; index < 8; index += 1) {
    await harness.actions.startMockExam("SINGLE", [createPaper()]);
    harness.exam.subjectRuns[0].questionIds.forEach((id) => questionIds.add(id));
    harness.actions.startPaper(0);
    harness.actions.submitPaper(0);
  }

  expect(questionIds.size).toBe(40);
});

test("an exam keeps the department that it started with", async () => {
  const questionBank = createFixedBank({ papers: [createPaper({ subjectId: "DEP" })] });
  const harness = await StoreHarness.launch(
    { questionBank },
    { track: "TAXI", departmentCode: "75" },
  );
  await harness.startExam();

  harness.actions.setScope({ track: "TAXI", departmentCode: "974" });

  expect(harness.exam.departmentCode).toBe("75");
});

test("a launch after the deadline submits the paper", async () => {
  const harness = await StoreHarness.launch();
  await harness.startExam();
  harness.actions.startPaper(0);
  harness.services.clock.now += 30 * MINUTE_MS;

  await harness.saveAndRestart();

  expect(harness.exam.currentSubjectIndex).toBe(1);
});

test("setting the clock back while the app is closed gives no extra time", async () => {
  const harness = await StoreHarness.launch();
  const { clock } = harness.services;
  await harness.startExam();
  harness.actions.startPaper(0);
  clock.now += 20 * MINUTE_MS;
  harness.actions.observeTime();

  clock.now -= 60 * MINUTE_MS;
  await harness.saveAndRestart();

  expect(findDeadline(harness.exam) - clock.now).toBe(10 * MINUTE_MS);
});

test("a paper with two source subjects draws from both", async () => {
  const harness = await StoreHarness.launch();

  await harness.actions.startMockExam("SINGLE", [
    createPaper({ subjectId: "G", sourceSubjectIds: ["G", "F"] }),
  ]);

  expect(new Set(harness.exam.subjectRuns[0].questionIds.map((id) => id[0]))).toEqual(
    new Set(["f", "g"]),
  );
});
