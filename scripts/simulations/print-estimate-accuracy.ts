import { bundledQuestionBank } from "@/question-bank/bundled-question-bank";

import { measureEstimateAccuracy } from "./estimate-accuracy";

console.table(
  bundledQuestionBank.catalog.blueprints.map((blueprint) => ({
    track: blueprint.track,
    "fewest answers": measureEstimateAccuracy(blueprint, 1),
    "twice as many": measureEstimateAccuracy(blueprint, 2),
  })),
);
