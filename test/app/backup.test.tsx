import { screen } from "@testing-library/react-native";

import { launchApp, launchOnboardedApp, pressButtons, pressElement } from "../app-harness";

async function exportProgress() {
  const services = await launchOnboardedApp({}, (harness) =>
    harness.answerQuestions(harness.startPractice("A"), 6),
  );
  await pressElement("tab", "Réglages");
  await pressButtons("Sauvegarde", "Exporter");
  const [, text] = services.backupFiles.shareFile.mock.lastCall;
  return { services, text };
}

function pickText({ backupFiles }, text) {
  backupFiles.pickFile.mockResolvedValue({ byteCount: text.length, readText: async () => text });
  return pressButtons("Choisir un fichier");
}

test("an exported file restores from the first screen of a new phone", async () => {
  const { text } = await exportProgress();
  screen.unmount();
  const newPhone = await launchApp();

  await pressButtons("J’ai déjà une sauvegarde");
  await pickText(newPhone, text);
  await pressButtons("Restaurer");

  expect(screen.getByText("Question 7 sur 10")).toBeVisible();
});

test("cancelling the preview changes nothing", async () => {
  const { services, text } = await exportProgress();
  const valuesBefore = new Map(services.storage.values);

  await pickText(services, text);
  await pressButtons("Annuler");

  expect(services.storage.values).toEqual(valuesBefore);
});

test("a truncated file is refused with its cause", async () => {
  const { services, text } = await exportProgress();

  await pickText(services, text.slice(0, 500));

  expect(screen.getByText(/Cette sauvegarde est incomplète/)).toBeVisible();
});
