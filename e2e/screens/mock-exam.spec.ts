import { test } from "../fixtures";
import { auditScreen } from "./audit-screen";

test("mock exam formats", async ({ app }) => {
  await app.openScenario("empty history");
  await app.pressButton("Examen blanc");
  await auditScreen(app, "exam-intro");
  await app.selectRadio("Une matière");
  await auditScreen(app, "exam-intro-single");
  await app.selectRadio("Passerelle");
  await auditScreen(app, "exam-intro-bridge");
});

test("paper until its deadline", async ({ app, page }) => {
  await page.clock.install();
  await app.openScenario("typical history");
  await app.startMockExam();
  await auditScreen(app, "exam-interstitial");
  await app.pressButton("Commencer la matière");
  for (let index = 0; index < 4; index += 1) {
    await app.enterAnswer();
    if (index === 2) await app.pressButton("Marquer à revoir");
    await app.pressButton("Suivant");
  }
  await app.enterAnswer();
  await auditScreen(app, "exam-paper");
  await page.clock.fastForward("40:30");
  await app.pressButton("Terminer la matière");
  await auditScreen(app, "exam-submit-dialog");
  await app.pressButton("Revenir aux questions");
  await auditScreen(app, "exam-five-minutes-left");
  await page.clock.fastForward("03:30");
  if (await app.getButton("Voir toutes les questions").isVisible())
    await app.pressButton("Voir toutes les questions");
  await auditScreen(app, "exam-one-minute-left");
  await page.clock.fastForward("01:00");
  await auditScreen(app, "exam-time-expired");
});

test("leaving and abandoning", async ({ app }) => {
  await app.openScenario("typical history");
  await app.startMockExam();
  await app.pressButton("Commencer la matière");
  await app.submitPaper();
  await app.pressButton("Commencer la matière");
  await app.pressButton("Quitter");
  await auditScreen(app, "exam-leave-dialog");
  await app.pressButton("Reprendre plus tard");
  await auditScreen(app, "home-exam-in-progress");
  await app.pressButton(/changer d’examen/);
  await app.selectRadio(/^VMDTR/);
  await auditScreen(app, "home-track-confirmation");
  await app.pressButton("Annuler");
  await app.pressButton("Reprendre");
  await app.pressButton("Quitter");
  await app.pressButton("Abandonner l’examen");
  await app.pressButton("Abandonner");
  await auditScreen(app, "exam-result-abandoned");
});

test("self-assessment of the French paper", async ({ app }) => {
  await app.openScenario("empty history");
  await app.startMockExam("Une matière", /^Français/);
  await app.completePaper();
  await auditScreen(app, "exam-self-assessment");
  await app.assessAnswers(2);
  await auditScreen(app, "exam-spelling-penalty");
  await app.assessAnswers(1);
  await auditScreen(app, "exam-result-single");
});

test("results", async ({ app }) => {
  await app.openScenario("typical history");
  await app.openTab("Progression");
  await app.pressButton(/Admis/);
  await auditScreen(app, "exam-result-passed");
  await app.pressButton("Retour");
  await app.pressButton(/Ajourné/);
  await auditScreen(app, "exam-result-failed");
  await app.pressButton("Voir la correction");
  await auditScreen(app, "exam-review");
});

test("last deadline while on Home", async ({ app, page }) => {
  await page.clock.install();
  await app.openScenario("empty history");
  await app.startMockExam("Une matière", /^Anglais/);
  await app.pressButton("Commencer la matière");
  await app.pressButton("Quitter");
  await app.pressButton("Reprendre plus tard");
  await page.clock.fastForward("30:00");
  await auditScreen(app, "home-exam-expired");
});
