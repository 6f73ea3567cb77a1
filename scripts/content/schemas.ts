import { z } from "zod";

import {
  QUESTION_TYPES,
  type Department,
  type ExamBlueprint,
  type Lesson,
  type Passage,
  type Question,
  type SourceDocument,
  type Subject,
} from "@/domain/content";
import { examPaperSchema, subjectIdSchema, trackSchema } from "@/domain/content-schemas";

export const textSchema = z.string().min(1);
const tracksSchema = z.array(trackSchema).min(1);

export const sourcesSchema = z.array(
  z.strictObject({ documentId: textSchema, locator: textSchema.nullable() }),
);

export const releaseSchema = z.strictObject({ contentVersion: textSchema, lawDate: z.iso.date() });

export const subjectSchema: z.ZodType<Subject> = z.strictObject({
  id: subjectIdSchema,
  name: textSchema,
  tracks: tracksSchema,
  isCommonCore: z.boolean(),
});

export const departmentSchema: z.ZodType<Department> = z.strictObject({
  code: textSchema,
  name: textSchema,
  isOverseas: z.boolean(),
});

export const blueprintSchema: z.ZodType<ExamBlueprint> = z.strictObject({
  track: trackSchema,
  passAverage: z.number(),
  subjects: z.array(examPaperSchema),
});

export const sourceDocumentSchema: z.ZodType<SourceDocument> = z.strictObject({
  id: textSchema,
  kind: z.enum(["LAW", "FACT_SHEET", "DATA"]),
  title: textSchema,
  date: z.string().regex(/^\d{4}(-\d\d-\d\d)?$/),
  licence: textSchema,
});

export const syllabusTopicSchema = z.strictObject({
  id: textSchema,
  subjectId: subjectIdSchema,
  tracks: tracksSchema,
  title: textSchema,
  syllabusLines: z.array(textSchema).min(1),
});

export const questionSchema: z.ZodType<Question> = z.strictObject({
  id: textSchema,
  topicId: textSchema,
  subjectId: subjectIdSchema,
  tracks: tracksSchema,
  departmentCode: textSchema.nullable(),
  type: z.enum(QUESTION_TYPES),
  passageId: textSchema.nullable(),
  imageId: textSchema.nullable(),
  stem: textSchema,
  options: z.array(z.strictObject({ id: textSchema, text: textSchema })),
  correctOptionIds: z.array(textSchema),
  modelAnswer: textSchema.nullable(),
  keyPoints: z.array(textSchema),
  hint: textSchema.nullable(),
  explanationMd: textSchema,
  points: z.int().positive(),
  sources: sourcesSchema,
});

export const passageSchema: z.ZodType<Passage> = z.strictObject({
  id: textSchema,
  title: textSchema,
  text: textSchema,
});

export const lessonSchema: z.ZodType<Lesson> = z.strictObject({
  topicId: textSchema,
  bodyMd: textSchema,
  sources: sourcesSchema,
});
