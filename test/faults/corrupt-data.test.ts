import { VTC_SCOPE } from "../factories";
import { launchWithEveryRecord } from "../seed-every-record";

const CORRUPT_TEXTS = ['[{"questionId":"a-', "null", '{"unexpected":true}', "[42]"];
const SHARD_KEY_PARTS = [
  ":profile",
  ":local-fares",
  ":content-revision",
  ":active-sessions",
  ":session:",
  ":history:",
  ":stats:",
  ":bookmarks:",
  ":draws:",
];

/** Restarts on a corrupt value, then reads every kind of key. */
async function launchWithCorruptValue(keyPart, text) {
  const harness = await launchWithEveryRecord();
  await harness.restart((storage) => storage.corruptValue(keyPart, text));
  harness.actions.setScope(VTC_SCOPE);
  await harness.readHistory("MOCK");
  await harness.readBackup();
  await harness.actions.flushWrites();
  return harness;
}

describe.each(CORRUPT_TEXTS)("with the value %s", (text) => {
  test.each(SHARD_KEY_PARTS)("in %s, the app opens and tells the candidate", async (keyPart) => {
    const harness = await launchWithCorruptValue(keyPart, text);

    expect(harness.state).toMatchObject({ status: "READY", hasUnreadableData: true });
  });

  test.each(SHARD_KEY_PARTS)("in %s, the text is kept in quarantine", async (keyPart) => {
    const { storage } = await launchWithCorruptValue(keyPart, text);

    expect(await storage.getItem(storage.findKey(":quarantine:"))).toBe(text);
  });

  test("in the generation pointer, all the data is found again", async () => {
    const { data } = await (await launchWithEveryRecord()).readBackup();

    const harness = await launchWithCorruptValue(":pointer", text);

    expect((await harness.readBackup()).data).toEqual(data);
  });
});

test("a corrupt profile reopens onboarding and keeps the statistics", async () => {
  const harness = await launchWithEveryRecord();

  await harness.restart((storage) => storage.corruptValue(":profile", "{"));

  expect(harness.state.profile).toBeNull();
  expect(harness.stats).toHaveLength(17);
});

test("a corrupt collection starts empty and keeps the profile", async () => {
  const harness = await launchWithEveryRecord();

  await harness.restart((storage) => storage.corruptValue(":bookmarks:", "{"));

  expect(harness.state).toMatchObject({ bookmarks: [], profile: VTC_SCOPE });
});

test("one invalid record does not discard the others", async () => {
  const harness = await launchWithEveryRecord();
  const stats = harness.state.statsByTopic.c;

  await harness.restart((storage) =>
    storage.corruptValue(":stats:c", JSON.stringify([{}, ...stats])),
  );

  expect(harness.state.statsByTopic.c).toEqual(stats);
});

test("the notice does not come back after the repair", async () => {
  const harness = await launchWithCorruptValue(":stats:", "{");

  await harness.restart();

  expect(harness.state.hasUnreadableData).toBe(false);
});

test("data from a newer format version is never overwritten", async () => {
  const harness = await launchWithEveryRecord();
  harness.storage.corruptValue(":pointer", '{"formatVersion":2}');
  const valuesBefore = new Map(harness.storage.values);

  await harness.restart();
  await new Promise(setImmediate);

  expect(harness.state.status).toBe("NEWER_FORMAT");
  expect(harness.storage.values).toEqual(valuesBefore);
});
