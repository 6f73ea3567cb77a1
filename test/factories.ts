import { getTopicId, TRACKS } from "@/domain/content";
import { createMockExam } from "@/domain/mock-exam";
import { createPracticeSession } from "@/domain/practice-session";

export const NOW = Date.parse("2027-01-09T12:00:00Z");
export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const VTC_SCOPE = { track: "VTC", departmentCode: null };
export const CORRECT_SELECTION = { selectedOptionIds: ["a", "b"] };
export const WRONG_SELECTION = { selectedOptionIds: ["c"] };

export function createQuestion({ id = "a-1", ...overrides } = {}) {
  return {
    id,
    topicId: getTopicId(id),
    subjectId: "A",
    tracks: [...TRACKS],
    departmentCode: null,
    type: "MCQ",
    passageId: null,
    imageId: null,
    stem: `Énoncé ${id}`,
    options: [
      { id: "a", text: "Vrai" },
      { id: "b", text: "Exact" },
      { id: "c", text: "Erroné" },
    ],
    correctOptionIds: ["a", "b"],
    modelAnswer: null,
    keyPoints: [],
    hint: "Texte de l’indice",
    explanationMd: "Texte de l’**explication**",
    points: 1,
    sources: [{ documentId: "code", locator: "R413-2" }],
    ...overrides,
  };
}

export const SHORT_ANSWER_FIELDS = {
  type: "SHORT",
  options: [],
  correctOptionIds: [],
  modelAnswer: "Réponse modèle",
  keyPoints: ["Premier point", "Second point"],
  points: 2,
};

export function createQuestions(idPrefix, count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    createQuestion({ id: `${idPrefix}${index + 1}`, ...overrides }),
  );
}

export function createTopic(overrides = {}) {
  return {
    id: "a",
    title: "Thème",
    subjectId: "A",
    tracks: [...TRACKS],
    departmentCode: null,
    questionCount: 200,
    shortQuestionCount: 0,
    ...overrides,
  };
}

export function createPaper({ subjectId = "A", ...overrides } = {}) {
  return {
    subjectId,
    name: `Épreuve ${subjectId}`,
    sourceSubjectIds: [subjectId],
    questionCount: 5,
    shortQuestionCount: 0,
    multipleChoicePoints: 1,
    shortAnswerPoints: 2,
    durationMin: 30,
    coefficient: 3,
    eliminatoryMark: 6,
    ...overrides,
  };
}

export function createAnswer(overrides = {}) {
  return {
    id: "answer",
    sessionId: "session",
    sessionKind: "PRACTICE",
    questionId: "a-1",
    ...CORRECT_SELECTION,
    text: null,
    score: 1,
    skipped: false,
    answeredAt: "2027-01-09T12:00:00.000Z",
    ...overrides,
  };
}

export function createStat(overrides = {}) {
  return {
    questionId: "a-1",
    type: "MCQ",
    seenCount: 1,
    correctCount: 1,
    firstScore: 1,
    firstSeenAt: "2027-01-01T12:00:00.000Z",
    lastScore: 1,
    lastSeenAt: "2027-01-01T12:00:00.000Z",
    stability: 8,
    difficulty: 2,
    dueDay: "2027-06-01",
    countedSessionIds: [],
    ...overrides,
  };
}

export function createStats(idPrefix, count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    createStat({ questionId: `${idPrefix}${index + 1}`, ...overrides }),
  );
}

export function createContext(questions, now = NOW) {
  return {
    now,
    contentRevision: "1",
    createId: () => "id",
    getQuestion: (questionId) => questions.find(({ id }) => id === questionId),
  };
}

export function listIds(items) {
  return items.map(({ id }) => id);
}

export function createSession(questions) {
  return createPracticeSession(
    VTC_SCOPE,
    { subjectId: "A", mode: "ALL", questionIds: listIds(questions) },
    createContext(questions),
  );
}

/** Creates one paper per subject of `questions`. */
export function createExam(questions) {
  const subjectIds = [...new Set(questions.map(({ subjectId }) => subjectId))];
  const papers = subjectIds.map((subjectId) => ({
    paper: createPaper({ subjectId }),
    questionIds: listIds(questions.filter((question) => question.subjectId === subjectId)),
  }));
  return createMockExam(
    VTC_SCOPE,
    { format: "FULL", passAverage: 10, papers },
    createContext(questions),
  );
}
