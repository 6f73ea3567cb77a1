import { fireEvent, screen } from "@testing-library/react-native";

import {
  changeAppState,
  getButton,
  launchApp,
  launchOnboardedApp,
  pressButtons,
  pressElement,
  startPractice,
} from "../app-harness";
import { MemoryStorage } from "../memory-storage";

const UNSAVED_MESSAGE = /ne sont pas enregistrés/;

async function selectOptionOnFullDisk() {
  const { storage } = await launchOnboardedApp();
  await startPractice("Réglementation T3P");
  storage.capacity = 0;
  await pressElement("checkbox", "Vrai");
  return storage;
}

async function setCrashConsent(isGiven) {
  await pressElement("tab", "Réglages");
  fireEvent(screen.getByLabelText("Rapports d’incident"), "valueChange", isGiven);
  await pressElement("tab", "Accueil");
}

async function causeRenderError({ questionBank }) {
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  jest.spyOn(questionBank, "getLesson").mockImplementation(() => {
    throw new RangeError("Lesson is unavailable");
  });
  await pressButtons("Fiches", "Gestion", "Revenir à l’accueil");
}

test("a failed write shows a message and keeps the screen state", async () => {
  await selectOptionOnFullDisk();

  expect(screen.getByText(UNSAVED_MESSAGE)).toBeVisible();
  expect(screen.getByRole("checkbox", { name: "Vrai" })).toBeChecked();
});

test("coming back to the app retries the failed writes", async () => {
  const storage = await selectOptionOnFullDisk();

  storage.capacity = Infinity;
  await changeAppState("active");

  expect(screen.queryByText(UNSAVED_MESSAGE)).toBeNull();
});

test("a launch on unreadable storage can be retried", async () => {
  const storage = new MemoryStorage();
  storage.shouldFailRead = () => true;
  await launchApp({ storage });

  storage.shouldFailRead = () => false;
  await pressButtons("Réessayer");

  expect(getButton("Commencer")).toBeVisible();
});

test("the error boundary leads back to Home", async () => {
  await causeRenderError(await launchOnboardedApp());

  expect(getButton("S’entraîner")).toBeVisible();
});

test("no crash is recorded by default", async () => {
  const services = await launchOnboardedApp();

  await causeRenderError(services);

  expect(services.crashReporter.reports).toEqual([]);
});

test("a crash is recorded with consent", async () => {
  const services = await launchOnboardedApp();
  await setCrashConsent(true);

  await causeRenderError(services);

  expect(services.crashReporter.reports).toMatchObject([{ errorName: "RangeError" }]);
});

test("withdrawing consent clears the reports", async () => {
  const services = await launchOnboardedApp();
  await setCrashConsent(true);
  await causeRenderError(services);

  await setCrashConsent(false);

  expect(services.crashReporter.reports).toEqual([]);
});

test("the launch failure screen survives leaving the app", async () => {
  const storage = new MemoryStorage(new Map([["casquette:pointer", '{"formatVersion":2}']]));
  await launchApp({ storage });

  await changeAppState("background");

  expect(screen.getByText("Mettez Casquette à jour")).toBeVisible();
});

test("the consent text says that reports stay on the phone", async () => {
  await launchOnboardedApp();

  await pressElement("tab", "Réglages");

  expect(screen.getByText(/Ils restent sur ce téléphone/)).toBeVisible();
});
