import { findCurrentRun, listUnassessedQuestionIds } from "@/domain/mock-exam";
import { createAppStore } from "@/store/create-app-store";
import { selectActiveExam } from "@/store/selectors";

import { VTC_SCOPE } from "./factories";
import { createFakeServices } from "./fake-services";

/** Runs the real store and storage layers, without rendering. */
export class StoreHarness {
  static async launch(overrides = {}, scope = VTC_SCOPE) {
    const harness = new StoreHarness();
    harness.services = createFakeServices(overrides);
    await harness.restart();
    harness.actions.setScope(scope);
    await harness.actions.flushWrites();
    return harness;
  }

  get state() {
    return this.store.getState();
  }

  get actions() {
    return this.store.actions;
  }

  get storage() {
    return this.services.storage;
  }

  get stats() {
    return Object.values(this.state.statsByTopic).flat();
  }

  get exam() {
    return selectActiveExam(this.state);
  }

  /** Kills the process without waiting for pending writes. */
  async restart(prepareStorage = () => {}) {
    this.services = { ...this.services, storage: this.storage.restartProcess() };
    prepareStorage(this.storage);
    this.store = createAppStore(this.services);
    await this.actions.launchApp();
  }

  async saveAndRestart(prepareStorage) {
    await this.actions.flushWrites();
    await this.restart(prepareStorage);
  }

  async readBackup() {
    return JSON.parse(await this.actions.exportBackup());
  }

  async readHistory(kind) {
    const page = await this.actions.readHistory({
      kind,
      track: this.state.profile.track,
      minCount: Infinity,
    });
    return page.summaries;
  }

  startPractice(subjectId = "A", size = 10) {
    const topics = this.services.questionBank.listSubjectTopics(this.state.profile, subjectId);
    return this.actions.startPractice(subjectId, topics, { mode: "ALL", isShortOnly: false, size });
  }

  buildDraft(questionId, score) {
    const { type, options, correctOptionIds } = this.services.questionBank.getQuestion(questionId);
    if (type === "SHORT") return { text: "Ma réponse" };
    return { selectedOptionIds: score === 1 ? correctOptionIds : options.map(({ id }) => id) };
  }

  answerQuestion(sessionId, questionId, score) {
    this.actions.editPracticeDraft(sessionId, questionId, this.buildDraft(questionId, score));
    this.actions.submitPracticeDraft(sessionId, questionId);
    this.actions.assessPracticeAnswer(sessionId, questionId, score);
  }

  answerQuestions(sessionId, count = Infinity, getScore = () => 1) {
    const { questionIds, lastAnsweredIndex } = this.state.sessions[sessionId];
    for (const questionId of questionIds.slice(lastAnsweredIndex + 1).slice(0, count)) {
      this.answerQuestion(sessionId, questionId, getScore(questionId));
    }
  }

  startExam() {
    return this.actions.startMockExam(
      "FULL",
      this.services.questionBank.getBlueprint(this.state.profile.track).subjects,
    );
  }

  completePaper(getScore = () => 1) {
    const { currentSubjectIndex } = this.exam;
    this.actions.startPaper(currentSubjectIndex);
    for (const questionId of findCurrentRun(this.exam).questionIds) {
      this.actions.editExamDraft(questionId, this.buildDraft(questionId, getScore(questionId)));
    }
    this.actions.submitPaper(currentSubjectIndex);
  }

  async completeExam(getScore = () => 1) {
    const examId = await this.startExam();
    while (this.exam && findCurrentRun(this.exam)) this.completePaper(getScore);
    for (const questionId of listUnassessedQuestionIds(this.state.sessions[examId])) {
      this.actions.assessExamAnswer(questionId, getScore(questionId));
    }
    return this.state.sessions[examId];
  }
}
