import { screen } from "@testing-library/react-native";

import {
  completePaper,
  getButton,
  launchOnboardedApp,
  pressButtons,
  pressElement,
  restartApp,
  selectCorrectOptions,
  startFirstPaper,
  startMockExam,
  submitPaper,
  typeText,
} from "../app-harness";
import { createPaper } from "../factories";
import { createFixedBank, FRENCH_PAPER, SHORT_ANSWER_PAPER } from "../fixed-bank";

test("a paper shows neither hint nor correction", async () => {
  await launchOnboardedApp();
  await startFirstPaper();
  await selectCorrectOptions();

  expect(screen.queryByText(/Indice|Valider|explication/)).toBeNull();
});

test("the grid shows the answered and flagged questions", async () => {
  await launchOnboardedApp();
  await startFirstPaper();
  await selectCorrectOptions();
  await pressButtons("Marquer à revoir", "Question 4, sans réponse");

  expect(getButton("Question 1, répondue, à revoir")).toBeVisible();
});

test("the confirmation counts the unanswered questions", async () => {
  await launchOnboardedApp();
  await startFirstPaper();
  await selectCorrectOptions();
  await pressButtons("Terminer la matière");

  expect(screen.getByText(/Il reste 4 questions sans réponse/)).toBeVisible();
});

test("the screen stays on during a paper only", async () => {
  const releaseWakeLock = jest.fn();
  await launchOnboardedApp({ acquireWakeLock: () => releaseWakeLock });
  await startFirstPaper();
  expect(releaseWakeLock).not.toHaveBeenCalled();

  await submitPaper();

  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});

test("the self-assessment resumes after a restart", async () => {
  const services = await launchOnboardedApp(
    { questionBank: createFixedBank({ papers: [SHORT_ANSWER_PAPER] }) },
    async (harness) => {
      await harness.startExam();
      harness.completePaper();
    },
  );
  await pressButtons("Reprendre", "Juste");

  await restartApp(services);
  await pressButtons("Reprendre", "Partiellement");

  expect(screen.getByText("15,00 / 20")).toBeVisible();
});

test("ticking the spelling box costs one point", async () => {
  await launchOnboardedApp({ questionBank: createFixedBank({ papers: [FRENCH_PAPER] }) });
  await startFirstPaper();
  await pressButtons("Suivant");
  await typeText("Votre réponse", "Mon texte");
  await submitPaper();

  await pressElement("checkbox", "J’ai fait plus de cinq fautes");
  await pressButtons("Juste");

  expect(screen.getByText("9,00 / 20")).toBeVisible();
});

test("Admis says that the practical test comes next", async () => {
  await launchOnboardedApp({}, (harness) => harness.completeExam());
  await pressElement("tab", "Progression");
  await pressButtons("Admis");

  expect(screen.getByText(/l’épreuve pratique vient ensuite/)).toBeVisible();
});

test("an abandoned exam keeps its submitted papers reviewable", async () => {
  const services = await launchOnboardedApp();
  await startMockExam();
  await completePaper(2);
  await pressButtons("Quitter", "Abandonner l’examen", "Abandonner");

  await restartApp(services);
  await pressElement("tab", "Progression");
  await pressButtons("Abandonné", "Voir la correction");

  expect(screen.getByRole("radio", { name: "Toutes (5)" })).toBeVisible();
});

test("the passerelle has only the track's own papers", async () => {
  const papers = ["A", "F", "G"].map((subjectId) => createPaper({ subjectId }));
  await launchOnboardedApp({ questionBank: createFixedBank({ papers }) });
  await pressButtons("Examen blanc");
  await pressElement("radio", "Passerelle");
  await pressButtons("Commencer l’examen");

  await completePaper(2);
  await completePaper(3);

  expect(screen.getByText("10,00 / 20")).toBeVisible();
  expect(screen.queryByText(/Épreuve A/)).toBeNull();
});

test("a single paper is in the history but not in the chart", async () => {
  await launchOnboardedApp();
  await pressButtons("Examen blanc");
  await pressElement("radio", "Une matière");
  await pressElement("radio", "Épreuve E");
  await pressButtons("Commencer l’examen");
  await completePaper(3);
  await pressButtons("Accueil");

  await pressElement("tab", "Progression");

  expect(getButton("Épreuve E")).toHaveTextContent(/12,00/);
  expect(screen.getByText(/Terminez un examen complet/)).toBeVisible();
});

test("the exam in progress comes before the practice session on Home", async () => {
  await launchOnboardedApp({}, async (harness) => {
    await harness.startExam();
    harness.startPractice("B");
  });

  expect(screen.getAllByText(/^(Gestion|Examen blanc VTC)$/)[0]).toHaveTextContent(
    "Examen blanc VTC",
  );
});
