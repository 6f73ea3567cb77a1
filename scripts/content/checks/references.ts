import { isDeepStrictEqual } from "node:util";

import type { Question, SourceReference, Topic } from "@/domain/content";

import type { Content } from "../read-content";
import type { Violation } from "./violation";

const MIN_LESSON_WORD_COUNT = 200;
const MAX_LESSON_WORD_COUNT = 450;

function* checkDocumentIds(sources: SourceReference[], content: Content): Generator<string> {
  for (const { documentId } of sources) {
    if (!content.sourceDocuments.some(({ id }) => id === documentId)) {
      yield `unknown source documentId "${documentId}"`;
    }
  }
}

function* checkQuestion(question: Question, content: Content): Generator<string> {
  const { topicId, passageId, imageId } = question;
  const topic = content.topics.find(({ id }) => id === topicId);
  if (!topic) yield `unknown topicId "${topicId}"`;
  for (const field of ["subjectId", "tracks", "departmentCode"] as const) {
    if (topic && !isDeepStrictEqual(question[field], topic[field])) {
      yield `${field} differs from that of topic "${topicId}"`;
    }
  }
  if (passageId && !content.passages.some(({ id }) => id === passageId)) {
    yield `unknown passageId "${passageId}"`;
  }
  if (imageId && !content.images.some(({ id }) => id === imageId)) {
    yield `unknown imageId "${imageId}"`;
  }
  yield* checkDocumentIds(question.sources, content);
}

function* checkLesson(topic: Topic, content: Content): Generator<string> {
  const lesson = content.lessons.find(({ topicId }) => topicId === topic.id);
  if (!lesson) {
    yield "has no lesson";
    return;
  }
  const wordCount = lesson.bodyMd.split(/\s+/).filter((word) => /[\p{L}\d]/u.test(word)).length;
  const isInRange = wordCount >= MIN_LESSON_WORD_COUNT && wordCount <= MAX_LESSON_WORD_COUNT;
  if (topic.departmentCode === null && !isInRange) {
    yield `lesson has ${wordCount} words, expected ${MIN_LESSON_WORD_COUNT} to ${MAX_LESSON_WORD_COUNT}`;
  }
  yield* checkDocumentIds(lesson.sources, content);
}

export function checkReferences(content: Content): Violation[] {
  return [
    ...content.questions.flatMap((question) =>
      [...checkQuestion(question, content)].map((message) => ({ id: question.id, message })),
    ),
    ...content.topics.flatMap((topic) =>
      [...checkLesson(topic, content)].map((message) => ({ id: topic.id, message })),
    ),
  ];
}
