import { test } from "../fixtures";
import { auditScreen } from "./audit-screen";

test("onboarding", async ({ app }) => {
  await app.openScenario("fresh install");
  await auditScreen(app, "onboarding-welcome");
  await app.pressButton("Commencer");
  await app.selectRadio(/^Taxi/);
  await auditScreen(app, "onboarding-track");
  await app.pressButton("Continuer");
  await auditScreen(app, "onboarding-departments");
  await app.fillField("Numéro ou nom", "Bruxelles");
  await auditScreen(app, "onboarding-departments-empty");
});

test("tabs of a new install", async ({ app }) => {
  await app.openScenario("empty history");
  await auditScreen(app, "home-empty");
  await app.pressButton(/^Note estimée/);
  await auditScreen(app, "estimate-missing-answers");
  await app.pressButton("Retour");
  await app.openTab("Progression");
  await auditScreen(app, "progress-empty");
  await app.openTab("Favoris");
  await auditScreen(app, "bookmarks-empty");
});
