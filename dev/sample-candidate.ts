import type { SessionContext } from "@/domain/answers";
import {
  getPaperTopics,
  type Question,
  type Scope,
  type SubjectId,
  type Topic,
} from "@/domain/content";
import * as mockExam from "@/domain/mock-exam";
import { drawPaper } from "@/domain/paper-draw";
import * as practice from "@/domain/practice-session";
import { createSeededRandom, pickWeightedItem, shuffleItems } from "@/domain/random";
import type { Draft, MockExam, PracticeSession } from "@/domain/records";
import type { StoreServices } from "@/lib/services";
import { createSessionContext } from "@/store/action-context";

export const PRACTICE_SIZE = 20;
const ANSWER_DURATION_MS = 25_000;

/** Probability of a correct answer on the first day. It rises by `ABILITY_GAIN` until the last. */
const INITIAL_ABILITIES: Record<SubjectId, number> = {
  A: 0.4,
  B: 0.25,
  C: 0.55,
  D: 0.6,
  E: 0.45,
  F: 0.5,
  G: 0.4,
  DEP: 0.1,
};
const ABILITY_GAIN = 0.3;

/** Produces ended sessions through the same domain functions as the app. */
export class SampleCandidate {
  private readonly random = createSeededRandom("sample-candidate");
  private readonly topics: Topic[];

  constructor(
    private readonly services: StoreServices,
    private readonly scope: Scope,
    private readonly startTime: number,
    private readonly endTime: number,
  ) {
    this.topics = services.questionBank.listTopics(scope);
  }

  completePractice(time: number): PracticeSession {
    const { questionBank } = this.services;
    const subjectId =
      pickWeightedItem(this.topics, ({ questionCount }) => questionCount, this.random)?.subjectId ??
      "A";
    const pool = questionBank.listQuestions(questionBank.listSubjectTopics(this.scope, subjectId));
    const questions = shuffleItems(pool, this.random).slice(0, PRACTICE_SIZE);
    const context = this.createContext(time);
    let session = practice.createPracticeSession(
      this.scope,
      { subjectId, mode: "ALL", questionIds: questions.map(({ id }) => id) },
      context,
    );
    for (const question of questions) {
      session = practice.editPracticeDraft(session, question.id, this.writeDraft(question, time));
      session = practice.submitPracticeDraft(session, question.id, context);
      session = practice.assessPracticeAnswer(
        session,
        question.id,
        this.drawScore(question, time),
        context,
      );
    }
    return { ...session, activeDurationMs: questions.length * ANSWER_DURATION_MS };
  }

  sitMockExam(time: number): MockExam {
    const { questionBank } = this.services;
    const { subjects, passAverage } = questionBank.getBlueprint(this.scope.track);
    const papers = subjects.map((paper) => {
      const pool = questionBank.listQuestions(getPaperTopics(paper, this.topics));
      return {
        paper,
        questionIds: drawPaper(paper, pool, new Map(), this.random).map(({ id }) => id),
      };
    });
    const context = this.createContext(time);
    let exam = mockExam.createMockExam(
      this.scope,
      { format: "FULL", passAverage, papers },
      context,
    );
    for (const [runIndex, { questionIds }] of papers.entries()) {
      exam = mockExam.startPaper(exam, runIndex, time);
      for (const id of questionIds)
        exam = mockExam.editExamDraft(exam, id, this.writeDraft(context.getQuestion(id), time));
      exam = mockExam.submitPaper(exam, runIndex, context);
    }
    for (const id of mockExam.listUnassessedQuestionIds(exam)) {
      exam = mockExam.assessExamAnswer(
        exam,
        id,
        this.drawScore(context.getQuestion(id), time),
        context,
      );
    }
    return exam;
  }

  private createContext(now: number): SessionContext {
    return { ...createSessionContext(this.services), now };
  }

  private drawScore({ subjectId }: Question, time: number): 0 | 1 {
    const elapsedRatio = (time - this.startTime) / (this.endTime - this.startTime);
    return this.random() < INITIAL_ABILITIES[subjectId] + ABILITY_GAIN * elapsedRatio ? 1 : 0;
  }

  private writeDraft(question: Question, time: number): Partial<Draft> {
    if (question.type === "SHORT") return { text: question.keyPoints.join(", ") };
    const { options, correctOptionIds } = question;
    const wrongOptionIds = options
      .map(({ id }) => id)
      .filter((id) => !correctOptionIds.includes(id));
    return {
      selectedOptionIds:
        this.drawScore(question, time) === 1 ? correctOptionIds : wrongOptionIds.slice(0, 1),
    };
  }
}
