import { sumBy } from "@/domain/arrays";

import { StoreHarness } from "../store-harness";

function countSeen(harness) {
  return sumBy(harness.stats, ({ seenCount }) => seenCount);
}

test("a write that fails once is retried without a message", async () => {
  const harness = await StoreHarness.launch();
  harness.storage.shouldFailWrite = jest.fn().mockReturnValueOnce(true);

  harness.actions.saveBookmark("a-1", "");
  await new Promise(setImmediate);

  expect(harness.state.hasUnsavedChanges).toBe(false);
  expect(harness.storage.shouldFailWrite).toHaveBeenCalledTimes(2);
});

test("answers given on a full disk are saved once it has room", async () => {
  const harness = await StoreHarness.launch();
  harness.storage.capacity = 0;
  harness.answerQuestions(harness.startPractice());
  await harness.actions.flushWrites();

  harness.storage.capacity = Infinity;
  await harness.saveAndRestart();

  expect(await harness.readHistory("PRACTICE")).toMatchObject([{ score: 10 }]);
  expect(countSeen(harness)).toBe(10);
});

test("statistics that launch failed to read survive new answers to the same questions", async () => {
  const harness = await StoreHarness.launch();
  harness.answerQuestions(harness.startPractice("C"));
  await harness.saveAndRestart((storage) => {
    storage.shouldFailRead = (key) => key.includes(":stats:");
  });

  harness.storage.shouldFailRead = () => false;
  harness.answerQuestions(harness.startPractice("C"), 2);
  await harness.saveAndRestart();

  expect(countSeen(harness)).toBe(7);
});

test("a session that launch failed to list comes back at the next launch", async () => {
  const harness = await StoreHarness.launch();
  const id = harness.startPractice("A");
  await harness.saveAndRestart((storage) => {
    storage.shouldFailRead = (key) => key.endsWith(":active-sessions");
  });

  harness.storage.shouldFailRead = () => false;
  harness.startPractice("C");
  await harness.saveAndRestart();

  expect(harness.state.sessions[id].status).toBe("IN_PROGRESS");
});

test("a value too large to read does not block other writes", async () => {
  const harness = await StoreHarness.launch();
  harness.answerQuestions(harness.startPractice("C"));
  await harness.saveAndRestart((storage) =>
    storage.corruptValue(":stats:c", " ".repeat(3_000_000)),
  );

  harness.answerQuestions(harness.startPractice("C"), 1);
  harness.actions.saveBookmark("a-1", "");
  await harness.saveAndRestart();

  expect(harness.state.bookmarks).toHaveLength(1);
});

test("a failed write that iOS serves from its cache is written again", async () => {
  const harness = await StoreHarness.launch();
  harness.storage.cachesFailedWrites = true;
  harness.storage.shouldFailWrite = (key) => key.includes(":stats:");
  harness.answerQuestions(harness.startPractice("C"));
  await harness.actions.flushWrites();

  harness.storage.shouldFailWrite = () => false;
  await harness.saveAndRestart();

  expect(countSeen(harness)).toBe(5);
});

test.each([1, 2, 3])(
  "a session's last answer is completed at launch after death at write %d",
  async (writeCount) => {
    const harness = await StoreHarness.launch();
    const id = harness.startPractice("C");
    harness.answerQuestions(id, 4);
    await harness.actions.flushWrites();

    harness.storage.remainingWriteCount = writeCount;
    harness.answerQuestions(id, 1);
    await new Promise(setImmediate);
    await harness.restart();
    await harness.saveAndRestart();

    expect(await harness.readHistory("PRACTICE")).toMatchObject([{ id, score: 5 }]);
    expect(countSeen(harness)).toBe(5);
  },
);
