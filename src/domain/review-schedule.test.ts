import { createAnswer, createStat } from "../../test/factories";
import { setTimeZone } from "../../test/time-zone";
import { scheduleReview } from "./review-schedule";

beforeEach(() => setTimeZone("Europe/Paris"));

test("a wrong answer is due the next day", () => {
  expect(scheduleReview(undefined, createAnswer({ score: 0 })).dueDay).toBe("2027-01-10");
});

test("a better score is due later", () => {
  const [wrong, partial, correct] = [0, 0.5, 1].map(
    (score) => scheduleReview(undefined, createAnswer({ score })).dueDay,
  );

  expect(wrong < partial && partial < correct).toBe(true);
});

test("an answer dated before the previous one is still scheduled", () => {
  const previous = createStat({ lastSeenAt: "2028-01-01T00:00:00.000Z" });

  expect(scheduleReview(previous, createAnswer()).dueDay).toMatch(/^2027-0[12]-/);
});

test.each([
  ["00:30 on 27 March", "2027-03-26T23:30:00.000Z", "2027-03-28"],
  ["23:30 on 27 March", "2027-03-27T22:30:00.000Z", "2027-03-28"],
  ["00:30 on 28 March", "2027-03-27T23:30:00.000Z", "2027-03-29"],
])(
  "around the Paris clock change, a wrong answer at %s is due the next calendar day",
  (_, answeredAt, expected) => {
    expect(scheduleReview(undefined, createAnswer({ score: 0, answeredAt })).dueDay).toBe(expected);
  },
);
