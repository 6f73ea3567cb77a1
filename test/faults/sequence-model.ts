import { findCurrentRun, findDeadline, listUnassessedQuestionIds } from "@/domain/mock-exam";
import { selectResumableSessions } from "@/store/selectors";

import { createPaper, MINUTE_MS } from "../factories";
import { createFixedBank, FIXED_QUESTIONS, SHORT_ANSWER_PAPER } from "../fixed-bank";

export function createBankWithout(removedCount) {
  return createFixedBank({
    papers: [createPaper(), SHORT_ANSWER_PAPER],
    questions: FIXED_QUESTIONS.slice(removedCount),
  });
}

/** Resolves when every storage operation has settled or hung in a dead process. */
function waitUntilIdle() {
  return new Promise(setImmediate);
}

/** Applies random steps to a StoreHarness, and records the answers that the app reported as saved. */
export class SequenceModel {
  savedAnswers = new Map();
  removedQuestionCount = 0;
  backup = null;

  constructor(harness) {
    this.harness = harness;
  }

  get isProcessDead() {
    return this.harness.storage.remainingWriteCount < 0;
  }

  async runStep([name, argument]) {
    await this[name](argument);
    await waitUntilIdle();
    if (this.isProcessDead || this.harness.state.status !== "READY") return this.restartApp(null);
    if (this.harness.state.hasUnsavedChanges) return;
    for (const { answers } of Object.values(this.harness.state.sessions)) {
      for (const answer of answers) this.savedAnswers.set(answer.id, answer);
    }
  }

  answerQuestion({ subjectId, skippedCount, score }) {
    const { harness } = this;
    const id =
      selectResumableSessions(harness.state).find((session) => session.subjectId === subjectId)
        ?.id ?? harness.startPractice(subjectId, 3);
    const { questionIds, lastAnsweredIndex } = harness.state.sessions[id];
    const questionId = questionIds[lastAnsweredIndex + 1 + skippedCount];
    if (questionId) harness.answerQuestion(id, questionId, score);
    else harness.actions.finishPractice(id);
  }

  async advanceExam(score) {
    const { harness } = this;
    if (!harness.exam) await harness.startExam();
    const run = findCurrentRun(harness.exam);
    if (!run) harness.actions.assessExamAnswer(listUnassessedQuestionIds(harness.exam)[0], score);
    else if (run.startedAt === null) harness.actions.startPaper(harness.exam.currentSubjectIndex);
    else harness.completePaper(() => score);
  }

  saveBookmark(note) {
    this.harness.actions.saveBookmark("c-1", note);
  }

  switchTrack(track) {
    this.harness.actions.setScope({ track, departmentCode: "75" });
  }

  changeClock(minutes) {
    const remainingBefore = this.measureRemainingTime();
    this.harness.services.clock.now += minutes * MINUTE_MS;
    this.harness.actions.observeTime();
    expect(this.measureRemainingTime()).toBeLessThanOrEqual(
      Math.max(0, remainingBefore - Math.max(0, minutes) * MINUTE_MS),
    );
  }

  injectFault({ kind, keyPart, writeCount }) {
    const { storage } = this.harness;
    storage.cachesFailedWrites = writeCount % 2 === 0;
    storage.shouldFailRead = (key) => kind === "READ" && key.includes(keyPart);
    storage.shouldFailWrite = (key) => kind === "WRITE" && key.includes(keyPart);
    storage.capacity = kind === "FULL_DISK" ? 0 : Infinity;
    storage.remainingWriteCount = kind === "DEATH" ? writeCount : Infinity;
  }

  async restartApp(unreadableKeyPart) {
    await this.harness.restart((storage) => {
      storage.shouldFailRead = (key) =>
        unreadableKeyPart !== null && key.includes(unreadableKeyPart);
    });
    this.harness.storage.shouldFailRead = () => false;
    await waitUntilIdle();
    expect(this.harness.state).toMatchObject({ status: "READY", profile: expect.any(Object) });
    expect(this.measureRemainingTime()).toBeLessThanOrEqual(30 * MINUTE_MS);
  }

  upgradeContent() {
    this.removedQuestionCount = Math.min(30, this.removedQuestionCount + 10);
    this.harness.services = {
      ...this.harness.services,
      questionBank: createBankWithout(this.removedQuestionCount),
    };
    return this.restartApp(null);
  }

  exportBackup() {
    this.harness.readBackup().then(
      (backup) => (this.backup = backup),
      () => {},
    );
  }

  restoreBackup() {
    if (!this.backup) return undefined;
    return this.replaceData(
      () => this.harness.actions.restoreBackup(this.backup),
      this.backup.data.sessions,
    );
  }

  resetProgress() {
    return this.replaceData(() => this.harness.actions.resetProgress(false), []);
  }

  /** The stored pointer tells whether a replacement took effect, even when the process died in it. */
  async replaceData(startReplacement, sessions) {
    const readGeneration = () =>
      JSON.parse(this.harness.storage.values.get("casquette:pointer") ?? '{"generation":1}')
        .generation;
    const generation = readGeneration();
    startReplacement().catch(() => {});
    await waitUntilIdle();
    if (readGeneration() === generation) return;
    this.savedAnswers = new Map(
      sessions.flatMap(({ answers }) => answers).map((answer) => [answer.id, answer]),
    );
  }

  measureRemainingTime() {
    const deadline = this.harness.exam && findDeadline(this.harness.exam);
    return deadline ? deadline - this.harness.services.clock.now : 0;
  }
}
