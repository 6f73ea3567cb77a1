import * as fc from "fast-check";

import { groupBy } from "@/domain/arrays";

import { StoreHarness } from "../store-harness";
import { createBankWithout, SequenceModel } from "./sequence-model";

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 200);

const scoreArbitrary = fc.constantFrom(0, 1);
const keyPartArbitrary = fc.constantFrom(
  ":stats:",
  ":session:",
  ":active-sessions",
  ":history:",
  ":bookmarks:",
  ":draws:",
  ":content-revision",
);

function defineStep(weight, name, argumentArbitrary = fc.constant(null)) {
  return { weight, arbitrary: fc.tuple(fc.constant(name), argumentArbitrary) };
}

const stepArbitrary = fc.oneof(
  defineStep(
    12,
    "answerQuestion",
    fc.record({
      subjectId: fc.constantFrom("A", "B", "C"),
      skippedCount: fc.constantFrom(0, 0, 1),
      score: scoreArbitrary,
    }),
  ),
  defineStep(6, "advanceExam", scoreArbitrary),
  defineStep(1, "saveBookmark", fc.string({ unit: "grapheme" })),
  defineStep(1, "switchTrack", fc.constantFrom("VTC", "TAXI", "VMDTR")),
  defineStep(3, "changeClock", fc.constantFrom(-2000, -60, -1, 1, 10, 45, 2000)),
  defineStep(
    4,
    "injectFault",
    fc.record({
      kind: fc.constantFrom("NONE", "READ", "WRITE", "FULL_DISK", "DEATH"),
      keyPart: fc.oneof(keyPartArbitrary, fc.constantFrom(":profile", ":pointer")),
      writeCount: fc.nat(12),
    }),
  ),
  defineStep(3, "restartApp", fc.option(keyPartArbitrary, { freq: 2 })),
  defineStep(1, "upgradeContent"),
  defineStep(1, "exportBackup"),
  defineStep(1, "restoreBackup"),
  defineStep(1, "resetProgress"),
);

function expectStatsToMatchAnswers(stats, answers) {
  const expectedCounts = [...groupBy(answers, ({ questionId }) => questionId)].map(
    ([questionId, group]) => [
      questionId,
      { seenCount: group.length, correctCount: group.filter(({ score }) => score === 1).length },
    ],
  );
  const counts = stats.map(({ questionId, seenCount, correctCount }) => [
    questionId,
    { seenCount, correctCount },
  ]);
  expect(Object.fromEntries(counts)).toEqual(Object.fromEntries(expectedCounts));
}

async function checkSequence(steps) {
  const harness = await StoreHarness.launch({ questionBank: createBankWithout(0) });
  const model = new SequenceModel(harness);
  for (const step of steps) await model.runStep(step);
  await model.restartApp(null);

  const { data } = await harness.readBackup();
  const isInBank = ({ questionId }) => harness.services.questionBank.hasQuestion(questionId);
  const storedAnswers = data.sessions.flatMap(({ answers }) => answers).filter(isInBank);
  const storedIds = new Set(storedAnswers.map(({ id }) => id));
  const countedAnswers = storedAnswers.filter(({ skipped }) => !skipped);
  expect(
    [...model.savedAnswers.values()].filter(isInBank).filter(({ id }) => !storedIds.has(id)),
  ).toEqual([]);
  expectStatsToMatchAnswers(data.stats, countedAnswers);
  expectStatsToMatchAnswers(harness.stats, countedAnswers);
}

test(
  "saved answers, statistics, deadlines and launch hold under random actions and faults",
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: "max" }), checkSequence),
      { seed: 2027, numRuns: SEQUENCE_COUNT },
    ),
  SEQUENCE_COUNT * 1000,
);
