import { groupBy } from "@/domain/arrays";
import { TRACKS } from "@/domain/content";
import { hashString } from "@/domain/random";
import { QuestionBank } from "@/question-bank/question-bank";

import departments from "../content/departments.json";
import subjects from "../content/subjects.json";
import {
  createPaper,
  createQuestion,
  createQuestions,
  createTopic,
  listIds,
  SHORT_ANSWER_FIELDS,
} from "./factories";

/** Gestion has only short answers, Français has one passage, and the rest is multiple choice. */
export const FIXED_QUESTIONS = [
  ...createQuestions("a-", 40),
  ...createQuestions("b-", 2, { subjectId: "B", ...SHORT_ANSWER_FIELDS }),
  ...createQuestions("c-", 5, { subjectId: "C", imageId: "sign" }),
  createQuestion({ id: "d-1", subjectId: "D", passageId: "d-p1", points: 2 }),
  createQuestion({ id: "d-2", subjectId: "D", passageId: "d-p1", ...SHORT_ANSWER_FIELDS }),
  ...createQuestions("e-", 12, { subjectId: "E", stem: "Que signifie « Good morning » ?" }),
  ...createQuestions("f-", 5, { subjectId: "F" }),
  ...createQuestions("g-", 5, { subjectId: "G" }),
  ...createQuestions("dep-75-", 6, { subjectId: "DEP", tracks: ["TAXI"], departmentCode: "75" }),
  ...createQuestions("dep-974-", 5, { subjectId: "DEP", tracks: ["TAXI"], departmentCode: "974" }),
];

export const SHORT_ANSWER_PAPER = createPaper({
  subjectId: "B",
  questionCount: 2,
  shortQuestionCount: 2,
});
export const FRENCH_PAPER = createPaper({
  subjectId: "D",
  questionCount: 2,
  shortQuestionCount: 1,
});
export const ENGLISH_PAPER = createPaper({ subjectId: "E", coefficient: 1, eliminatoryMark: 4 });

export function createFixedBank({
  papers = [createPaper(), ENGLISH_PAPER],
  questions = FIXED_QUESTIONS,
  onLoad = () => {},
} = {}) {
  const groups = [...groupBy(questions, ({ topicId }) => topicId)];
  const createLoaders = (loadTopic) =>
    Object.fromEntries(groups.map(([id, group]) => [id, () => loadTopic(id, group)]));
  const topics = groups.map(([id, group]) => {
    const { subjectId, tracks, departmentCode } = group[0];
    const shortQuestionCount = group.filter(({ type }) => type === "SHORT").length;
    return createTopic({
      id,
      title: `Thème ${id}`,
      subjectId,
      tracks,
      departmentCode,
      questionCount: group.length,
      shortQuestionCount,
    });
  });
  return new QuestionBank({
    catalog: {
      contentVersion: "2027.1",
      lawDate: "2026-12-05",
      revision: String(hashString(listIds(questions).join())),
      subjects,
      departments,
      blueprints: TRACKS.map((track) => ({ track, passAverage: 10, subjects: papers })),
      sourceDocuments: [
        {
          id: "code",
          kind: "LAW",
          title: "Code de la route",
          date: "2026-06-10",
          licence: "Licence Ouverte",
        },
      ],
      topics,
    },
    loadQuestionIds: () => listIds(questions),
    loadImages: () => [
      {
        id: "sign",
        description: "Un disque rouge",
        svg: '<svg viewBox="0 0 2 2"><circle r="1"/></svg>',
      },
    ],
    loadEnglishTexts: () => ["Good morning"],
    questionLoaders: createLoaders((id, group) => {
      onLoad(id);
      return group;
    }),
    lessonLoaders: createLoaders((topicId) => ({
      topicId,
      bodyMd: `## À retenir\n\nLeçon ${topicId}`,
      sources: [],
    })),
    passageLoaders: createLoaders(() => [
      { id: "d-p1", title: "Titre du texte", text: "Corps du texte" },
    ]),
  });
}
