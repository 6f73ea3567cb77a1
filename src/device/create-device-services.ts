import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { Services } from "@/lib/services";
import { bundledQuestionBank } from "@/question-bank/bundled-question-bank";
import { createLocalCrashReporter } from "@/storage/crash-queue";

import { deviceBackupFiles } from "./backup-files";
import { DeviceDatePicker } from "./DeviceDatePicker";
import { deviceHaptics } from "./haptics";
import { deviceSpeech } from "./speech";
import { acquireWakeLock } from "./wake-lock";

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    questionBank: bundledQuestionBank,
    crashReporter: createLocalCrashReporter(AsyncStorage),
    random: Math.random,
    getNow: () => Date.now(),
    createId: randomUUID,
    speech: deviceSpeech,
    haptics: deviceHaptics,
    backupFiles: deviceBackupFiles,
    DatePicker: DeviceDatePicker,
    acquireWakeLock,
  };
}
