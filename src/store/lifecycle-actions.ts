import { toTimestamp } from "@/domain/calendar";
import { createCrashReport } from "@/storage/crash-queue";
import { NewerFormatError } from "@/storage/generations";

import type { ActionContext } from "./action-context";
import type { ExamClock } from "./exam-clock";
import { loadState } from "./load-state";

export function createLifecycleActions(context: ActionContext, examClock: ExamClock) {
  return {
    async launchApp(): Promise<void> {
      try {
        await context.openRepository();
        await loadState(context);
        examClock.observeTime();
        context.setState({ status: "READY" });
      } catch (error) {
        context.setState({
          status: error instanceof NewerFormatError ? "NEWER_FORMAT" : "UNAVAILABLE",
        });
      }
    },

    /** Retries the pending writes. Resolves to true when everything is saved. */
    flushWrites(): Promise<boolean> {
      return context.repository.flushWrites();
    },

    dismissUnreadableDataNotice(): void {
      context.setState({ hasUnreadableData: false });
    },

    reportError(error: unknown): void {
      if (!context.state.profile?.crashReportsConsent) return;
      const { crashReporter, getNow } = context.services;
      crashReporter.recordReport(createCrashReport(error, toTimestamp(getNow())));
    },
  };
}
