import { expect, test } from "./fixtures";

test.beforeEach(({ app }) => app.openScenario("empty history"));

test("a single paper is in the history but not in the chart", async ({ app }) => {
  await app.startMockExam("Une matière", /^Anglais/);
  await app.completePaper();
  await app.pressButton("Accueil");
  await app.openTab("Progression");

  await expect(app.getButton(/^Anglais \d/)).toBeVisible();
  await expect(app.getText("Terminez un examen complet")).toBeVisible();
});

test("the passerelle gives a verdict after two papers", async ({ app }) => {
  await app.startMockExam("Passerelle");
  await app.completePaper();
  await app.completePaper();
  await app.assessAnswers(6);

  await expect(app.getText(/^(Admis|Ajourné)$/)).toBeVisible();
});

test("the short-answer filter draws only short answers", async ({ app, page }) => {
  await app.pressButton("S’entraîner");
  await page.getByRole("checkbox", { name: "Réponses courtes seulement" }).click();
  await app.pressButton("Commencer");

  for (let index = 0; index < 8; index += 1) {
    await expect(app.getAnswerField()).toBeVisible();
    await app.pressButton("Passer");
  }
});
