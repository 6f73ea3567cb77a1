import { screen } from "@testing-library/react-native";

import {
  launchOnboardedApp,
  pressButtons,
  pressElement,
  restartApp,
  startPractice,
  typeText,
} from "../app-harness";

let services;

beforeEach(async () => {
  services = await launchOnboardedApp();
  await startPractice("Gestion");
  await typeText("Votre réponse", "Mon texte");
});

test("the field has autocorrect off", () => {
  expect(screen.getByLabelText("Votre réponse")).toHaveProp("autoCorrect", false);
});

test("typed text survives a restart before Valider", async () => {
  await restartApp(services);
  await pressButtons("Reprendre");

  expect(screen.getByDisplayValue("Mon texte")).toBeVisible();
});

test("typed text survives a restart after Valider", async () => {
  await pressButtons("Valider");
  await restartApp(services);
  await pressButtons("Reprendre");

  expect(screen.getByText("Mon texte")).toBeVisible();
});

test("Valider shows the model answer and the explanation", async () => {
  await pressButtons("Valider");

  expect(screen.getByText("Réponse modèle")).toBeVisible();
  expect(screen.getByText("Texte de l’explication")).toBeVisible();
});

test("ticking one key point of two suggests Partiellement", async () => {
  await pressButtons("Valider");
  await pressElement("checkbox", "Premier point");

  expect(screen.getByText(/Suggestion : partiellement/)).toBeVisible();
});

test("the candidate's choice overrides the suggestion", async () => {
  await pressButtons("Valider");
  await pressElement("checkbox", "Premier point");
  await pressElement("checkbox", "Second point");
  await pressButtons("Partiellement", "Passer");

  expect(screen.getByText("0,5 / 2")).toBeVisible();
});

test("a pasted 100,000-character answer meets a stated limit", async () => {
  await typeText("Votre réponse", "a".repeat(100_000));

  expect(screen.getByLabelText("Votre réponse")).toHaveDisplayValue("a".repeat(1000));
  expect(screen.getByText("Limite de 1 000 caractères atteinte")).toBeVisible();
});
