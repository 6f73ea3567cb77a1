import { groupBy, sortBy } from "./arrays";
import { FRENCH_SUBJECT_ID, type ExamPaper, type Question, type QuestionType } from "./content";
import { shuffleItems, type RandomSource } from "./random";
import type { QuestionDraw, QuestionStat } from "./records";

/** Latest time, in epoch milliseconds, at which each question was answered or drawn. */
export type ExposureTimes = ReadonlyMap<string, number>;

export function buildExposureTimes(stats: QuestionStat[], draws: QuestionDraw[]): ExposureTimes {
  const times = new Map(stats.map((stat) => [stat.questionId, Date.parse(stat.lastSeenAt)]));
  for (const { questionId, drawnAt } of draws) {
    times.set(questionId, Math.max(times.get(questionId) ?? 0, Date.parse(drawnAt)));
  }
  return times;
}

/** Orders questions so that every prefix holds each topic in proportion to its size. */
function spreadAcrossTopics(questions: Question[], random: RandomSource): Question[] {
  const topicGroups = groupBy(shuffleItems(questions, random), ({ topicId }) => topicId);
  const rankedQuestions = [...topicGroups.values()].flatMap((group) => {
    const offset = random();
    return group.map((question, index) => ({ question, rank: (index + offset) / group.length }));
  });
  return sortBy(rankedQuestions, ({ rank }) => rank).map(({ question }) => question);
}

function selectPassage(
  questions: Question[],
  exposureTimes: ExposureTimes,
  random: RandomSource,
): Question[] {
  const passageQuestions = questions.filter(({ passageId }) => passageId !== null);
  const passages = [...groupBy(passageQuestions, ({ passageId }) => passageId).values()];
  const [leastRecentPassage = []] = sortBy(shuffleItems(passages, random), (passage) =>
    Math.max(...passage.map(({ id }) => exposureTimes.get(id) ?? 0)),
  );
  return leastRecentPassage;
}

/** Draws unseen questions first, then the least recent. Multiple choice precedes short answers. */
export function drawPaper(
  paper: ExamPaper,
  questions: Question[],
  exposureTimes: ExposureTimes,
  random: RandomSource,
): Question[] {
  function drawQuestions(pool: Question[], type: QuestionType, count: number): Question[] {
    const candidates = pool.filter((question) => question.type === type);
    if (candidates.length < count) {
      throw new Error(
        `Paper "${paper.name}" needs ${count} ${type} questions, found ${candidates.length}`,
      );
    }
    return candidates.slice(0, count);
  }

  const getExposureTime = ({ id }: Question): number => exposureTimes.get(id) ?? 0;
  const tiers = groupBy(
    sortBy(questions, getExposureTime),
    (question) => `${getExposureTime(question)}:${question.type}`,
  );
  const pool =
    paper.subjectId === FRENCH_SUBJECT_ID
      ? selectPassage(questions, exposureTimes, random)
      : [...tiers.values()].flatMap((tier) => spreadAcrossTopics(tier, random));
  return [
    ...drawQuestions(pool, "MCQ", paper.questionCount - paper.shortQuestionCount),
    ...drawQuestions(pool, "SHORT", paper.shortQuestionCount),
  ];
}
