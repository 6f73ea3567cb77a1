import { groupBy } from "./arrays";
import { getTopicId, type ExamBlueprint, type Topic } from "./content";
import type { Answer, QuestionStat } from "./records";
import { scheduleReview } from "./review-schedule";

export type StatsByTopic = Readonly<Record<string, QuestionStat[]>>;

/** The exam, the topics and the statistics of one track and department. */
export interface StudyProgress {
  blueprint: ExamBlueprint;
  topics: Topic[];
  statsByTopic: StatsByTopic;
}

export function listStats(statsByTopic: StatsByTopic, topics: Topic[]): QuestionStat[] {
  return topics.flatMap(({ id }) => statsByTopic[id] ?? []);
}

export function groupByTopic<Item extends { questionId: string }>(
  items: Item[],
): Map<string, Item[]> {
  return groupBy(items, ({ questionId }) => getTopicId(questionId));
}

function applyAnswer(
  stats: QuestionStat[],
  answer: Answer,
  activeSessionIds: string[],
): QuestionStat[] {
  const previous = stats.find(({ questionId }) => questionId === answer.questionId);
  const countedSessionIds = previous?.countedSessionIds ?? [];
  if (answer.skipped || countedSessionIds.includes(answer.sessionId)) return stats;
  const stat: QuestionStat = {
    questionId: answer.questionId,
    type: answer.text === null ? "MCQ" : "SHORT",
    seenCount: (previous?.seenCount ?? 0) + 1,
    correctCount: (previous?.correctCount ?? 0) + (answer.score === 1 ? 1 : 0),
    firstScore: previous?.firstScore ?? answer.score,
    firstSeenAt: previous?.firstSeenAt ?? answer.answeredAt,
    lastScore: answer.score,
    lastSeenAt: answer.answeredAt,
    ...scheduleReview(previous, answer),
    countedSessionIds: [
      ...countedSessionIds.filter((id) => activeSessionIds.includes(id)),
      answer.sessionId,
    ],
  };
  return [...stats.filter((other) => other !== previous), stat];
}

/**
 * Idempotent for the sessions in `activeSessionIds`, because a session answers a question at most
 * once. Returns the same array when every answer is blank or already counted.
 */
export function applyAnswers(
  stats: QuestionStat[],
  answers: Answer[],
  activeSessionIds: string[],
): QuestionStat[] {
  return answers.reduce((result, answer) => applyAnswer(result, answer, activeSessionIds), stats);
}

export function applyAnswersByTopic(
  statsByTopic: StatsByTopic,
  answers: Answer[],
  activeSessionIds: string[],
): StatsByTopic {
  let result = statsByTopic;
  for (const [topicId, topicAnswers] of groupByTopic(answers)) {
    const previousStats = result[topicId] ?? [];
    const stats = applyAnswers(previousStats, topicAnswers, activeSessionIds);
    if (stats !== previousStats) result = { ...result, [topicId]: stats };
  }
  return result;
}
