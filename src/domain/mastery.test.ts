import { createStats } from "../../test/factories";
import { computeMastery, selectWeakSubjects } from "./mastery";

test("mastery is hidden below five questions", () => {
  expect(computeMastery(createStats("a-", 4))).toBeNull();
});

test("mastery is the mean of the latest scores", () => {
  expect(
    computeMastery([...createStats("a-", 3), ...createStats("b-", 2, { lastScore: 0.5 })]),
  ).toBe(0.8);
});

test("weak subjects are the three lowest measured ones", () => {
  const progress = [0.9, null, 0.2, 0.5, 0].map((mastery) => ({ mastery }));

  expect(selectWeakSubjects(progress).map(({ mastery }) => mastery)).toEqual([0, 0.2, 0.5]);
});
