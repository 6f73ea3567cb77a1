import { act, screen } from "@testing-library/react-native";

import * as appTextModule from "@/components/AppText";

import {
  advanceTimers,
  getButton,
  launchOnboardedApp,
  pressButtons,
  pressElement,
  restartApp,
  startFirstPaper,
  typeText,
} from "../app-harness";
import { MINUTE_MS } from "../factories";
import { createFixedBank, FRENCH_PAPER } from "../fixed-bank";

async function moveClock({ clock }, minutes) {
  clock.now += minutes * MINUTE_MS;
  await advanceTimers(1000);
}

function listOptionStates() {
  return screen
    .getAllByRole("checkbox")
    .map(({ props }) => [props.accessibilityLabel, props.accessibilityState.checked]);
}

test("setting the clock back one hour leaves the countdown unchanged", async () => {
  const services = await launchOnboardedApp();
  await startFirstPaper();
  await moveClock(services, 10);

  await moveClock(services, -60);

  expect(screen.getByText("20:00")).toBeVisible();
});

test("the clock keeps running on Home", async () => {
  const services = await launchOnboardedApp();
  await startFirstPaper();
  await pressButtons("Quitter", "Reprendre plus tard");

  await moveClock(services, 12);

  expect(screen.getByText("18:00")).toBeVisible();
});

test("expiry submits the text being typed", async () => {
  const services = await launchOnboardedApp({
    questionBank: createFixedBank({ papers: [FRENCH_PAPER] }),
  });
  await startFirstPaper();
  await pressButtons("Suivant");
  await typeText("Votre réponse", "Phrase inachev");

  await moveClock(services, 30);

  expect(screen.getByText("Phrase inachev")).toBeVisible();
});

test("an exam that expires while the app is closed offers its result on Home", async () => {
  const services = await launchOnboardedApp({
    questionBank: createFixedBank({ papers: [FRENCH_PAPER] }),
  });
  await startFirstPaper();
  services.clock.now += 31 * MINUTE_MS;

  await restartApp(services);
  await pressButtons("Voir le résultat");

  expect(screen.getByText("Ajourné")).toBeVisible();
});

test("expiry closes the open confirmation", async () => {
  const services = await launchOnboardedApp();
  await startFirstPaper();
  await pressButtons("Terminer la matière");

  await moveClock(services, 30);

  expect(screen.queryByText("Terminer la matière ?")).toBeNull();
  expect(screen.getByText("Temps écoulé")).toBeVisible();
});

test("a tap that lands as time expires does not start the next paper", async () => {
  const { clock } = await launchOnboardedApp();
  await startFirstPaper();
  clock.now += 30 * MINUTE_MS;
  act(() => jest.advanceTimersByTime(500));

  await pressButtons("Commencer la matière");

  expect(getButton("Commencer la matière")).toBeVisible();
});

test("a selection made after the deadline, before the next tick, is not counted", async () => {
  const { clock } = await launchOnboardedApp({
    questionBank: createFixedBank({ papers: [FRENCH_PAPER] }),
  });
  await startFirstPaper();
  await pressElement("checkbox", "Vrai");

  clock.now += 30 * MINUTE_MS;
  await pressElement("checkbox", "Exact");

  expect(screen.getByText("0,00 / 20")).toBeVisible();
});

test("a paper resumes after process death with the same options, selections and text", async () => {
  const services = await launchOnboardedApp({
    questionBank: createFixedBank({ papers: [FRENCH_PAPER] }),
  });
  await startFirstPaper();
  await pressElement("checkbox", "Exact");
  const optionStates = listOptionStates();
  await pressButtons("Suivant");
  await typeText("Votre réponse", "Mon texte");

  await restartApp(services);
  await pressButtons("Reprendre");

  expect(screen.getByDisplayValue("Mon texte")).toBeVisible();
  await pressButtons("Question 1, répondue");
  expect(listOptionStates()).toEqual(optionStates);
});

test("a tick renders no text but the countdown", async () => {
  const renderText = jest.spyOn(appTextModule, "AppText");
  const services = await launchOnboardedApp();
  await startFirstPaper();
  renderText.mockClear();

  await moveClock(services, 1);

  expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(["29:00"]);
});
