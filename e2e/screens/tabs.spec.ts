import { test } from "../fixtures";
import { auditScreen } from "./audit-screen";

test("home and progress", async ({ app }) => {
  await app.openScenario("typical history");
  await auditScreen(app, "home");
  await app.pressButton(/changer d’examen/);
  await auditScreen(app, "home-track-sheet");
  await app.pressButton("Fermer");
  await app.pressButton(/^Note estimée/);
  await auditScreen(app, "estimate");
  await app.pressButton("Retour");
  await app.openTab("Progression");
  await auditScreen(app, "progress");
  await app.selectRadio("Entraînements");
  await app.page.mouse.wheel(0, 450);
  await auditScreen(app, "progress-practice-history");
});

test("taxi candidate after the exam date", async ({ app }) => {
  await app.openScenario("taxi after exam date");
  await auditScreen(app, "home-exam-date-passed");
  await app.pressButton(/^Note estimée/);
  await auditScreen(app, "estimate-at-risk");
  await app.pressButton("Retour");
  await app.openTab("Progression");
  await auditScreen(app, "progress-taxi");
  await app.openTab("Réglages");
  await auditScreen(app, "settings-taxi");
});

test("bookmarks", async ({ app }) => {
  await app.openScenario("typical history");
  await app.openTab("Favoris");
  await auditScreen(app, "bookmarks");
  await app.pressButton("Modifier la note");
  await auditScreen(app, "bookmarks-note-sheet");
  await app.pressButton("Terminé");
  await app.pressButton("Retirer des favoris");
  await auditScreen(app, "bookmarks-delete-dialog");
});

test("settings", async ({ app }) => {
  await app.openScenario("typical history");
  await app.openTab("Réglages");
  await app.pressButton(/^À propos/);
  await auditScreen(app, "settings-about");
  await app.pressButton("Retour");
  await app.pressButton("Réinitialiser la progression");
  await auditScreen(app, "settings-reset-dialog");
  await app.pressButton("Réinitialiser");
  await auditScreen(app, "settings-reset-done");
});

test("backup", async ({ app }) => {
  await app.openScenario("typical history");
  await app.openTab("Réglages");
  await app.pressButton(/^Sauvegarde/);
  await app.pickBackup(Buffer.from("{}"));
  await auditScreen(app, "backup-rejected");
  await app.pickBackup(await app.exportBackup());
  await auditScreen(app, "backup-preview-dialog");
  await app.pressButton("Restaurer");
  await app.getText("restaurée").waitFor();
  await auditScreen(app, "backup-restored");
});
