import { sortBy } from "@/domain/arrays";
import type { Question, SourceReference } from "@/domain/content";
import { hashString } from "@/domain/random";

import { capitalizeText } from "./french-grammar";

const MULTIPLE_CHOICE_POINTS = 2;
const SHORT_ANSWER_POINTS = 4;

interface CommonFields {
  /** Names the question form and its subject. With `answers`, it determines the question id. */
  key: string;
  answers: string[];
  stem: string;
  hint: string | null;
  explanationMd: string;
  sources: SourceReference[];
}

export type QuestionDefinition =
  | (CommonFields & { type: "MCQ"; distractors: string[] })
  | (CommonFields & { type: "SHORT"; modelAnswer: string; keyPoints: string[] });

export function isGeneratedQuestion({ id, topicId }: Question): boolean {
  return id.startsWith(`${topicId}-g`);
}

/** The id survives a rewording, and changes when the correct answer changes. */
export function buildQuestion(departmentCode: string, definition: QuestionDefinition): Question {
  const { key, answers, type, stem, hint, explanationMd, sources } = definition;
  const topicId = `dep-${departmentCode}`;
  const optionTexts = type === "MCQ" ? sortBy([...answers, ...definition.distractors], String) : [];
  const options = optionTexts.map((text, index) => ({ id: "abcde".charAt(index), text }));
  return {
    id: `${topicId}-g${hashString([key, ...answers].join("|")).toString(36)}`,
    topicId,
    subjectId: "DEP",
    tracks: ["TAXI"],
    departmentCode,
    type,
    passageId: null,
    imageId: null,
    stem,
    options: options.map(({ id, text }) => ({ id, text: capitalizeText(text) })),
    correctOptionIds: options.filter(({ text }) => answers.includes(text)).map(({ id }) => id),
    modelAnswer: type === "SHORT" ? definition.modelAnswer : null,
    keyPoints: type === "SHORT" ? definition.keyPoints : [],
    hint,
    explanationMd,
    points: type === "SHORT" ? SHORT_ANSWER_POINTS : MULTIPLE_CHOICE_POINTS,
    sources,
  };
}
