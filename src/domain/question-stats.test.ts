import { createAnswer } from "../../test/factories";
import { applyAnswers } from "./question-stats";

const WRONG_ANSWER = createAnswer({ sessionId: "first", score: 0 });
const LATER_ANSWER = createAnswer({ sessionId: "second", answeredAt: "2027-01-12T12:00:00.000Z" });

test("keeps the first attempt beside the latest", () => {
  expect(applyAnswers([], [WRONG_ANSWER, LATER_ANSWER], [])).toMatchObject([
    {
      seenCount: 2,
      correctCount: 1,
      firstScore: 0,
      firstSeenAt: WRONG_ANSWER.answeredAt,
      lastScore: 1,
    },
  ]);
});

test("replaying an active session after another session changes nothing", () => {
  const stats = applyAnswers([], [WRONG_ANSWER, LATER_ANSWER], ["first"]);

  expect(applyAnswers(stats, [WRONG_ANSWER], ["first"])).toBe(stats);
});

test("forgets the ids of sessions that are no longer active", () => {
  expect(applyAnswers([], [WRONG_ANSWER, LATER_ANSWER], [])[0].countedSessionIds).toEqual([
    "second",
  ]);
});

test("a blank exam answer creates no statistic", () => {
  expect(applyAnswers([], [createAnswer({ score: 0, skipped: true })], [])).toEqual([]);
});
