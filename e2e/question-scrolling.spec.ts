import { expect, test } from "./fixtures";

const VERDICT = /^(Bonne|Mauvaise) réponse/;

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ app }) => {
  await app.openScenario("empty history");
  await app.startPractice("Sécurité routière");
  await app.enterAnswer();
  await app.pressButton("Valider");
});

test("Valider scrolls the verdict into view", async ({ app }) => {
  await expect(app.page.getByRole("heading", { name: VERDICT })).toBeInViewport();
});

test("Suivant scrolls back to the top", async ({ app }) => {
  await expect(app.getButton("Écouter l’explication")).not.toBeInViewport();
  // Hovering waits for the scroll animation, whose last step Chromium applies even after a reset.
  await app.page.getByRole("heading", { name: VERDICT }).hover();

  await app.pressButton("Suivant");

  await expect(app.getButton("Écouter la question")).toBeInViewport({ ratio: 1 });
});
