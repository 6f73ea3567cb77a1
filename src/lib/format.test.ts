import { formatCount, formatCountdown, formatDate, formatDuration } from "./format";

test.each([
  [0, "0 point"],
  [1.5, "1,5 point"],
  [0.03, "0,03 point"],
  [10, "10 points"],
  [3650, "3 650 points"],
])("formats the count %d as %s", (count, expected) => {
  expect(formatCount(count, "point")).toBe(expected);
});

test.each([
  [45_000, "45 s"],
  [720_000, "12 min"],
  [13_800_000, "3 h 50"],
])("formats %d ms as %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test("pads a countdown", () => {
  expect(formatCountdown(272)).toBe("04:32");
});

test("writes the first of a month as an ordinal", () => {
  expect(formatDate("2027-02-01")).toBe("1er février 2027");
});
