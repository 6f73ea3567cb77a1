import { StoreHarness } from "./store-harness";

/** Returns a harness whose storage has at least one key of every kind. */
export async function launchWithEveryRecord() {
  const harness = await StoreHarness.launch();
  await harness.actions.resetProgress(false);
  await harness.completeExam();
  harness.answerQuestions(harness.startPractice("C"));
  harness.answerQuestions(harness.startPractice("F"), 2);
  harness.actions.saveBookmark("a-1", "À relire 😀");
  harness.actions.saveLocalFares({
    departmentCode: "75",
    amounts: { rateA: 130 },
    times: { nightStart: 1140 },
  });
  await harness.actions.flushWrites();
  return harness;
}
