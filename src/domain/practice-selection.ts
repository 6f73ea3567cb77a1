import { groupBy, sortBy, sumBy } from "./arrays";
import type { Question, Topic } from "./content";
import { shuffleItems, type RandomSource } from "./random";
import type { PracticeMode, QuestionStat } from "./records";

export interface PracticeFilter {
  mode: Exclude<PracticeMode, "DAILY">;
  isShortOnly: boolean;
  /** Maximum number of questions; Infinity for all. */
  size: number;
}

function isError(stat: QuestionStat | undefined): boolean {
  return stat !== undefined && stat.lastScore < 1;
}

function groupByPassage(questions: Question[]): Question[][] {
  return [...groupBy(questions, ({ passageId, id }) => passageId ?? id).values()];
}

/** Moves the questions of each passage next to the first of them. */
export function keepPassagesTogether(questions: Question[]): Question[] {
  return groupByPassage(questions).flat();
}

/** Ascending order: score 0, score 0.5, unseen, then correct answers from the oldest. */
function getWeaknessRank(stat: QuestionStat | undefined): number {
  if (!stat) return 1;
  return isError(stat) ? stat.lastScore : Date.parse(stat.lastSeenAt);
}

export function selectPracticeQuestions(
  questions: Question[],
  stats: QuestionStat[],
  { mode, isShortOnly, size }: PracticeFilter,
  random: RandomSource,
): Question[] {
  const statsById = new Map(stats.map((stat) => [stat.questionId, stat]));
  const candidates = questions
    .filter(({ type }) => !isShortOnly || type === "SHORT")
    .filter(({ id }) => mode !== "UNSEEN" || !statsById.has(id))
    .filter(({ id }) => mode !== "ERRORS" || isError(statsById.get(id)));
  const shuffled = shuffleItems(groupByPassage(candidates), random).flat();
  const ordered =
    mode === "WEAK" ? sortBy(shuffled, ({ id }) => getWeaknessRank(statsById.get(id))) : shuffled;
  return keepPassagesTogether(ordered.slice(0, size));
}

/** Returns the length of `selectPracticeQuestions` without loading any question file. */
export function countPracticeQuestions(
  topics: Topic[],
  stats: QuestionStat[],
  { mode, isShortOnly, size }: PracticeFilter,
): number {
  const totalCount = sumBy(topics, (topic) =>
    isShortOnly ? topic.shortQuestionCount : topic.questionCount,
  );
  const matchingStats = stats.filter(({ type }) => !isShortOnly || type === "SHORT");
  const countsByMode = {
    ALL: totalCount,
    WEAK: totalCount,
    UNSEEN: totalCount - matchingStats.length,
    ERRORS: matchingStats.filter(isError).length,
  };
  return Math.min(size, countsByMode[mode]);
}
