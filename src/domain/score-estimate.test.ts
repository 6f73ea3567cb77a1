import blueprints from "../../content/exam-blueprints.json";
import { measureEstimateAccuracy } from "../../scripts/simulations/estimate-accuracy";
import { createPaper, createStats, createTopic } from "../../test/factories";
import { estimateScore, getRequiredAnswerCount } from "./score-estimate";

function estimateFromStats(stats, paperFields = {}) {
  const blueprint = { subjects: [createPaper(paperFields)] };
  return estimateScore({ blueprint, topics: [createTopic()], statsByTopic: { a: stats } });
}

test("counts the answers that are missing", () => {
  expect(estimateFromStats(createStats("a-", 30))).toMatchObject({
    average: null,
    missingAnswerCount: 6,
  });
});

test("requires short answers when the paper has some", () => {
  const { papers } = estimateFromStats(createStats("a-", 100), {
    questionCount: 15,
    shortQuestionCount: 5,
  });

  expect(papers[0]).toMatchObject({ score20: null, missingShortAnswerCount: 5 });
});

test("ignores repeated attempts", () => {
  expect(estimateFromStats(createStats("a-", 40, { firstScore: 0, lastScore: 1 })).average).toBe(0);
});

test("ignores old first attempts", () => {
  const oldStats = createStats("a-old", 100, {
    firstScore: 0,
    firstSeenAt: "2026-10-01T00:00:00.000Z",
  });

  expect(estimateFromStats([...createStats("a-", 60), ...oldStats]).average).toBe(20);
});

test("weights each question type by its official points", () => {
  const stats = [
    ...createStats("a-", 50),
    ...createStats("a-s", 5, { type: "SHORT", firstScore: 0 }),
  ];

  expect(estimateFromStats(stats, { questionCount: 15, shortQuestionCount: 5 }).average).toBe(10);
});

test.each([
  [14, true],
  [16, false],
])("%d correct answers of 40 put the paper at risk: %s", (correctCount, expected) => {
  const stats = [
    ...createStats("a-", correctCount),
    ...createStats("a-w", 40 - correctCount, { firstScore: 0 }),
  ];

  expect(estimateFromStats(stats).papers[0].isAtRisk).toBe(expected);
});

test.each(blueprints)(
  "the first $track estimate is within 1 point for 80 percent of simulated candidates",
  (blueprint) => {
    expect(measureEstimateAccuracy(blueprint, 1)).toBeGreaterThanOrEqual(0.8);
  },
);

test("a mark is rounded as it is displayed, so that it agrees with its warning", () => {
  const stats = [...createStats("a-", 14), ...createStats("a-w", 33, { firstScore: 0 })];

  expect(estimateFromStats(stats).papers[0].score20).toBe(6);
});

test("a paper whose questions are all seen and now mastered is no longer at risk", () => {
  const { papers } = estimateFromStats(createStats("a-", 200, { firstScore: 0, lastScore: 1 }));

  expect(papers[0]).toMatchObject({ isExhausted: true, isAtRisk: false });
});

test("a small pool requires only half of its questions", () => {
  expect(getRequiredAnswerCount(createPaper(), 34)).toBe(17);
});
