import { z } from "zod";

import { QUESTION_TYPES } from "./content";
import { examPaperSchema, subjectIdSchema, trackSchema } from "./content-schemas";

export const MAX_NOTE_LENGTH = 500;
export const MAX_ANSWER_LENGTH = 1000;

const timestampSchema = z.iso.datetime();
const calendarDaySchema = z.iso.date();
const scoreSchema = z.number().min(0).max(1);
const idListSchema = z.array(z.string());

export const profileSchema = z.object({
  track: trackSchema,
  departmentCode: z.string().nullable(),
  onboardedAt: timestampSchema,
  crashReportsConsent: z.boolean(),
  examDay: calendarDaySchema.nullable(),
  /** Start day of the latest completed daily review, per track. */
  dailyReviewDays: z.partialRecord(trackSchema, calendarDaySchema),
});
export type Profile = z.infer<typeof profileSchema>;

/** Input that the candidate has entered and that is not graded yet. */
const draftSchema = z.object({
  selectedOptionIds: idListSchema,
  text: z.string(),
  /** True from « Valider » until the self-assessment of a practice short answer. */
  isSubmitted: z.boolean(),
});
export type Draft = z.infer<typeof draftSchema>;

const answerSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  sessionKind: z.enum(["PRACTICE", "MOCK"]),
  questionId: z.string(),
  selectedOptionIds: idListSchema,
  /** Null for a multiple-choice question. */
  text: z.string().nullable(),
  score: scoreSchema,
  /** True for a question left blank in a mock exam. */
  skipped: z.boolean(),
  answeredAt: timestampSchema,
});
export type Answer = z.infer<typeof answerSchema>;

const sessionFields = {
  id: z.string().min(1),
  track: trackSchema,
  departmentCode: z.string().nullable(),
  contentRevision: z.string(),
  drafts: z.record(z.string(), draftSchema),
  answers: z.array(answerSchema),
  startedAt: timestampSchema,
  updatedAt: timestampSchema,
};

const practiceSessionSchema = z.object({
  ...sessionFields,
  kind: z.literal("PRACTICE"),
  /** Null when the session mixes subjects. */
  subjectId: subjectIdSchema.nullable(),
  mode: z.enum(["ALL", "UNSEEN", "ERRORS", "WEAK", "DAILY"]),
  status: z.enum(["IN_PROGRESS", "DONE", "ABANDONED"]),
  questionIds: idListSchema,
  lastAnsweredIndex: z.int().min(-1),
  activeDurationMs: z.number().nonnegative(),
});
export type PracticeSession = z.infer<typeof practiceSessionSchema>;
export type PracticeMode = PracticeSession["mode"];

const subjectRunSchema = z.object({
  /** Copy of the blueprint row, so that a later blueprint does not alter a past result. */
  paper: examPaperSchema,
  questionIds: idListSchema,
  startedAt: timestampSchema.nullable(),
  deadlineAt: timestampSchema.nullable(),
  submittedAt: timestampSchema.nullable(),
  score20: z.number().min(0).max(20).nullable(),
  eliminated: z.boolean(),
});
export type SubjectRun = z.infer<typeof subjectRunSchema>;

const mockExamSchema = z.object({
  ...sessionFields,
  kind: z.literal("MOCK"),
  format: z.enum(["FULL", "BRIDGE", "SINGLE"]),
  status: z.enum(["IN_PROGRESS", "FINISHED", "ABANDONED"]),
  currentSubjectIndex: z.int().nonnegative(),
  subjectRuns: z.array(subjectRunSchema).min(1),
  flaggedQuestionIds: idListSchema,
  hasSpellingPenalty: z.boolean(),
  lastObservedAt: timestampSchema,
  passAverage: z.number(),
  weightedAverage: z.number().min(0).max(20).nullable(),
  passed: z.boolean().nullable(),
});
export type MockExam = z.infer<typeof mockExamSchema>;
export type MockExamFormat = MockExam["format"];

export const sessionSchema = z
  .discriminatedUnion("kind", [practiceSessionSchema, mockExamSchema])
  .refine(
    (session) =>
      session.kind === "MOCK" ||
      session.status !== "IN_PROGRESS" ||
      session.lastAnsweredIndex + 1 < session.questionIds.length,
    "An IN_PROGRESS practice session needs a question after lastAnsweredIndex",
  );
export type Session = PracticeSession | MockExam;

const summaryFields = { id: true, kind: true, track: true, status: true, startedAt: true } as const;

export const sessionSummarySchema = z.discriminatedUnion("kind", [
  practiceSessionSchema
    .pick({ ...summaryFields, subjectId: true, mode: true })
    .extend({ score: z.number(), questionCount: z.int() }),
  mockExamSchema
    .pick({ ...summaryFields, format: true, weightedAverage: true, passed: true })
    .extend({ firstPaperName: z.string() }),
]);
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

export const questionStatSchema = z.object({
  questionId: z.string(),
  type: z.enum(QUESTION_TYPES),
  seenCount: z.int().positive(),
  correctCount: z.int().nonnegative(),
  firstScore: scoreSchema,
  firstSeenAt: timestampSchema,
  lastScore: scoreSchema,
  lastSeenAt: timestampSchema,
  /** FSRS memory state, within the bounds that ts-fsrs accepts. */
  stability: z.number().min(0.001),
  difficulty: z.number().min(1).max(10),
  dueDay: calendarDaySchema,
  /** Sessions that this record already counts and that may still be replayed. */
  countedSessionIds: idListSchema,
});
export type QuestionStat = z.infer<typeof questionStatSchema>;

/** The latest time that a question appeared in a started mock exam paper. */
export const questionDrawSchema = z.object({ questionId: z.string(), drawnAt: timestampSchema });
export type QuestionDraw = z.infer<typeof questionDrawSchema>;

export const bookmarkSchema = z.object({
  questionId: z.string(),
  note: z.string().max(MAX_NOTE_LENGTH),
  createdAt: timestampSchema,
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

export const AMOUNT_FIELDS = [
  "pickupCharge",
  "rateA",
  "rateB",
  "rateC",
  "rateD",
  "hourlyRate",
] as const;
export const TIME_FIELDS = ["nightStart", "nightEnd"] as const;

export const localFaresSchema = z.object({
  departmentCode: z.string(),
  /** Euro cents. */
  amounts: z.partialRecord(z.enum(AMOUNT_FIELDS), z.int().positive()),
  /** Minutes after midnight. */
  times: z.partialRecord(z.enum(TIME_FIELDS), z.int().nonnegative()),
});
export type LocalFares = z.infer<typeof localFaresSchema>;
