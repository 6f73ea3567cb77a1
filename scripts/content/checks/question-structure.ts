import { getTopicId, type Question } from "@/domain/content";

import { getQuestionTexts, type Violation } from "./violation";

const POSITION_REFERENCE =
  /([Tt]outes les|[Aa]ucune des|[Aa]ucune de ces) (réponses|propositions)|\b(réponse|option|proposition) [A-D]\b|(première|deuxième|troisième|dernière) (option|proposition)/;

function* checkMultipleChoice(question: Question): Generator<string> {
  const { options, correctOptionIds } = question;
  if (options.length < 3 || options.length > 4) yield `has ${options.length} options, expected 3 or 4`;
  if (new Set(options.map(({ id }) => id)).size < options.length) yield "repeats an option id";
  if (new Set(options.map(({ text }) => text)).size < options.length) yield "repeats an option text";
  if (correctOptionIds.length === 0) yield "correctOptionIds is empty";
  for (const optionId of correctOptionIds) {
    if (!options.some(({ id }) => id === optionId)) {
      yield `correctOptionIds contains unknown option id "${optionId}"`;
    }
  }
  if (question.modelAnswer !== null) yield "modelAnswer must be null for type MCQ";
}

function* checkShortAnswer(question: Question): Generator<string> {
  const keyPointCount = question.keyPoints.length;
  if (question.modelAnswer === null) yield "modelAnswer is required for type SHORT";
  if (keyPointCount < 2 || keyPointCount > 4) yield `has ${keyPointCount} keyPoints, expected 2 to 4`;
  if (question.options.length > 0) yield "options must be empty for type SHORT";
}

function* checkQuestion(question: Question): Generator<string> {
  yield* question.type === "MCQ" ? checkMultipleChoice(question) : checkShortAnswer(question);
  if (getTopicId(question.id) !== question.topicId) yield `id must be "${question.topicId}-<suffix>"`;

  const text = getQuestionTexts(question).join("\n");
  const positionReference = POSITION_REFERENCE.exec(text)?.[0];
  if (positionReference) yield `refers to options by position: "${positionReference}"`;
  if (/['"]| [?!:;%€»]|« /.test(text)) yield "needs typographic quotes and no-break spaces";
  if (getQuestionTexts({ ...question, explanationMd: "" }).join("").includes("**")) {
    yield "contains markdown outside explanationMd";
  }
}

export function checkQuestionStructure(questions: Question[]): Violation[] {
  return questions.flatMap((question) =>
    [...checkQuestion(question)].map((message) => ({ id: question.id, message })),
  );
}
