import { TRACKS } from "@/domain/content";
import { estimateScore } from "@/domain/score-estimate";
import { bundledQuestionBank as questionBank } from "@/question-bank/bundled-question-bank";

import { DAY_MS } from "../factories";
import { StoreHarness } from "../store-harness";

describe.each(TRACKS)("after four weeks of %s daily reviews with an exam date", (track) => {
  let harness;

  /** The candidate knows 60 % of the unseen questions and 85 % of those already corrected. */
  function drawScore(questionId) {
    const isSeen = harness.stats.some((stat) => stat.questionId === questionId);
    return Number(harness.services.random() < (isSeen ? 0.85 : 0.6));
  }

  beforeAll(async () => {
    harness = await StoreHarness.launch({ questionBank }, { track, departmentCode: "976" });
    harness.actions.setExamDay("2027-02-20");
    for (let day = 0; day < 28; day += 1) {
      harness.answerQuestions(harness.actions.startDailyReview(), Infinity, drawScore);
      harness.services.clock.now += DAY_MS;
      await harness.saveAndRestart();
    }
  });

  test("every paper has an estimated mark", () => {
    const { profile, statsByTopic } = harness.state;

    const { papers } = estimateScore({
      blueprint: questionBank.getBlueprint(track),
      topics: questionBank.listTopics(profile),
      statsByTopic,
    });

    expect(papers.filter(({ score20 }) => score20 === null)).toEqual([]);
  });

  test("the candidate passes a mock exam", async () => {
    expect((await harness.completeExam(drawScore)).passed).toBe(true);
  });
});
