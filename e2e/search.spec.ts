import { expect, test } from "./fixtures";

test.beforeEach(async ({ app }) => {
  await app.openScenario("empty history");
  await app.pressButton("Rechercher");
});

test("finds a lesson whatever the case and accents", async ({ app }) => {
  await app.fillField("Mot ou expression", "ECOCONDUITE");

  await expect(app.getButton(/^L’écoconduite \d/)).toBeVisible();
});

test("opens a question with its explanation", async ({ app }) => {
  await app.fillField("Mot ou expression", "chien guide");
  await app.pressButton(/chien guide/);

  await expect(app.getText("Explication")).toBeVisible();
});

test("leaves out the content of other tracks", async ({ app }) => {
  await app.fillField("Mot ou expression", "gyroscopique");

  await expect(app.getText("Aucun résultat")).toBeVisible();
});
