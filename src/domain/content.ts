import { sumBy } from "./arrays";

export const TRACKS = ["VTC", "TAXI", "VMDTR"] as const;
export type Track = (typeof TRACKS)[number];

export const SUBJECT_IDS = ["A", "B", "C", "D", "E", "F", "G", "DEP"] as const;
export type SubjectId = (typeof SUBJECT_IDS)[number];

export const FRENCH_SUBJECT_ID: SubjectId = "D";
export const ENGLISH_SUBJECT_ID: SubjectId = "E";

/** A department's topic id is this prefix followed by its code. */
export const DEPARTMENT_TOPIC_PREFIX = "dep-";

export const QUESTION_TYPES = ["MCQ", "SHORT"] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

export interface Subject {
  id: SubjectId;
  name: string;
  tracks: Track[];
  isCommonCore: boolean;
}

export interface Department {
  code: string;
  name: string;
  isOverseas: boolean;
}

/** Selects the part of the bank that applies to a candidate. */
export interface Scope {
  track: Track;
  departmentCode: string | null;
}

/** A manifest row: describes one question file without loading it. */
export interface Topic {
  id: string;
  title: string;
  subjectId: SubjectId;
  tracks: Track[];
  departmentCode: string | null;
  questionCount: number;
  shortQuestionCount: number;
}

export interface SourceReference {
  documentId: string;
  locator: string | null;
}

export interface SourceDocument {
  id: string;
  kind: "LAW" | "FACT_SHEET" | "DATA";
  title: string;
  /** `yyyy-MM-dd`, or `yyyy` when the publisher gives only a year. */
  date: string;
  licence: string;
}

export interface QuestionOption {
  id: string;
  text: string;
}

export interface Question {
  id: string;
  topicId: string;
  subjectId: SubjectId;
  tracks: Track[];
  departmentCode: string | null;
  type: QuestionType;
  passageId: string | null;
  imageId: string | null;
  stem: string;
  options: QuestionOption[];
  correctOptionIds: string[];
  modelAnswer: string | null;
  keyPoints: string[];
  hint: string | null;
  explanationMd: string;
  points: number;
  sources: SourceReference[];
}

export interface Passage {
  id: string;
  title: string;
  text: string;
}

export interface QuestionImage {
  id: string;
  /** Screen-reader text: the appearance of the sign, without its meaning. */
  description: string;
  svg: string;
}

export interface Lesson {
  topicId: string;
  bodyMd: string;
  sources: SourceReference[];
}

export interface ExamPaper {
  subjectId: SubjectId;
  name: string;
  sourceSubjectIds: SubjectId[];
  /** Total of both question types. */
  questionCount: number;
  shortQuestionCount: number;
  multipleChoicePoints: number;
  shortAnswerPoints: number;
  durationMin: number;
  coefficient: number;
  eliminatoryMark: number;
}

export interface ExamBlueprint {
  track: Track;
  subjects: ExamPaper[];
  passAverage: number;
}

/** Question and passage ids have the form `<topicId>-<suffix>`, with no hyphen in the suffix. */
export function getTopicId(questionOrPassageId: string): string {
  return questionOrPassageId.slice(0, questionOrPassageId.lastIndexOf("-"));
}

export function isInScope(item: Pick<Topic, "tracks" | "departmentCode">, scope: Scope): boolean {
  return (
    item.tracks.includes(scope.track) &&
    (item.departmentCode === null || item.departmentCode === scope.departmentCode)
  );
}

export function getCorrectOptions(question: Question): QuestionOption[] {
  return question.options.filter((option) => question.correctOptionIds.includes(option.id));
}

export function listExpectedAnswers(question: Question): string[] {
  return question.modelAnswer === null
    ? getCorrectOptions(question).map(({ text }) => text)
    : [question.modelAnswer];
}

export function countQuestions(topics: Topic[]): number {
  return sumBy(topics, ({ questionCount }) => questionCount);
}

export function getSubjectTopics(subjectId: SubjectId, topics: Topic[]): Topic[] {
  return topics.filter((topic) => topic.subjectId === subjectId);
}

export function getPaperTopics(paper: ExamPaper, topics: Topic[]): Topic[] {
  return topics.filter((topic) => paper.sourceSubjectIds.includes(topic.subjectId));
}
