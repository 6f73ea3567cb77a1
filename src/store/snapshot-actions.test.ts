import { MINUTE_MS } from "../../test/factories";
import { launchWithEveryRecord } from "../../test/seed-every-record";
import { StoreHarness } from "../../test/store-harness";

test("a reset keeps only the profile, the bookmarks and the local fares", async () => {
  const harness = await launchWithEveryRecord();
  const { data } = await harness.readBackup();

  await harness.actions.resetProgress(false);
  await harness.saveAndRestart();

  expect((await harness.readBackup()).data).toEqual({
    ...data,
    sessions: [],
    activeSessionIds: [],
    stats: [],
    draws: [],
  });
});

test("a reset deletes the bookmarks on request", async () => {
  const harness = await launchWithEveryRecord();

  await harness.actions.resetProgress(true);

  expect(harness.state.bookmarks).toEqual([]);
});

test("a reset removes the old records from the disk", async () => {
  const harness = await launchWithEveryRecord();

  await harness.actions.resetProgress(false);
  await harness.actions.flushWrites();

  expect((await harness.storage.getAllKeys()).filter((key) => key.includes(":session:"))).toEqual(
    [],
  );
});

test("a reset cancels pending progress writes", async () => {
  const harness = await StoreHarness.launch();
  harness.storage.shouldFailWrite = (key) => key.includes(":session:");
  harness.answerQuestions(harness.startPractice(), 2);

  await harness.actions.resetProgress(false);
  harness.storage.shouldFailWrite = () => false;
  await harness.saveAndRestart();

  expect(harness.state.sessions).toEqual({});
});

test("a deadline that passes during a reset does not bring the exam back", async () => {
  const harness = await StoreHarness.launch();
  await harness.startExam();
  harness.actions.startPaper(0);

  const reset = harness.actions.resetProgress(false);
  harness.services.clock.now += 31 * MINUTE_MS;
  harness.actions.observeTime();
  await reset;
  await harness.saveAndRestart();

  expect(harness.exam).toBeUndefined();
});

test("a backup restores whole on another phone", async () => {
  const backup = await (await launchWithEveryRecord()).readBackup();
  const otherPhone = await StoreHarness.launch();

  await otherPhone.actions.restoreBackup(backup);
  await otherPhone.saveAndRestart();

  expect((await otherPhone.readBackup()).data).toEqual(backup.data);
});

test("a restore rebuilds the history", async () => {
  const firstPhone = await launchWithEveryRecord();
  const otherPhone = await StoreHarness.launch();

  await otherPhone.actions.restoreBackup(await firstPhone.readBackup());

  expect(await otherPhone.readHistory("MOCK")).toEqual(await firstPhone.readHistory("MOCK"));
});

test("process death at any write of a restore leaves the old or the new data, whole", async () => {
  const backup = await (await launchWithEveryRecord()).readBackup();
  const outcomes = new Set();
  for (let writeCount = 0; writeCount < 45; writeCount += 1) {
    const harness = await StoreHarness.launch({}, { track: "VMDTR", departmentCode: null });
    harness.answerQuestions(harness.startPractice("E"), 3);
    const { data: oldData } = await harness.readBackup();

    harness.storage.remainingWriteCount = writeCount;
    void harness.actions.restoreBackup(backup);
    await new Promise(setImmediate);
    await harness.restart();

    const { data } = await harness.readBackup();
    expect([oldData, backup.data]).toContainEqual(data);
    outcomes.add(data.profile.track);
  }
  expect(outcomes.size).toBe(2);
});

test("a restore that fills the disk changes nothing", async () => {
  const backup = await (await launchWithEveryRecord()).readBackup();
  const harness = await StoreHarness.launch();
  const { data } = await harness.readBackup();
  harness.storage.capacity = 6000;

  await expect(harness.actions.restoreBackup(backup)).rejects.toThrow("Write of key");

  expect((await harness.readBackup()).data).toEqual(data);
});

test("an export is refused while answers are unsaved", async () => {
  const harness = await StoreHarness.launch();
  harness.storage.capacity = 0;
  harness.answerQuestions(harness.startPractice(), 1);

  await expect(harness.actions.exportBackup()).rejects.toThrow("writes are pending");
});

test.each(["5 $& 10 $'", '"sessions":[]'])("a backup keeps the typed text %s", async (text) => {
  const harness = await StoreHarness.launch();
  const sessionId = harness.startPractice();
  const [questionId] = harness.state.sessions[sessionId].questionIds;
  harness.actions.editPracticeDraft(sessionId, questionId, { text });

  const { data } = await harness.readBackup();

  expect(data.sessions[0].drafts[questionId].text).toBe(text);
});
