import type { Question } from "@/domain/content";

export interface Violation {
  /** Id of the question, passage, topic or subject group at fault. */
  id: string;
  message: string;
}

export function getQuestionTexts(question: Question): string[] {
  return [
    question.stem,
    ...question.options.map((option) => option.text),
    question.modelAnswer ?? "",
    ...question.keyPoints,
    question.hint ?? "",
    question.explanationMd,
  ];
}

/** Prints the violations and sets a failing exit code when there is one. */
export function reportViolations(violations: Violation[], summary: string): void {
  for (const { id, message } of violations) console.error(`${id}: ${message}`);
  console.log(`${summary}: ${violations.length} violations`);
  if (violations.length > 0) process.exitCode = 1;
}
