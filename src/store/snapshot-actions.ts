import { toTimestamp } from "@/domain/calendar";
import { serializeBackup, type Backup } from "@/storage/backup-file";

import type { ActionContext } from "./action-context";
import type { ExamClock } from "./exam-clock";
import { loadState } from "./load-state";

/** Actions on all of the data at once. When one rejects, the stored data is unchanged. */
export function createSnapshotActions(context: ActionContext, examClock: ExamClock) {
  async function replaceData(switchGeneration: () => Promise<void>): Promise<void> {
    context.setState({ isReplacingData: true });
    try {
      await switchGeneration();
      // The new data is stored by now: the old state must not stay on screen and be written to it.
      await loadState(context).catch(() =>
        context.setState({ status: "UNAVAILABLE", sessions: {} }),
      );
    } finally {
      context.setState({ isReplacingData: false });
      examClock.observeTime();
    }
  }

  return {
    async exportBackup(): Promise<string> {
      examClock.saveCheckpoint();
      const snapshot = await context.repository.readSnapshot(context.profile);
      return serializeBackup(snapshot, toTimestamp(context.services.getNow()));
    },

    restoreBackup({ data }: Pick<Backup, "data">): Promise<void> {
      // Consent is given per device, so a backup does not change it.
      const crashReportsConsent = context.state.profile?.crashReportsConsent ?? false;
      const profile = { ...data.profile, crashReportsConsent };
      return replaceData(() => context.repository.restoreSnapshot({ ...data, profile }));
    },

    resetProgress(shouldDeleteBookmarks: boolean): Promise<void> {
      const profile = { ...context.profile, dailyReviewDays: {} };
      return replaceData(() => context.repository.resetProgress(profile, shouldDeleteBookmarks));
    },
  };
}
