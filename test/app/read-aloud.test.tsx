import { screen } from "@testing-library/react-native";

import {
  launchOnboardedApp,
  pressButtons,
  selectCorrectOptions,
  startPractice,
} from "../app-harness";

let speech;

beforeEach(async () => {
  ({ speech } = await launchOnboardedApp());
  await startPractice("Anglais");
});

test("English text is read with an English voice", async () => {
  await pressButtons("Écouter la question");

  expect(speech.speakSegment).toHaveBeenCalledWith({ text: "Good morning", language: "en" });
});

test("the options are read with the stem", async () => {
  await pressButtons("Écouter la question");

  expect(speech.speakSegment).toHaveBeenCalledWith({ text: "Erroné", language: "fr" });
});

test("the explanation is read after Valider", async () => {
  await selectCorrectOptions();
  await pressButtons("Valider", "Écouter l’explication");

  expect(speech.speakSegment).toHaveBeenLastCalledWith({
    text: "Texte de l’explication",
    language: "fr",
  });
});

test.each(["Passer", "Valider", "Quitter"])("%s stops the speech", async (buttonName) => {
  await selectCorrectOptions();
  speech.speakSegment.mockImplementation(
    () => new Promise((resolve) => speech.stopSpeaking.mockImplementation(resolve)),
  );

  await pressButtons("Écouter la question", buttonName);

  expect(speech.stopSpeaking).toHaveBeenCalled();
  expect(speech.speakSegment).toHaveBeenCalledTimes(1);
});

test("a missing voice is named", async () => {
  speech.hasVoice.mockImplementation(async (language) => language === "fr");

  await pressButtons("Écouter la question");

  expect(screen.getByText(/Aucune voix anglaise/)).toBeVisible();
});
