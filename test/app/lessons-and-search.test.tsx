import { screen } from "@testing-library/react-native";

import {
  getButton,
  launchOnboardedApp,
  pressButtons,
  selectCorrectOptions,
  startPractice,
  typeText,
} from "../app-harness";

test("a correction opens its lesson and returns to the same question", async () => {
  await launchOnboardedApp();
  await startPractice("Réglementation T3P");
  await pressButtons("Passer");
  await selectCorrectOptions();

  await pressButtons("Valider", "Fiche · Thème a");
  expect(screen.getByText("Leçon a")).toBeVisible();
  await pressButtons("Revenir à la question");

  expect(screen.getByText("2/20")).toBeVisible();
  expect(screen.getByText("Bonne réponse")).toBeVisible();
});

test("a lesson starts a session on its topic", async () => {
  await launchOnboardedApp();

  await pressButtons("Fiches", "Sécurité routière", "S’entraîner sur ce thème");

  expect(screen.getByText(/^Énoncé c-/)).toBeVisible();
});

test.each([
  ["ENONCE c-3", "Énoncé c-3"],
  ["lecon g", "Thème g"],
])("searching for %j finds %s", async (query, expected) => {
  await launchOnboardedApp();
  await pressButtons("Rechercher");

  await typeText("Mot ou expression", query);

  expect(getButton(expected)).toBeVisible();
});

test("search leaves out the content of other tracks", async () => {
  await launchOnboardedApp();
  await pressButtons("Rechercher");

  await typeText("Mot ou expression", "dep 974");

  expect(screen.getByText("Aucun résultat")).toBeVisible();
});
