import { createQuestions, DAY_MS } from "../../test/factories";
import { createFixedBank } from "../../test/fixed-bank";
import { StoreHarness } from "../../test/store-harness";
import { selectResumableSessions } from "./selectors";

test("a new session abandons the one of the same track and subject", async () => {
  const harness = await StoreHarness.launch();
  const sessionIds = ["A", "C", "A"].map((subjectId) => harness.startPractice(subjectId));

  expect(sessionIds.map((id) => harness.state.sessions[id].status)).toEqual([
    "ABANDONED",
    "IN_PROGRESS",
    "IN_PROGRESS",
  ]);
});

test("a session is resumable only in its own track", async () => {
  const harness = await StoreHarness.launch();
  const id = harness.startPractice();

  harness.actions.setScope({ track: "VMDTR", departmentCode: null });
  expect(selectResumableSessions(harness.state)).toEqual([]);

  harness.actions.setScope({ track: "VTC", departmentCode: null });
  expect(selectResumableSessions(harness.state)).toMatchObject([{ id }]);
});

test("the latest session is the first resumable one", async () => {
  const harness = await StoreHarness.launch();
  const id = harness.startPractice("A");
  harness.startPractice("C");
  harness.services.clock.now += 1000;
  harness.answerQuestions(id, 1);

  expect(selectResumableSessions(harness.state)[0].id).toBe(id);
});

test("a department session is not resumable in another department", async () => {
  const harness = await StoreHarness.launch({}, { track: "TAXI", departmentCode: "75" });
  harness.startPractice("DEP");
  harness.actions.setScope({ track: "TAXI", departmentCode: "974" });

  expect(selectResumableSessions(harness.state)).toEqual([]);
});

test("the daily review starts with the due questions", async () => {
  const harness = await StoreHarness.launch({
    questionBank: createFixedBank({ questions: createQuestions("a-", 40) }),
  });
  harness.answerQuestions(harness.startPractice(), 1, () => 0);
  harness.services.clock.now += DAY_MS;

  const reviewId = harness.actions.startDailyReview();

  expect(harness.state.sessions[reviewId].questionIds[0]).toBe(harness.stats[0].questionId);
});
