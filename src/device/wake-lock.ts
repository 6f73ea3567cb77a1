import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const WAKE_LOCK_TAG = "mock-exam-paper";

/** Both calls reject on Android when the activity is gone, and the lock has then gone with it. */
export function acquireWakeLock(): () => void {
  activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => undefined);
  return () => void deactivateKeepAwake(WAKE_LOCK_TAG).catch(() => undefined);
}
