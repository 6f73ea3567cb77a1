import { EXPORT_URLS } from "../scripts/browser/export-urls";
import { expect, test } from "./fixtures";

async function readProgress(app) {
  await app.openTab("Progression");
  await app.getButton(/Admis|Ajourné/).waitFor();
  await app.getButton(/^Gestion, \d+/).waitFor();
  await app.page.getByLabel(/^Moyennes des examens blancs/).waitFor();
  return app.page.locator("body").ariaSnapshot();
}

for (const [trackName, departmentName] of [["VTC"], ["Taxi", "974 La Réunion"], ["VMDTR"]]) {
  test(`a ${trackName} candidate practises and sits a full exam offline, and keeps the progress`, async ({
    app,
    page,
    context,
  }) => {
    await page.goto(EXPORT_URLS.production, { waitUntil: "networkidle" });
    await context.setOffline(true);
    await app.completeOnboarding(trackName, departmentName);
    await app.startPractice("Gestion");
    await app.answerPracticeQuestions(10);
    await app.pressButton("Accueil");
    await app.startMockExam();
    for (let index = 0; index < 7; index += 1) await app.completePaper();
    await app.assessAnswers(16);
    await app.pressButton("Accueil");
    const progress = await readProgress(app);

    // A browser needs the network to load the app itself; a phone does not.
    await context.setOffline(false);
    await page.reload();

    expect(await readProgress(app)).toBe(progress);
  });
}
