import { z } from "zod";

import { SUBJECT_IDS, TRACKS, type ExamPaper } from "./content";

export const trackSchema = z.enum(TRACKS);
export const subjectIdSchema = z.enum(SUBJECT_IDS);

/** Validates blueprint rows, both in the bundled content and inside a stored mock exam. */
export const examPaperSchema: z.ZodType<ExamPaper> = z.object({
  subjectId: subjectIdSchema,
  name: z.string(),
  sourceSubjectIds: z.array(subjectIdSchema).min(1),
  questionCount: z.int().positive(),
  shortQuestionCount: z.int().nonnegative(),
  multipleChoicePoints: z.int().positive(),
  shortAnswerPoints: z.int().nonnegative(),
  durationMin: z.int().positive(),
  coefficient: z.int().positive(),
  eliminatoryMark: z.number(),
});
