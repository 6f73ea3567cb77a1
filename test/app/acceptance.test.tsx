import { screen } from "@testing-library/react-native";

import {
  answerCorrectly,
  changeAppState,
  completePaper,
  launchApp,
  launchOnboardedApp,
  pressButtons,
  pressElement,
  selectCorrectOptions,
  startFirstPaper,
  startMockExam,
  startPractice,
  switchTrack,
  typeText,
} from "../app-harness";
import { createPaper, MINUTE_MS } from "../factories";
import { createFixedBank, ENGLISH_PAPER } from "../fixed-bank";

test("1. a fresh install opens Home with no resume card and the empty progress text", async () => {
  await launchApp();
  await pressButtons("Commencer");
  await pressElement("radio", "VMDTR");
  await pressButtons("Continuer");

  expect(screen.getByText("Commencez un entraînement pour voir votre progression")).toBeVisible();
  expect(screen.queryByText("Reprendre")).toBeNull();
});

test("2. switching to Taxi asks for a department and offers only its questions", async () => {
  await launchOnboardedApp();
  await switchTrack("Taxi");
  await typeText("Numéro ou nom", "974");
  await pressElement("radio", "La Réunion");
  await startPractice("Département", "Tout");

  for (let index = 0; index < 5; index += 1) {
    expect(screen.getByText(/^Énoncé dep-974-/)).toBeVisible();
    await pressButtons("Passer");
  }
  expect(screen.getByText("0 / 5")).toBeVisible();
});

test("3. selecting both correct options is correct and shows the explanation", async () => {
  await launchOnboardedApp();
  await startPractice("Réglementation T3P");
  await selectCorrectOptions();
  await pressButtons("Valider");

  expect(screen.getByText("Bonne réponse")).toBeVisible();
  expect(screen.getByText("Texte de l’explication")).toBeVisible();
});

test("4. selecting one of two correct options scores 0", async () => {
  await launchOnboardedApp();
  await startPractice("Sécurité routière");
  await pressElement("checkbox", "Vrai");
  await pressButtons("Valider", "Suivant", "Passer", "Passer", "Passer", "Passer");

  expect(screen.getByText("Mauvaise réponse")).toBeVisible();
  expect(screen.getByText("0 / 5")).toBeVisible();
});

test("5. a session resumes after the last answer, not at the skipped question", async () => {
  await launchOnboardedApp();
  await startPractice("Réglementation T3P", "20");
  await answerCorrectly(3);
  await pressButtons("Passer");
  await answerCorrectly(1);
  await pressButtons("Quitter", "Reprendre");

  expect(screen.getByText("6/20")).toBeVisible();
});

test("6. an eliminatory mark gives Ajourné and flags the subject", async () => {
  const papers = [createPaper(), createPaper({ subjectId: "C" }), ENGLISH_PAPER];
  await launchOnboardedApp({ questionBank: createFixedBank({ papers }) });
  await startMockExam();
  for (const correctCount of [1, 4, 4]) await completePaper(correctCount);

  expect(screen.getByText("10,86 / 20")).toBeVisible();
  expect(screen.getByText("Ajourné")).toBeVisible();
  expect(screen.getByLabelText(/Épreuve A.*4,00 sur 20. Note éliminatoire/)).toBeVisible();
});

test("7. a deadline that passes in the background submits the paper and shows the next", async () => {
  const { clock } = await launchOnboardedApp();
  await startFirstPaper();
  await changeAppState("background");
  clock.now += 31 * MINUTE_MS;
  await changeAppState("active");

  expect(screen.getByText("Temps écoulé")).toBeVisible();
  expect(screen.getByRole("heading", { name: "Épreuve E" })).toBeVisible();
});

test("8. 12 at coefficient 3 and 8 at coefficient 1 give 11,00 and Admis", async () => {
  await launchOnboardedApp();
  await startMockExam();
  await completePaper(3);
  await completePaper(2);

  expect(screen.getByText("11,00 / 20")).toBeVisible();
  expect(screen.getByText("Admis")).toBeVisible();
});

test("9. a practice session and a mock exam make no network request", async () => {
  const openConnection = jest.fn();
  Object.assign(globalThis, {
    fetch: openConnection,
    XMLHttpRequest: openConnection,
    WebSocket: openConnection,
  });
  await launchOnboardedApp();
  await startPractice("Sécurité routière");
  await answerCorrectly(5);
  await pressButtons("Accueil");
  await startMockExam();
  await completePaper(5);
  await completePaper(5);

  expect(screen.getByText("Admis")).toBeVisible();
  expect(openConnection).not.toHaveBeenCalled();
});

test("10. deleting the only bookmark, which has a note, shows the empty state", async () => {
  await launchOnboardedApp();
  await startPractice("Réglementation T3P");
  await pressButtons("Ajouter aux favoris", "Quitter");
  await pressElement("tab", "Favoris");
  await pressButtons("Ajouter une note");
  await typeText("Votre note", "À relire");
  await pressButtons("Terminé");
  expect(screen.getByText("À relire")).toBeVisible();

  await pressButtons("Retirer des favoris", "Retirer");

  expect(screen.getByText("Aucune question enregistrée")).toBeVisible();
});

test("11. a reset empties Progress and keeps the bookmarks", async () => {
  await launchOnboardedApp({}, async (harness) => {
    harness.actions.saveBookmark("a-1", "");
    await harness.completeExam();
  });
  await pressElement("tab", "Progression");
  expect(screen.getByText("Admis")).toBeVisible();

  await pressElement("tab", "Réglages");
  await pressButtons("Réinitialiser la progression", "Réinitialiser");

  await pressElement("tab", "Progression");
  expect(screen.getByText("Aucune donnée pour l’instant")).toBeVisible();
  await pressElement("tab", "Favoris");
  expect(screen.getByText("Énoncé a-1")).toBeVisible();
});
