import { getPaperTopics, type ExamPaper } from "@/domain/content";
import * as mockExam from "@/domain/mock-exam";
import { buildExposureTimes, drawPaper } from "@/domain/paper-draw";
import { listStats } from "@/domain/question-stats";
import type { Draft, MockExamFormat } from "@/domain/records";
import type { SelfAssessmentScore } from "@/domain/scoring";
import { abandonSession } from "@/domain/sessions";

import { createSessionContext, type ActionContext } from "./action-context";
import type { ExamClock } from "./exam-clock";
import { selectActiveExam } from "./selectors";

export function createMockExamActions(context: ActionContext, clock: ExamClock) {
  const { questionBank, random } = context.services;

  return {
    /** Resolves to the id of the new exam, or of the exam that is already in progress. */
    async startMockExam(format: MockExamFormat, papers: ExamPaper[]): Promise<string> {
      // Without the draws, the exam can only repeat a question that was left blank.
      const draws = await context.repository.readDraws().catch(() => []);
      const { state, profile } = context;
      const activeExam = selectActiveExam(state);
      if (activeExam) return activeExam.id;

      const topics = questionBank.listTopics(profile);
      const exposureTimes = buildExposureTimes(listStats(state.statsByTopic, topics), draws);
      const drawnPapers = papers.map((paper) => {
        const pool = questionBank.listQuestions(getPaperTopics(paper, topics));
        return {
          paper,
          questionIds: drawPaper(paper, pool, exposureTimes, random).map(({ id }) => id),
        };
      });
      const { passAverage } = questionBank.getBlueprint(profile.track);
      const definition = { format, passAverage, papers: drawnPapers };
      const exam = mockExam.createMockExam(
        profile,
        definition,
        createSessionContext(context.services),
      );
      context.commitSession(exam);
      return exam.id;
    },

    startPaper(runIndex: number): void {
      clock.applyTransition((exam, { now }) => mockExam.startPaper(exam, runIndex, now));
    },

    editExamDraft(questionId: string, changes: Partial<Draft>): void {
      clock.applyTransition((exam) => mockExam.editExamDraft(exam, questionId, changes));
    },

    toggleFlag(questionId: string): void {
      clock.applyTransition((exam) => mockExam.toggleFlag(exam, questionId));
    },

    submitPaper(runIndex: number): void {
      clock.applyTransition((exam, sessionContext) =>
        mockExam.submitPaper(exam, runIndex, sessionContext),
      );
    },

    setSpellingPenalty(hasSpellingPenalty: boolean): void {
      clock.applyTransition((exam) => ({ ...exam, hasSpellingPenalty }));
    },

    assessExamAnswer(questionId: string, score: SelfAssessmentScore): void {
      clock.applyTransition((exam, sessionContext) =>
        mockExam.assessExamAnswer(exam, questionId, score, sessionContext),
      );
    },

    abandonMockExam(): void {
      clock.applyTransition(abandonSession);
    },

    acknowledgeResult(examId: string): void {
      if (context.state.expiredExamId === examId) context.setState({ expiredExamId: null });
    },

    observeTime(): void {
      clock.observeTime();
    },

    saveExamCheckpoint(): void {
      clock.observeTime();
      clock.saveCheckpoint();
    },
  };
}
