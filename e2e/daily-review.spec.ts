import { expect, test } from "./fixtures";

test.beforeEach(async ({ app, page }) => {
  await page.clock.install({ time: "2027-03-27T22:00:00+01:00" });
  await app.openScenario("empty history");
});

async function setExamDay(app, day) {
  await app.pressButton("Fixer ma date d’examen");
  await app.fillField("yyyy-MM-dd", day);
  await app.pressButton("Select");
}

test("a finished review is offered again after midnight", async ({ app, page }) => {
  await app.pressButton(/^Révision du jour/);
  await app.answerPracticeQuestions(15);
  await app.pressButton("Accueil");
  await expect(app.getText("Révision du jour terminée")).toBeVisible();

  await page.clock.fastForward("02:05:00");

  await expect(app.getButton(/^Révision du jour/)).toBeVisible();
});

test("a near exam date enlarges the review", async ({ app }) => {
  await setExamDay(app, "2027-04-06");

  await expect(app.getButton(/^Révision du jour/)).toContainText("50");
});

test("the countdown gives way to a notice after the exam date", async ({ app, page }) => {
  await setExamDay(app, "2027-03-29");
  await expect(app.getButton("Examen dans 2 jours")).toBeVisible();

  await page.clock.fastForward("50:00:00");

  await expect(app.getText("Votre date d’examen est passée")).toBeVisible();
});
