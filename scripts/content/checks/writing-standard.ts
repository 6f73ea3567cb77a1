import { groupBy, sumBy } from "@/domain/arrays";
import { getCorrectOptions, type Question, type SubjectId } from "@/domain/content";

import type { Violation } from "./violation";

const MULTIPLE_ANSWER_SUBJECT_IDS: SubjectId[] = ["A", "B", "C", "F", "G"];
const LAW_GROUP_IDS = ["a-", "vtc-g-", "taxi-g-"];
const ABSOLUTE_WORD = /\b(toujours|jamais|uniquement)\b/i;

interface Ratio {
  name: string;
  value: number;
  min: number;
  max: number;
}

/** Returns the topic id prefix of the question's subject, such as "b-" or "taxi-g-". */
function getSubjectGroupId({ subjectId, tracks }: Question): string {
  const isTrackSpecific = subjectId === "F" || subjectId === "G";
  return (isTrackSpecific ? `${tracks.join()}-${subjectId}-` : `${subjectId}-`).toLowerCase();
}

function computeShare(questions: Question[], isMatch: (question: Question) => boolean): number {
  return questions.filter(isMatch).length / questions.length;
}

function isCorrectOptionLongest(question: Question): boolean {
  return getCorrectOptions(question).every((correct) =>
    question.options.every((other) => other === correct || other.text.length < correct.text.length),
  );
}

function hasMarkedDistractor(question: Question): boolean {
  const markedOptions = question.options.filter(({ text }) => ABSOLUTE_WORD.test(text));
  return (
    markedOptions.length > 0 &&
    markedOptions.every(({ id }) => !question.correctOptionIds.includes(id))
  );
}

function measureRatios(groupId: string, questions: Question[]): Ratio[] {
  const multipleChoice = questions.filter(({ type }) => type === "MCQ");
  const singleAnswer = multipleChoice.filter(({ correctOptionIds }) => correctOptionIds.length === 1);
  const chance = sumBy(singleAnswer, ({ options }) => 1 / options.length) / singleAnswer.length;
  const needsMultipleAnswers = questions.some(({ subjectId }) =>
    MULTIPLE_ANSWER_SUBJECT_IDS.includes(subjectId),
  );
  return [
    {
      name: "several correct options",
      value: 1 - singleAnswer.length / multipleChoice.length,
      min: needsMultipleAnswers ? 0.15 : 0,
      max: 0.45,
    },
    {
      name: "correct option is the longest",
      value: computeShare(singleAnswer, isCorrectOptionLongest),
      min: chance - 0.07,
      max: chance + 0.07,
    },
    {
      name: "absolute word marks a distractor",
      value: computeShare(multipleChoice, hasMarkedDistractor),
      min: 0,
      max: 0.03,
    },
    { name: "hint", value: computeShare(questions, ({ hint }) => hint !== null), min: 1 / 3, max: 1 },
    {
      name: "source",
      value: computeShare(questions, ({ sources }) => sources.length > 0),
      min: LAW_GROUP_IDS.includes(groupId) ? 0.95 : 0,
      max: 1,
    },
  ];
}

export function checkWritingStandard(questions: Question[]): Violation[] {
  return [...groupBy(questions, getSubjectGroupId)].flatMap(([groupId, groupQuestions]) =>
    measureRatios(groupId, groupQuestions)
      .filter(({ value, min, max }) => value < min || value > max)
      .map(({ name, value, min, max }) => ({
        id: groupId,
        message: `ratio "${name}" is ${value.toFixed(3)}, expected ${min.toFixed(3)} to ${max.toFixed(3)}`,
      })),
  );
}
