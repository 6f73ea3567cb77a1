import { expect, test } from "./fixtures";

test.beforeEach(({ app }) => app.openScenario("empty history"));

test("practising a lesson gives its topic a mastery", async ({ app }) => {
  await app.pressButton("Fiches");
  await app.pressButton(/^Gestion/);
  await app.pressButton(/^Le bilan/);
  await app.pressButton("S’entraîner sur ce thème");
  await app.answerPracticeQuestions(5);
  await app.pressButton("Quitter");

  await expect(app.getButton(/^Le bilan/)).toContainText(/5\squestions vues.*%/);
});

test("a correction opens its lesson and returns to the same question", async ({ app }) => {
  await app.startPractice("Anglais");
  await app.pressButton("Passer");
  await app.enterAnswer();
  await app.pressButton("Valider");
  await app.pressButton(/^Fiche/);
  await expect(app.getText(/^À retenir$/)).toBeVisible();

  await app.pressButton("Revenir à la question");

  await expect(app.getText("2/10")).toBeVisible();
});
