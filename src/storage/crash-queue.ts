import { z } from "zod";

import { parseJson } from "./json";
import { CRASH_QUEUE_KEY } from "./keys";
import type { Storage } from "./storage";
import { WriteQueue } from "./write-queue";

const MAX_REPORT_COUNT = 20;
const MAX_FRAME_COUNT = 20;

const crashReportSchema = z.object({
  occurredAt: z.string(),
  errorName: z.string(),
  stackFrames: z.array(z.string()),
});
export type CrashReport = z.infer<typeof crashReportSchema>;

export interface CrashReporter {
  recordReport(report: CrashReport): void;
  clearReports(): void;
}

/** Leaves out the error message, which can quote a typed answer or a note. */
export function createCrashReport(error: unknown, occurredAt: string): CrashReport {
  if (!(error instanceof Error)) return { occurredAt, errorName: typeof error, stackFrames: [] };
  const stackLines = (error.stack ?? "").replace(error.message, "").split("\n");
  const stackFrames = stackLines.slice(1, 1 + MAX_FRAME_COUNT).map((line) => line.trim());
  return { occurredAt, errorName: error.name, stackFrames };
}

/** Keeps the latest reports on the device. Nothing is uploaded. */
export function createLocalCrashReporter(storage: Storage): CrashReporter {
  // A report that cannot be stored is not worth a message to the candidate.
  const queue = new WriteQueue(() => undefined);
  return {
    recordReport(report) {
      queue.enqueueTask(report.occurredAt, async () => {
        const text = await storage.getItem(CRASH_QUEUE_KEY);
        const reports = z
          .array(crashReportSchema)
          .catch([])
          .parse(parseJson(text ?? "[]"));
        await storage.setItem(
          CRASH_QUEUE_KEY,
          JSON.stringify([...reports, report].slice(-MAX_REPORT_COUNT)),
        );
      });
    },
    clearReports() {
      queue.cancelTasks(() => true);
      queue.enqueueTask("clear", () => storage.multiRemove([CRASH_QUEUE_KEY]));
    },
  };
}
