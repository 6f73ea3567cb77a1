import { QuestionBank } from "@/question-bank/question-bank";

import { manifest } from "../../content/generated/manifest";
import { StoreHarness } from "../store-harness";

test.each(manifest.catalog.departments)(
  "a taxi exam in $code finishes with that department's file only",
  async ({ code }) => {
    const questionLoaders = Object.fromEntries(
      Object.entries(manifest.questionLoaders).map(([topicId, loadQuestions]) => [
        topicId,
        jest.fn(loadQuestions),
      ]),
    );
    const questionBank = new QuestionBank({ ...manifest, questionLoaders });
    const harness = await StoreHarness.launch(
      { questionBank },
      { track: "TAXI", departmentCode: code },
    );

    const exam = await harness.completeExam();

    const loadedTopicIds = Object.keys(questionLoaders).filter(
      (topicId) => questionLoaders[topicId].mock.calls.length > 0,
    );
    expect(exam.answers).toHaveLength(107);
    expect(loadedTopicIds.filter((topicId) => topicId.startsWith("dep-"))).toEqual([`dep-${code}`]);
  },
);
