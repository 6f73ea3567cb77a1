import { test } from "../fixtures";
import { auditScreen } from "./audit-screen";

test("practice setup and question", async ({ app }) => {
  await app.openScenario("typical history");
  await app.pressButton("S’entraîner");
  await app.selectRadio(/^Sécurité routière/);
  await auditScreen(app, "practice-setup");
  await app.pressButton("Commencer");
  await app.enterAnswer();
  await auditScreen(app, "practice-question");
  await app.pressButton("Valider");
  await auditScreen(app, "practice-correction");
  await app.pressButton("Quitter");
  await auditScreen(app, "home-resume");
  await app.startPractice("Sécurité routière");
  await auditScreen(app, "practice-resume-dialog");
});

test("practice setup with nothing to draw", async ({ app }) => {
  await app.openScenario("empty history");
  await app.pressButton("S’entraîner");
  await app.selectRadio("Erreurs");
  await auditScreen(app, "practice-setup-empty");
});

test("longest content, short answer and summary", async ({ app }) => {
  await app.openScenario("longest content");
  await app.pressButton("Reprendre");
  await app.pressButton("Indice");
  await auditScreen(app, "practice-longest-stem-hint");
  await app.answerPracticeQuestions(1);
  await auditScreen(app, "practice-longest-option");
  await app.pressButton("Passer");
  await auditScreen(app, "practice-longest-passage");
  await app.answerPracticeQuestions(1);
  await auditScreen(app, "practice-sign");
  await app.answerPracticeQuestions(1);
  await app.enterAnswer();
  await auditScreen(app, "practice-short-answer");
  await app.pressButton("Valider");
  await app.page.getByRole("checkbox").first().click();
  await auditScreen(app, "practice-self-assessment");
  await app.pressButton("Partiellement");
  await auditScreen(app, "practice-summary");
  await app.pressButton(/Question passée/);
  await auditScreen(app, "practice-review");
  await app.pressButton("Quitter");
  await app.pressButton("Accueil");
  await auditScreen(app, "home-daily-review-done");
});
