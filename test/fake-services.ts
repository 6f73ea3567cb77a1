import { createSeededRandom } from "@/domain/random";

import { FakeCrashReporter } from "../dev/stand-ins/fake-crash-reporter";
import { NOW } from "./factories";
import { createFixedBank } from "./fixed-bank";
import { MemoryStorage } from "./memory-storage";

/** Tests move the time by assigning `clock.now`. */
export function createFakeServices(overrides = {}) {
  const clock = { now: NOW };
  let idCount = 0;
  return {
    clock,
    storage: new MemoryStorage(),
    questionBank: createFixedBank(),
    crashReporter: new FakeCrashReporter(),
    random: createSeededRandom("test"),
    getNow: () => clock.now,
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, "0")}`,
    ...overrides,
  };
}
