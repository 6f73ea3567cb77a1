import { Platform } from "react-native";

import { createDeviceServices } from "@/device/create-device-services";
import { createSeededRandom } from "@/domain/random";
import type { Services } from "@/lib/services";

import { MemoryStorage } from "../../test/memory-storage";
import { browserBackupFiles } from "./browser-backup-files";
import { FakeCrashReporter } from "./fake-crash-reporter";
import { indexedDbStorage } from "./indexed-db-storage";
import { TextDatePicker } from "./TextDatePicker";

/** Scenarios never use AsyncStorage, so they cannot overwrite real progress. */
export function createStandInServices(): Services {
  const services = {
    ...createDeviceServices(),
    crashReporter: new FakeCrashReporter(),
    random: createSeededRandom("scenarios"),
  };
  if (Platform.OS !== "web") return { ...services, storage: new MemoryStorage() };
  return {
    ...services,
    storage: indexedDbStorage,
    backupFiles: browserBackupFiles,
    DatePicker: TextDatePicker,
  };
}
