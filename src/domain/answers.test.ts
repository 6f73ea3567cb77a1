import { createQuestion, createQuestions } from "../../test/factories";
import { shuffleOptions } from "./answers";

test("option order is stable within a session", () => {
  expect(shuffleOptions(createQuestion(), "session")).toEqual(
    shuffleOptions(createQuestion(), "session"),
  );
});

test.each(["a", "b", "c"])(
  "option %s comes first in about a third of a session's questions",
  (optionId) => {
    const firstIds = createQuestions("a-", 900).map(
      (question) => shuffleOptions(question, "session")[0].id,
    );

    expect(firstIds.filter((id) => id === optionId).length / firstIds.length).toBeCloseTo(1 / 3, 1);
  },
);

test("option order differs between sessions", () => {
  const firstIds = Array.from(
    { length: 30 },
    (_, index) => shuffleOptions(createQuestion(), `session-${index}`)[0].id,
  );

  expect(new Set(firstIds).size).toBe(3);
});
