import { screen } from "@testing-library/react-native";

import {
  getButton,
  launchApp,
  launchOnboardedApp,
  pressButtons,
  pressElement,
  switchTrack,
  typeText,
} from "../app-harness";
import { createFixedBank } from "../fixed-bank";

test("onboarding starts with the independence notice", async () => {
  await launchApp();

  expect(screen.getByText(/application indépendante/)).toBeVisible();
});

test("a taxi onboarding ends on Home after the department picker", async () => {
  await launchApp();
  await pressButtons("Commencer");
  await pressElement("radio", "Taxi");
  await pressButtons("Continuer");
  await typeText("Numéro ou nom", "paris");
  await pressElement("radio", "Paris");

  expect(getButton("Taxi 75, changer d’examen")).toBeVisible();
});

test.each([
  ["92", /taxis parisiens, choisissez 75/],
  ["Bruxelles", "Aucun département trouvé"],
])("searching the picker for %s shows %s", async (query, expected) => {
  await launchOnboardedApp();
  await switchTrack("Taxi");
  await typeText("Numéro ou nom", query);

  expect(screen.getByText(expected)).toBeVisible();
});

test("a confirmed track switch abandons the mock exam", async () => {
  await launchOnboardedApp({}, (harness) => harness.startExam());

  await switchTrack("VMDTR");
  await pressButtons("Abandonner et changer");

  expect(getButton("VMDTR, changer d’examen")).toBeVisible();
  expect(screen.queryByText("Reprendre")).toBeNull();
});

test("cancelling the picker keeps the track and the mock exam", async () => {
  await launchOnboardedApp({}, (harness) => harness.startExam());

  await switchTrack("Taxi");
  await pressButtons("Abandonner et changer", "Retour");

  expect(getButton("VTC, changer d’examen")).toBeVisible();
  expect(getButton("Reprendre")).toBeVisible();
});

test("Home appears before any question file is loaded", async () => {
  const onLoad = jest.fn();
  await launchOnboardedApp({ questionBank: createFixedBank({ onLoad }) }, async (harness) => {
    harness.answerQuestions(harness.startPractice(), 6);
    await harness.startExam();
    onLoad.mockClear();
  });

  expect(screen.getByText("100 %")).toBeVisible();
  expect(onLoad).not.toHaveBeenCalled();
});
