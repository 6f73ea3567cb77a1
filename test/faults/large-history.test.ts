import { sumBy } from "@/domain/arrays";
import { bundledQuestionBank } from "@/question-bank/bundled-question-bank";
import { readBackupFile } from "@/storage/backup-file";

import { buildSampleHistory, HISTORY_SIZES } from "../../dev/sample-history";
import { StoreHarness } from "../store-harness";

function countAnswers({ sessions }) {
  return sumBy(sessions, ({ answers }) => answers.length);
}

test("9,000 answers are all there after a restart", async () => {
  const harness = await StoreHarness.launch();
  for (let index = 0; index < 225; index += 1)
    harness.answerQuestions(harness.startPractice("A", 40));

  await harness.saveAndRestart();

  expect(countAnswers((await harness.readBackup()).data)).toBe(9000);
  expect(sumBy(harness.stats, ({ seenCount }) => seenCount)).toBe(9000);
});

test("a reset deletes 1,000 sessions from the storage", async () => {
  const harness = await StoreHarness.launch();
  for (let index = 0; index < 1000; index += 1) {
    harness.answerQuestions(harness.startPractice("A", 1));
    await harness.actions.flushWrites();
  }

  await harness.actions.resetProgress(true);
  await harness.actions.flushWrites();

  expect(await harness.storage.getAllKeys()).not.toContainEqual(
    expect.stringContaining(":session:"),
  );
});

describe("with the stress history", () => {
  let harness;

  beforeAll(async () => {
    harness = await StoreHarness.launch({ questionBank: bundledQuestionBank });
    await harness.actions.restoreBackup({
      data: buildSampleHistory(harness.services, HISTORY_SIZES.stress),
    });
  });

  test("no stored value exceeds 512 KB", () => {
    const byteCounts = [...harness.storage.values.values()].map((value) =>
      Buffer.byteLength(value),
    );

    expect(Math.max(...byteCounts)).toBeLessThan(512 * 1024);
  });

  test("a backup exports and restores whole", async () => {
    const text = await harness.actions.exportBackup();
    const otherPhone = await StoreHarness.launch({ questionBank: bundledQuestionBank });

    const { backup } = await readBackupFile({
      byteCount: Buffer.byteLength(text),
      readText: async () => text,
    });
    await otherPhone.actions.restoreBackup(backup);

    expect(countAnswers(backup.data)).toBe(150_000);
    // A boolean comparison, because a diff of two 40 MB strings would exhaust the memory.
    expect((await otherPhone.actions.exportBackup()) === text).toBe(true);
  });
});
