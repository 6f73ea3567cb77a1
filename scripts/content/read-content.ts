import path from "node:path";

import { DEPARTMENT_TOPIC_PREFIX, type Lesson, type Passage, type Question, type QuestionImage, type Topic } from "@/domain/content";
import type { Catalog } from "@/question-bank/question-bank";

import { listFiles, readJsonFile, readTextFile } from "./content-files";
import {
  blueprintSchema,
  departmentSchema,
  lessonSchema,
  passageSchema,
  questionSchema,
  releaseSchema,
  sourceDocumentSchema,
  subjectSchema,
  syllabusTopicSchema,
} from "./schemas";

export interface Content extends Omit<Catalog, "revision"> {
  questions: Question[];
  lessons: Lesson[];
  passages: Passage[];
  images: QuestionImage[];
}

type TopicDefinition = Omit<Topic, "questionCount" | "shortQuestionCount">;

function addQuestionCounts(topic: TopicDefinition, questions: Question[]): Topic {
  const topicQuestions = questions.filter((question) => question.topicId === topic.id);
  return {
    ...topic,
    questionCount: topicQuestions.length,
    shortQuestionCount: topicQuestions.filter((question) => question.type === "SHORT").length,
  };
}

function readImage(file: string): QuestionImage {
  const source = readTextFile(file);
  const [titleElement, description] = /<title>(.+)<\/title>/.exec(source) ?? [];
  if (!titleElement || !description) throw new Error(`content/${file} has no <title> element`);
  return { id: path.basename(file, ".svg"), description, svg: source.replace(titleElement, "") };
}

/** Reads and validates the whole content directory. Throws on the first schema error. */
export function readContent(): Content {
  const departments = readJsonFile("departments.json", departmentSchema.array());
  const questions = listFiles("questions", ".json").flatMap((file) =>
    readJsonFile(file, questionSchema.array()),
  );
  const nationalTopics = readJsonFile("topics.json", syllabusTopicSchema.array()).map(
    ({ id, title, subjectId, tracks }) => ({ id, title, subjectId, tracks, departmentCode: null }),
  );
  const departmentTopics = departments.map(
    ({ code, name }): TopicDefinition => ({
      id: DEPARTMENT_TOPIC_PREFIX + code,
      title: `${name} (${code})`,
      subjectId: "DEP",
      tracks: ["TAXI"],
      departmentCode: code,
    }),
  );
  return {
    ...readJsonFile("release.json", releaseSchema),
    subjects: readJsonFile("subjects.json", subjectSchema.array()),
    departments,
    blueprints: readJsonFile("exam-blueprints.json", blueprintSchema.array()),
    sourceDocuments: readJsonFile("source-documents.json", sourceDocumentSchema.array()),
    topics: [...nationalTopics, ...departmentTopics].map((topic) =>
      addQuestionCounts(topic, questions),
    ),
    questions,
    lessons: listFiles("lessons", ".json").map((file) => readJsonFile(file, lessonSchema)),
    passages: listFiles("passages", ".json").flatMap((file) =>
      readJsonFile(file, passageSchema.array()),
    ),
    images: listFiles("images", ".svg").map(readImage),
  };
}
