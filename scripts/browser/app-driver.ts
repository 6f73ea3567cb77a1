import type { Locator, Page } from "@playwright/test";

import type { ScenarioName } from "../../dev/scenarios";

type Name = string | RegExp;

/** Drives the web export through the roles and labels that a candidate perceives. */
export class AppDriver {
  constructor(readonly page: Page) {}

  getButton(name: Name): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Covered screens stay mounted, so only visible text counts. */
  getText(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getAnswerField(): Locator {
    return this.page.getByRole("textbox", { name: "Votre réponse" });
  }

  async pressButton(name: Name): Promise<void> {
    await this.getButton(name).first().click();
  }

  async selectRadio(name: Name): Promise<void> {
    await this.page.getByRole("radio", { name, exact: true }).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole("tab", { name }).click();
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.page.getByRole("textbox", { name }).fill(text);
  }

  async openScenario(name: ScenarioName): Promise<void> {
    await this.page.goto("/");
    await this.getButton(name).click({ timeout: 0 });
    await this.getButton(name).waitFor({ state: "detached", timeout: 0 });
  }

  async restartScenario(): Promise<void> {
    await this.page.goto("/?skip-menu");
  }

  async completeOnboarding(trackName: string, departmentName?: string): Promise<void> {
    await this.pressButton("Commencer");
    await this.selectRadio(new RegExp(`^${trackName}`));
    await this.pressButton("Continuer");
    if (departmentName === undefined) return;
    await this.fillField("Numéro ou nom", departmentName);
    await this.selectRadio(departmentName);
  }

  async startPractice(subjectName: string, size = "10"): Promise<void> {
    await this.pressButton("S’entraîner");
    await this.selectRadio(new RegExp(`^${subjectName} \\d`));
    await this.selectRadio(size);
    await this.pressButton("Commencer");
  }

  /** Selects the first option or types a short answer. Resolves to true for a short answer. */
  async enterAnswer(): Promise<boolean> {
    const firstOption = this.page.getByRole("checkbox").first();
    await firstOption.or(this.getAnswerField()).waitFor();
    const isShortAnswer = await this.getAnswerField().isVisible();
    await (isShortAnswer
      ? this.getAnswerField().fill("Ma réponse, en quelques mots")
      : firstOption.click());
    return isShortAnswer;
  }

  async answerPracticeQuestions(questionCount: number): Promise<void> {
    for (let index = 0; index < questionCount; index += 1) {
      const isShortAnswer = await this.enterAnswer();
      await this.pressButton("Valider");
      await this.pressButton(isShortAnswer ? "Juste" : "Suivant");
    }
  }

  /** `radioNames` select the format, then the paper. Without any, the full exam starts. */
  async startMockExam(...radioNames: Name[]): Promise<void> {
    await this.pressButton("Examen blanc");
    for (const name of radioNames) await this.selectRadio(name);
    await this.pressButton("Commencer l’examen");
  }

  async submitPaper(): Promise<void> {
    await this.pressButton("Terminer la matière");
    await this.pressButton("Terminer");
  }

  /** Starts the paper, answers every question and submits it. */
  async completePaper(): Promise<void> {
    await this.pressButton("Commencer la matière");
    await this.enterAnswer();
    while (await this.getButton("Suivant").isEnabled()) {
      await this.pressButton("Suivant");
      await this.enterAnswer();
    }
    await this.submitPaper();
  }

  async assessAnswers(answerCount: number): Promise<void> {
    for (let index = 0; index < answerCount; index += 1) await this.pressButton("Juste");
  }

  /** From the backup screen. Resolves to the path of the downloaded file. */
  async exportBackup(): Promise<string> {
    const download = this.page.waitForEvent("download", { timeout: 0 });
    await this.pressButton("Exporter");
    return (await download).path();
  }

  async pickBackup(file: string | Buffer): Promise<void> {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.pressButton("Choisir un fichier");
    await (
      await fileChooser
    ).setFiles(
      typeof file === "string"
        ? file
        : { name: "backup.json", mimeType: "application/json", buffer: file },
    );
  }
}
