import { defineConfig } from "@playwright/test";

import { getLaunchOptions, PHONE_VIEWPORT } from "./scripts/browser/chromium";
import { EXPORT_URLS } from "./scripts/browser/export-urls";

export default defineConfig({
  outputDir: "dist/test-results",
  timeout: 240_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: EXPORT_URLS.scenarios,
    viewport: PHONE_VIEWPORT,
    locale: "fr-FR",
    timezoneId: "Europe/Paris",
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
  },
  webServer: { command: "tsx scripts/browser/serve-exports.ts", url: EXPORT_URLS.scenarios },
  projects: [
    { name: "journeys", testDir: "e2e", testIgnore: "screens/**" },
    { name: "screens-light", testDir: "e2e/screens" },
    { name: "screens-dark", testDir: "e2e/screens", use: { colorScheme: "dark" } },
    { name: "screens-320", testDir: "e2e/screens", use: { viewport: { width: 320, height: 568 } } },
    // The phone viewport reduced until the app selects its large-text layouts.
    {
      name: "screens-large-text",
      testDir: "e2e/screens",
      use: { viewport: { width: 279, height: 604 } },
    },
    { name: "benchmark", testDir: "scripts/benchmark", testMatch: "run-benchmark.ts", timeout: 0 },
  ],
});
