import { toCalendarDay } from "@/domain/calendar";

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

test("finishing an earlier day's review leaves today's to do", async () => {
  const harness = await StoreHarness.launch();
  const reviewId = harness.actions.startDailyReview();
  const startDay = toCalendarDay(harness.services.clock.now);
  harness.services.clock.now += 4 * DAY_MS;

  harness.answerQuestions(reviewId);

  expect(harness.state.profile.dailyReviewDays).toEqual({ VTC: startDay });
});

test("the time before a resume is not active time", async () => {
  const harness = await StoreHarness.launch();
  const id = harness.startPractice();
  harness.services.clock.now += 60_000;

  harness.actions.resumePractice(id);
  harness.services.clock.now += 5000;
  harness.answerQuestions(id, 1);

  expect(harness.state.sessions[id].activeDurationMs).toBe(5000);
});
