import { expect, test } from "./fixtures";

test("each first answer reduces the number of missing answers", async ({ app }) => {
  await app.openScenario("empty history");
  await expect(app.getButton(/^Note estimée/)).toContainText("204");

  await app.startPractice("Anglais");
  await app.answerPracticeQuestions(3);
  await app.pressButton("Quitter");

  await expect(app.getButton(/^Note estimée/)).toContainText("201");
});

test("four weeks of practice give a mark for each of the seven papers", async ({ app, page }) => {
  await app.openScenario("typical history");

  await app.pressButton(/^Note estimée/);

  await expect(page.getByRole("group", { name: /\d,\d sur 20/ })).toHaveCount(7);
});
