import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

import type { Haptics } from "@/lib/services";

// The generic functions need the VIBRATE permission on Android, which the app does not request.
const isAndroid = Platform.OS === "android";

/** Older Android versions reject the effects that they lack; the feedback is optional. */
function playEffect(effect: Promise<void>): void {
  effect.catch(() => undefined);
}

export const deviceHaptics: Haptics = {
  signalSelection() {
    playEffect(
      isAndroid ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync(),
    );
  },

  signalVerdict(isSuccess) {
    playEffect(
      isAndroid
        ? performAndroidHapticsAsync(isSuccess ? AndroidHaptics.Confirm : AndroidHaptics.Reject)
        : notificationAsync(
            isSuccess ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning,
          ),
    );
  },
};
