import { test as baseTest, expect } from "@playwright/test";

import { AppDriver } from "../scripts/browser/app-driver";

/** Every test also fails on an uncaught error in the page. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await runTest(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
