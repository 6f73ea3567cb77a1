import { test } from "../fixtures";
import { auditScreen } from "./audit-screen";

test("lessons", async ({ app }) => {
  await app.openScenario("taxi after exam date");
  await app.pressButton("Fiches");
  await auditScreen(app, "lessons-subjects");
  await app.pressButton(/^Département/);
  await auditScreen(app, "lessons-department");
  await app.pressButton("Retour");
  await app.pressButton(/^Gestion \d/);
  await auditScreen(app, "lessons-topics");
  await app.pressButton(/^L’amortissement/);
  await auditScreen(app, "lessons-lesson");
});

test("search", async ({ app }) => {
  await app.openScenario("typical history");
  await app.pressButton("Rechercher");
  await auditScreen(app, "search-initial");
  await app.fillField("Mot ou expression", "zzzz");
  await app.getText("Aucun résultat").waitFor();
  await auditScreen(app, "search-empty");
  await app.fillField("Mot ou expression", "chien guide");
  await auditScreen(app, "search-results");
  await app.pressButton(/chien guide/);
  await auditScreen(app, "search-question");
});

test("local fares", async ({ app }) => {
  await app.openScenario("taxi after exam date");
  await app.openTab("Réglages");
  await app.pressButton(/^Mes tarifs locaux/);
  await auditScreen(app, "fares-empty");
  await app.fillField("Tarif A", "108");
  await app.fillField("Prise en charge", "2,60 €");
  await auditScreen(app, "fares-invalid");
  await app.pressButton("Retour");
  await auditScreen(app, "fares-leave-dialog");
  await app.pressButton("Corriger");
  await app.fillField("Tarif A", "1.08");
  await app.pressButton("S’entraîner sur ces tarifs");
  await app.answerPracticeQuestions(2);
  await app.enterAnswer();
  await app.pressButton("Valider");
  await auditScreen(app, "fares-drill");
  await app.pressButton("Suivant");
  await auditScreen(app, "fares-drill-result");
});
