import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, Dimensions } from "react-native";

import { TAP_GUARD_DURATION_MS } from "@/components/TapGuard";

import { App } from "../app/App";
import { TextDatePicker } from "../dev/stand-ins/TextDatePicker";
import { createFakeServices } from "./fake-services";
import { StoreHarness } from "./store-harness";

const appStateListeners = new Set();

export function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

beforeEach(() => {
  setFontScale(1);
  jest.useFakeTimers();
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function advanceTimers(durationMs = TAP_GUARD_DURATION_MS) {
  // The first pass renders what pending promises produce; the second runs the timers that it set.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(overrides = {}) {
  const services = createFakeServices({
    speech: {
      hasVoice: jest.fn(async () => true),
      speakSegment: jest.fn(async () => {}),
      stopSpeaking: jest.fn(),
    },
    haptics: { signalSelection: jest.fn(), signalVerdict: jest.fn() },
    backupFiles: { shareFile: jest.fn(async () => {}), pickFile: jest.fn() },
    DatePicker: TextDatePicker,
    acquireWakeLock: jest.fn(() => jest.fn()),
    ...overrides,
  });
  render(<App services={services} />);
  await advanceTimers();
  return services;
}

/** Opens Home for a VTC candidate. `seedProgress` receives a StoreHarness on the same storage. */
export async function launchOnboardedApp(overrides = {}, seedProgress = () => {}) {
  const harness = await StoreHarness.launch(overrides);
  await seedProgress(harness);
  await harness.actions.flushWrites();
  return launchApp(harness.services);
}

export function restartApp(services) {
  screen.unmount();
  return launchApp({ ...services, storage: services.storage.restartProcess() });
}

export async function changeAppState(status) {
  act(() => appStateListeners.forEach((listener) => listener(status)));
  await advanceTimers();
}

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export async function pressElement(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export async function pressButtons(...names) {
  for (const name of names) await pressElement("button", name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

export async function startPractice(subjectName, ...radioNames) {
  await pressButtons("S’entraîner");
  for (const name of [subjectName, ...radioNames]) await pressElement("radio", name);
  await pressButtons("Commencer");
}

export async function selectCorrectOptions() {
  await pressElement("checkbox", "Vrai");
  await pressElement("checkbox", "Exact");
}

export async function answerCorrectly(questionCount) {
  for (let index = 0; index < questionCount; index += 1) {
    await selectCorrectOptions();
    await pressButtons("Valider", "Suivant");
  }
}

export function startMockExam() {
  return pressButtons("Examen blanc", "Commencer l’examen");
}

export async function startFirstPaper() {
  await startMockExam();
  await pressButtons("Commencer la matière");
}

export function submitPaper() {
  return pressButtons("Terminer la matière", "Terminer");
}

/** Starts a paper of five questions, answers `correctCount` of them and submits it. */
export async function completePaper(correctCount) {
  await pressButtons("Commencer la matière");
  for (let index = 0; index < correctCount; index += 1) {
    if (index > 0) await pressButtons("Suivant");
    await selectCorrectOptions();
  }
  await submitPaper();
}

export async function switchTrack(trackName) {
  await pressButtons(/changer d’examen/);
  await pressElement("radio", trackName);
}
