import { MemoryStorage } from "../../test/memory-storage";
import { createCrashReport, createLocalCrashReporter } from "./crash-queue";
import { CRASH_QUEUE_KEY } from "./keys";

async function readQueue(storage) {
  await new Promise(setImmediate);
  return JSON.parse(await storage.getItem(CRASH_QUEUE_KEY));
}

test("a report leaves out the error message", () => {
  const report = createCrashReport(new TypeError("Cannot parse\nmy private note"), "2027-01-09");

  expect(JSON.stringify(report)).not.toContain("private");
});

test("the queue keeps the latest 20 reports", async () => {
  const storage = new MemoryStorage();
  const reporter = createLocalCrashReporter(storage);
  const times = Array.from({ length: 25 }, (_, index) => String(index));

  for (const time of times) reporter.recordReport(createCrashReport(new Error("failure"), time));

  expect((await readQueue(storage)).map(({ occurredAt }) => occurredAt)).toEqual(times.slice(5));
});

test("clearing also drops a report that is not written yet", async () => {
  const storage = new MemoryStorage();
  const reporter = createLocalCrashReporter(storage);

  reporter.recordReport(createCrashReport(new Error("failure"), "1"));
  reporter.clearReports();

  expect(await readQueue(storage)).toBeNull();
});
