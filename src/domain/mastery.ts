import { sortBy, sumBy } from "./arrays";
import { countQuestions, getSubjectTopics, type Subject } from "./content";
import { listStats, type StudyProgress } from "./question-stats";
import type { QuestionStat } from "./records";

export const MIN_SEEN_COUNT = 5;
const WEAK_SUBJECT_COUNT = 3;

export interface SubjectProgress {
  subject: Subject;
  questionCount: number;
  seenCount: number;
  mastery: number | null;
}

/** Mean of the latest scores, from 0 to 1. Null until `MIN_SEEN_COUNT` questions are seen. */
export function computeMastery(stats: QuestionStat[]): number | null {
  if (stats.length < MIN_SEEN_COUNT) return null;
  return sumBy(stats, ({ lastScore }) => lastScore) / stats.length;
}

export function computeSubjectProgress(subject: Subject, progress: StudyProgress): SubjectProgress {
  const topics = getSubjectTopics(subject.id, progress.topics);
  const stats = listStats(progress.statsByTopic, topics);
  return {
    subject,
    questionCount: countQuestions(topics),
    seenCount: stats.length,
    mastery: computeMastery(stats),
  };
}

export function selectWeakSubjects(progress: SubjectProgress[]): SubjectProgress[] {
  const measuredSubjects = progress.filter(({ mastery }) => mastery !== null);
  return sortBy(measuredSubjects, ({ mastery }) => mastery ?? 0).slice(0, WEAK_SUBJECT_COUNT);
}
