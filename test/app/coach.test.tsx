import { screen } from "@testing-library/react-native";

import {
  answerCorrectly,
  changeAppState,
  getButton,
  launchOnboardedApp,
  pressButtons,
  typeText,
} from "../app-harness";
import { createQuestions, DAY_MS } from "../factories";
import { createFixedBank } from "../fixed-bank";
import { setTimeZone } from "../time-zone";

beforeEach(() => setTimeZone("Europe/Paris"));

test("finishing the daily review shows that it is done", async () => {
  await launchOnboardedApp({
    questionBank: createFixedBank({ questions: createQuestions("a-", 40) }),
  });

  await pressButtons("Révision du jour · 15 questions");
  await answerCorrectly(15);
  await pressButtons("Accueil");

  expect(screen.getByText("Révision du jour terminée")).toBeVisible();
});

test("the daily review is offered again the next day", async () => {
  const { clock } = await launchOnboardedApp({}, (harness) =>
    harness.answerQuestions(harness.actions.startDailyReview()),
  );

  clock.now += DAY_MS;
  await changeAppState("active");

  expect(getButton(/^Révision du jour · /)).toBeVisible();
});

test("Home counts down to the exam date", async () => {
  await launchOnboardedApp();

  await pressButtons("Fixer ma date d’examen");
  await typeText("yyyy-MM-dd", "2027-01-26");
  await pressButtons("Select");

  expect(getButton("Examen dans 17 jours")).toBeVisible();
});

test("Home says when the exam date has passed", async () => {
  await launchOnboardedApp({}, ({ actions }) => actions.setExamDay("2027-01-08"));

  expect(screen.getByText("Votre date d’examen est passée")).toBeVisible();
});

test("the hero says how many answers the estimate still needs", async () => {
  await launchOnboardedApp({}, (harness) =>
    harness.answerQuestions(harness.startPractice("A", 10)),
  );

  expect(screen.getByText("Encore 16 réponses pour la découvrir")).toBeVisible();
});

test("the estimate warns about a paper under its eliminatory mark", async () => {
  await launchOnboardedApp({}, (harness) => {
    harness.answerQuestions(harness.startPractice("A", 40));
    harness.answerQuestions(harness.startPractice("E", 12), 12, () => 0);
  });

  await pressButtons("15,0 / 20");

  expect(screen.getByLabelText(/Épreuve E.*Sous la note éliminatoire/)).toBeVisible();
});
