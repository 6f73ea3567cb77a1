import { test } from "../fixtures";
import { auditScreen } from "./audit-screen";

for (const scenario of ["unreadable storage", "corrupt statistics", "newer data format"]) {
  test(scenario, async ({ app }) => {
    await app.openScenario(scenario);
    await auditScreen(app, `fault-${scenario.replaceAll(" ", "-")}`);
  });
}

test("full disk", async ({ app }) => {
  await app.openScenario("full disk");
  await app.startPractice("Anglais");
  await app.enterAnswer();
  await auditScreen(app, "fault-full-disk");
});

test("missing voice", async ({ app }) => {
  await app.openScenario("missing voice");
  await app.startPractice("Anglais");
  await app.pressButton("Écouter la question");
  await auditScreen(app, "fault-missing-voice");
});

test("render error", async ({ app }) => {
  await app.openScenario("lessons that crash");
  await app.pressButton("Fiches");
  await app.pressButton(/^Gestion/);
  await app.pressButton(/^Le bilan/);
  await auditScreen(app, "fault-render-error");
});
