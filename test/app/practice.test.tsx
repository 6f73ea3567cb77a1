import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  answerCorrectly,
  getButton,
  launchOnboardedApp,
  pressButtons,
  pressElement,
  restartApp,
  selectCorrectOptions,
  startPractice,
} from "../app-harness";
import { createQuestions } from "../factories";
import { createFixedBank } from "../fixed-bank";

function listOptionTexts() {
  return screen.getAllByRole("checkbox").map(({ props }) => props.accessibilityLabel.split(",")[0]);
}

test("a question with one correct option does not reveal it", async () => {
  const questions = createQuestions("a-", 5, { correctOptionIds: ["a"] });
  await launchOnboardedApp({ questionBank: createFixedBank({ questions }) });
  await startPractice("Réglementation T3P");

  expect(screen.getByText("Une ou plusieurs réponses")).toBeVisible();
  expect(screen.getAllByRole("checkbox")).toHaveLength(3);
});

test("the hint appears on request", async () => {
  await launchOnboardedApp();
  await startPractice("Réglementation T3P");
  expect(screen.queryByText("Texte de l’indice")).toBeNull();

  await pressButtons("Indice");

  expect(screen.getByText("Texte de l’indice")).toBeVisible();
});

test("a correction cites its source with the article and the date", async () => {
  await launchOnboardedApp();
  await startPractice("Réglementation T3P");
  await selectCorrectOptions();
  await pressButtons("Valider");

  expect(screen.getByText("Source : Code de la route, article R413-2 (juin 2026)")).toBeVisible();
});

test("the verdict is announced to screen readers", async () => {
  await launchOnboardedApp();
  await startPractice("Réglementation T3P");
  await pressElement("checkbox", "Erroné");
  await pressButtons("Valider");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Mauvaise réponse");
});

test("a sign has a description for screen readers", async () => {
  await launchOnboardedApp();
  await startPractice("Sécurité routière");

  expect(screen.getByLabelText("Un disque rouge")).toBeVisible();
});

test("the passage is readable from its second question", async () => {
  await launchOnboardedApp();
  await startPractice("Français");
  await pressButtons("Passer", "Lire le texte");

  expect(screen.getByText("Corps du texte")).toBeVisible();
});

test("a double tap on Valider does not skip the explanation", async () => {
  await launchOnboardedApp();
  await startPractice("Réglementation T3P");
  await selectCorrectOptions();

  fireEvent.press(getButton("Valider"));
  await pressButtons("Suivant");

  expect(screen.getByText("Texte de l’explication")).toBeVisible();
});

test("the review shows the options in the order of the session", async () => {
  await launchOnboardedApp();
  await startPractice("Français");
  const optionTexts = listOptionTexts();

  await pressButtons("Passer", "Passer", "Énoncé d-1");

  expect(listOptionTexts()).toEqual(optionTexts);
});

test("skipping does not move the resume position", async () => {
  await launchOnboardedApp();
  await startPractice("Réglementation T3P");
  await pressButtons("Passer", "Passer", "Quitter");

  expect(screen.getByText("Question 1 sur 20")).toBeVisible();
});

test("skipping changes no statistic", async () => {
  await launchOnboardedApp();
  await startPractice("Français");
  await pressButtons("Passer", "Passer", "Accueil");

  expect(screen.getByText("Commencez un entraînement pour voir votre progression")).toBeVisible();
});

test("Revoir les erreurs repeats the wrong and skipped questions", async () => {
  await launchOnboardedApp();
  await startPractice("Sécurité routière");
  await answerCorrectly(3);
  await pressElement("checkbox", "Erroné");
  await pressButtons("Valider", "Suivant", "Passer", "Revoir les erreurs");

  expect(screen.getByText("1/2")).toBeVisible();
});

test("starting over a session with answers offers to resume it", async () => {
  await launchOnboardedApp({}, (harness) => harness.answerQuestions(harness.startPractice("A"), 2));

  await startPractice("Réglementation T3P");
  await pressButtons("Reprendre");

  expect(screen.getByText("3/10")).toBeVisible();
});

test.each([
  ["radio", "Erreurs", "Aucune erreur à revoir"],
  ["radio", "Non vues", "Vous avez déjà vu toutes ces questions"],
  ["checkbox", "Réponses courtes seulement", "Cette matière n’a pas de réponse courte à l’examen"],
])(
  "the %s « %s » with no match explains why and disables the start",
  async (role, name, message) => {
    await launchOnboardedApp({}, (harness) => harness.answerQuestions(harness.startPractice("C")));
    await pressButtons("S’entraîner");
    await pressElement("radio", "Sécurité routière");

    await pressElement(role, name);

    expect(screen.getByText(message)).toBeVisible();
    expect(getButton("Commencer")).toBeDisabled();
  },
);

test("mastery is on Home after a restart", async () => {
  const services = await launchOnboardedApp();
  await startPractice("Sécurité routière");
  await answerCorrectly(5);

  await restartApp(services);

  expect(getButton("Sécurité routière")).toHaveTextContent(/100 %/);
});
