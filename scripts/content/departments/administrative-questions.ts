import { createSeededRandom, shuffleItems } from "@/domain/random";
import { joinList } from "@/domain/text";

import { mergeSources, type DepartmentFacts } from "./department-facts";
import { addPreposition, capitalizeText } from "./french-grammar";
import { computeDisplacement, formatDirection } from "./geometry";
import type { QuestionDefinition } from "./question-builders";

const SUB_PREFECTURE_SOURCE = { documentId: "departments", locator: null };

/** A list with more items than this is asked as « Citez trois… ». */
const MAX_FULL_LIST_LENGTH = 3;

function defineListAnswer(items: string[], noun: string) {
  const list = capitalizeText(joinList(items));
  if (items.length <= MAX_FULL_LIST_LENGTH) {
    return { stem: `Citez les ${noun}.`, modelAnswer: `${list}.`, keyPoints: items.map(capitalizeText) };
  }
  return {
    stem: `Citez trois ${noun}.`,
    modelAnswer: `Trois noms parmi : ${joinList(items)}.`,
    keyPoints: ["Un premier nom de la liste", "Un deuxième nom de la liste", "Un troisième nom de la liste"],
  };
}

export function describeNeighbours({ neighbours }: DepartmentFacts): string {
  const list = joinList(neighbours.map(({ name, direction }) => `**${name}** ${direction}`));
  return `En sortant du département, vous trouvez ${list}.`;
}

export function definePrefectureQuestions(facts: DepartmentFacts): QuestionDefinition[] {
  const { name, description, distractors, sources } = facts.prefecture;
  if (distractors.length === 0) return [];
  return [
    {
      type: "MCQ",
      key: "prefecture",
      stem: `Dans quelle ville se trouve la préfecture ${facts.genitiveForm} ?`,
      answers: [name],
      distractors,
      hint: null,
      explanationMd: `La préfecture est **${addPreposition(name)}**. ${description}`,
      sources,
    },
  ];
}

function locateTown(name: string, { towns }: DepartmentFacts): string {
  const origin = towns[0];
  const position = towns.find((town) => town !== origin && town.name === name)?.position;
  if (!origin?.position || !position) return `**${name}**`;
  return `**${name}** ${formatDirection(computeDisplacement(origin.position, position).bearing)}`;
}

export function defineSubPrefectureQuestions(facts: DepartmentFacts): QuestionDefinition[] {
  const { subPrefectures, prefecture, genitiveForm } = facts;
  if (subPrefectures.length < 2) return [];
  const locations = joinList(subPrefectures.map((name) => locateTown(name, facts)));
  return [
    {
      type: "SHORT",
      key: "sub-prefectures",
      ...defineListAnswer(subPrefectures, `sous-préfectures ${genitiveForm}`),
      answers: subPrefectures,
      hint: null,
      explanationMd: `Une sous-préfecture représente l’État dans un arrondissement. Depuis ${prefecture.name}, la préfecture, vous trouvez ${locations}.`,
      sources: [SUB_PREFECTURE_SOURCE],
    },
  ];
}

export function defineNeighbourQuestions(facts: DepartmentFacts): QuestionDefinition[] {
  const names = facts.neighbours.map(({ name }) => name);
  if (names.length < 2) return [];
  const explanation = describeNeighbours(facts);
  const listQuestion: QuestionDefinition = {
    type: "SHORT",
    key: "neighbour-list",
    ...defineListAnswer(names, `départements limitrophes ${facts.genitiveForm}`),
    answers: names,
    hint: null,
    explanationMd: `Un département limitrophe partage une limite avec le vôtre. ${explanation}`,
    sources: mergeSources(facts.neighbours),
  };
  if (facts.neighbourDistractors.length === 0) return [listQuestion];
  const mainNames = facts.neighbours.filter(({ hasShortBorder }) => !hasShortBorder).map(({ name }) => name);
  const distractors = facts.neighbourDistractors.slice(0, 2);
  const choiceQuestion: QuestionDefinition = {
    type: "MCQ",
    key: "neighbour-choice",
    stem: `Quels départements sont limitrophes ${facts.genitiveForm} ?`,
    answers: shuffleItems(mainNames, createSeededRandom(facts.departmentCode)).slice(0, 2),
    distractors,
    hint: null,
    explanationMd: `${explanation} Pour atteindre ${distractors.join(" ou ")}, il faut traverser un autre département.`,
    sources: mergeSources(facts.neighbours),
  };
  return [listQuestion, choiceQuestion];
}
