import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter, Modal } from "react-native";

import {
  advanceTimers,
  getButton,
  launchOnboardedApp,
  pressButtons,
  setFontScale,
  startFirstPaper,
} from "../app-harness";

const EXAM_PATH = ["Examen blanc", "Commencer l’examen", "Commencer la matière"];

const addBackListener = jest.spyOn(BackHandler, "addEventListener");

async function pressBackButton() {
  act(() => void addBackListener.mock.lastCall[1]());
  await advanceTimers();
}

test.each([
  [["S’entraîner"]],
  [["S’entraîner", "Commencer"]],
  [["Examen blanc"]],
  [["Fiches"]],
  [["Rechercher"]],
  [["Note estimée"]],
])("the back button returns to Home after %j", async (buttonNames) => {
  await launchOnboardedApp();
  await pressButtons(...buttonNames);

  await pressBackButton();

  expect(screen.getByRole("heading", { name: "Accueil" })).toBeVisible();
});

test("the back button warns that a paper's time keeps running", async () => {
  await launchOnboardedApp();
  await startFirstPaper();

  await pressBackButton();

  expect(screen.getByText(/le temps continue de s’écouler/)).toBeVisible();
});

test("staying after the back button keeps the paper open", async () => {
  await launchOnboardedApp();
  await startFirstPaper();
  await pressBackButton();

  await pressButtons("Rester");

  expect(getButton("Terminer la matière")).toBeVisible();
});

test("confirming the back button leaves the paper for Home", async () => {
  await launchOnboardedApp();
  await startFirstPaper();
  await pressBackButton();

  await pressButtons("Reprendre plus tard");

  expect(screen.getByRole("heading", { name: "Accueil" })).toBeVisible();
});

test.each([
  [["VTC, changer d’examen"]],
  [[...EXAM_PATH, "Quitter"]],
  [[...EXAM_PATH, "Terminer la matière"]],
])("the back button closes the overlay opened by %j", async (buttonNames) => {
  await launchOnboardedApp();
  await pressButtons(...buttonNames);

  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test("at 200 percent font scale the question grid is in a sheet", async () => {
  setFontScale(2);
  await launchOnboardedApp();
  await startFirstPaper();

  await pressButtons("Voir toutes les questions", "Question 3, sans réponse");

  expect(screen.getByText(/^Question 3\/5/)).toBeVisible();
});

test("the keyboard takes the place of the question grid", async () => {
  await launchOnboardedApp();
  await startFirstPaper();

  act(() =>
    DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { screenY: 500, height: 344 } }),
  );
  await advanceTimers();

  expect(screen.queryByLabelText("Question 3, sans réponse")).toBeNull();
});
