import type { Services } from "@/lib/services";
import { QuestionBank } from "@/question-bank/question-bank";
import { POINTER_KEY, STORAGE_FORMAT_VERSION } from "@/storage/keys";
import type { Snapshot } from "@/storage/snapshot";
import { createAppStore } from "@/store/create-app-store";

import { manifest } from "../content/generated/manifest";
import { MemoryStorage } from "../test/memory-storage";
import { buildLongestContentSession } from "./longest-content";
import { buildSampleHistory, HISTORY_SIZES, type SampleOptions } from "./sample-history";

async function seedSnapshot(services: Services, snapshot: Snapshot): Promise<Services> {
  const { actions } = createAppStore(services);
  await actions.launchApp();
  await actions.restoreBackup({ data: snapshot });
  await actions.flushWrites();
  return services;
}

function seedHistory(services: Services, options: SampleOptions): Promise<Services> {
  return seedSnapshot(services, buildSampleHistory(services, options));
}

async function seedFaultyStorage(
  services: Services,
  injectFault: (storage: MemoryStorage) => void,
): Promise<Services> {
  const storage = new MemoryStorage();
  const seededServices = await seedHistory({ ...services, storage }, HISTORY_SIZES.typical);
  injectFault(storage);
  return seededServices;
}

/** Each scenario prepares an empty storage and returns the services to hand to the app. */
export const SCENARIOS = {
  "fresh install": async (services) => services,
  "empty history": (services) => seedHistory(services, HISTORY_SIZES.empty),
  "typical history": (services) =>
    seedHistory(services, { ...HISTORY_SIZES.typical, daysUntilExam: 17 }),
  "large history": (services) => seedHistory(services, HISTORY_SIZES.large),
  "stress history": (services) => seedHistory(services, HISTORY_SIZES.stress),
  "taxi after exam date": (services) =>
    seedHistory(services, {
      ...HISTORY_SIZES.typical,
      answerCount: 3000,
      scope: { track: "TAXI", departmentCode: "04" },
      daysUntilExam: -2,
    }),
  "full disk": (services) =>
    seedFaultyStorage(services, (storage) => {
      storage.capacity = 0;
    }),
  "unreadable storage": (services) =>
    seedFaultyStorage(services, (storage) => {
      storage.shouldFailRead = () => true;
    }),
  "corrupt statistics": (services) =>
    seedFaultyStorage(services, (storage) => storage.corruptValue(":stats:", "[{")),
  "newer data format": (services) =>
    seedFaultyStorage(services, (storage) =>
      storage.corruptValue(
        POINTER_KEY,
        JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION + 1 }),
      ),
    ),
  "missing voice": (services) =>
    seedHistory(
      { ...services, speech: { ...services.speech, hasVoice: async () => false } },
      HISTORY_SIZES.empty,
    ),
  "lessons that crash": (services) =>
    seedHistory(
      { ...services, questionBank: new QuestionBank({ ...manifest, lessonLoaders: {} }) },
      HISTORY_SIZES.empty,
    ),
  "longest content": async (services) => {
    const snapshot = buildSampleHistory(services, HISTORY_SIZES.empty);
    return seedSnapshot(services, {
      ...snapshot,
      sessions: [buildLongestContentSession(services, snapshot.profile)],
    });
  },
} satisfies Record<string, (services: Services) => Promise<Services>>;

export type ScenarioName = keyof typeof SCENARIOS;
