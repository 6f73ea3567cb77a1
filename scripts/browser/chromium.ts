import { execFileSync } from "node:child_process";

import type { LaunchOptions } from "@playwright/test";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Uses the installed Chromium: `CHROMIUM_PATH`, or else `chromium` on the PATH. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
  };
}
