import { groupBy } from "@/domain/arrays";
import { listExpectedAnswers, type Question } from "@/domain/content";
import { normalizeText } from "@/domain/text";

import { isGeneratedQuestion } from "../departments/question-builders";
import type { Violation } from "./violation";

/** Jaccard index, over the words of the stem and the answer, from which questions are duplicates. */
const SIMILARITY_THRESHOLD = 0.85;

interface Fingerprint {
  question: Question;
  stem: string;
  words: Set<string>;
}

function createFingerprint(question: Question): Fingerprint {
  const answer = listExpectedAnswers(question).join(" ");
  const words = new Set(normalizeText(`${question.stem} ${answer}`).split(" "));
  return { question, stem: normalizeText(question.stem), words };
}

function computeSimilarity(left: Set<string>, right: Set<string>): number {
  let sharedCount = 0;
  for (const word of left) if (right.has(word)) sharedCount += 1;
  return sharedCount / (left.size + right.size - sharedCount);
}

function isDuplicate(left: Fingerprint, right: Fingerprint): boolean {
  if (!left.question.tracks.some((track) => right.question.tracks.includes(track))) return false;
  if (left.stem === right.stem) return true;
  // Generated questions share the words of their form by design.
  if (isGeneratedQuestion(left.question) && isGeneratedQuestion(right.question)) return false;
  return computeSimilarity(left.words, right.words) >= SIMILARITY_THRESHOLD;
}

function findNearDuplicates(questions: Question[]): Violation[] {
  const fingerprints = questions.map(createFingerprint);
  return fingerprints.flatMap((fingerprint, index) =>
    fingerprints
      .slice(0, index)
      .filter((other) => isDuplicate(fingerprint, other))
      .map((other) => ({ id: fingerprint.question.id, message: `duplicates ${other.question.id}` })),
  );
}

export function checkDuplicates(questions: Question[]): Violation[] {
  const repeatedIds = [...groupBy(questions, ({ id }) => id)]
    .filter(([, group]) => group.length > 1)
    .map(([id, group]) => ({ id, message: `id is used by ${group.length} questions` }));
  // The same wording is a different question in another department or with another passage or image.
  const comparableGroups = groupBy(questions, ({ departmentCode, passageId, imageId }) =>
    [departmentCode, passageId, imageId].join(),
  );
  return [...repeatedIds, ...[...comparableGroups.values()].flatMap(findNearDuplicates)];
}
