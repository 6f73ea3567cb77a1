import { sumBy } from "@/domain/arrays";
import type { ExamBlueprint, ExamPaper, QuestionType, SubjectId, Topic } from "@/domain/content";
import { createSeededRandom, type RandomSource } from "@/domain/random";
import type { QuestionStat } from "@/domain/records";
import { estimateScore, getRequiredAnswerCount } from "@/domain/score-estimate";

const CANDIDATE_COUNT = 2000;
const SEEN_AT = "2027-01-01T00:00:00.000Z";

/** Uses the smallest department, for which the estimate requires the fewest answers. */
function getPoolSize(subjectId: SubjectId): number {
  return subjectId === "DEP" ? 34 : 300;
}

function createFirstAttempt(type: QuestionType, score: number): QuestionStat {
  return {
    questionId: "",
    type,
    seenCount: 1,
    correctCount: Math.floor(score),
    firstScore: score,
    firstSeenAt: SEEN_AT,
    lastScore: score,
    lastSeenAt: SEEN_AT,
    stability: 1,
    difficulty: 1,
    dueDay: "2027-01-02",
    countedSessionIds: [],
  };
}

/** A paper's ability is within 0.15 of the candidate's, and up to 0.15 lower on short answers. */
function simulatePaper(
  paper: ExamPaper,
  ability: number,
  answerCount: number,
  random: RandomSource,
) {
  const choiceAbility = ability + (random() - 0.5) * 0.3;
  const shortAbility = choiceAbility - random() * 0.15;
  const shortCount = Math.round((answerCount * paper.shortQuestionCount) / paper.questionCount);
  // A short answer has two key points, each worth half of its score.
  const stats = Array.from({ length: answerCount }, (_, index) =>
    index < shortCount
      ? createFirstAttempt(
          "SHORT",
          (Number(random() < shortAbility) + Number(random() < shortAbility)) / 2,
        )
      : createFirstAttempt("MCQ", Number(random() < choiceAbility)),
  );
  const expectedMark =
    choiceAbility * (paper.questionCount - paper.shortQuestionCount) * paper.multipleChoicePoints +
    shortAbility * paper.shortQuestionCount * paper.shortAnswerPoints;
  return { paper, stats, expectedMark };
}

/**
 * Returns the share of candidates whose estimate is within 1 point of their expected average.
 * An `answerMultiplier` of 1 gives each paper the fewest answers that produce an estimate.
 */
export function measureEstimateAccuracy(
  blueprint: ExamBlueprint,
  answerMultiplier: number,
): number {
  const random = createSeededRandom(blueprint.track);
  const topics = blueprint.subjects.map(({ subjectId, name }): Topic => ({
    id: subjectId,
    title: name,
    subjectId,
    tracks: [blueprint.track],
    departmentCode: null,
    questionCount: getPoolSize(subjectId),
    shortQuestionCount: 0,
  }));
  const errors = Array.from({ length: CANDIDATE_COUNT }, () => {
    const ability = 0.35 + random() * 0.5;
    const results = blueprint.subjects.map((paper) =>
      simulatePaper(
        paper,
        ability,
        getRequiredAnswerCount(paper, getPoolSize(paper.subjectId)) * answerMultiplier,
        random,
      ),
    );
    const statsByTopic = Object.fromEntries(
      results.map(({ paper, stats }) => [paper.subjectId, stats]),
    );
    const expectedAverage =
      sumBy(results, ({ paper, expectedMark }) => paper.coefficient * expectedMark) /
      sumBy(results, ({ paper }) => paper.coefficient);
    return Math.abs(
      (estimateScore({ blueprint, topics, statsByTopic }).average ?? Infinity) - expectedAverage,
    );
  });
  return errors.filter((error) => error <= 1).length / CANDIDATE_COUNT;
}
