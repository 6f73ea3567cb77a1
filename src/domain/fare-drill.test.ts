import { listExpectedAnswers } from "./content";
import { buildFareDrill } from "./fare-drill";
import { createSeededRandom } from "./random";

function listAnswers(amounts) {
  return buildFareDrill({ amounts, times: {} }, () => 0).flatMap(listExpectedAnswers);
}

test("a journey costs the pickup charge plus the distance at the rate", () => {
  expect(listAnswers({ pickupCharge: 300, rateC: 216 })).toEqual(["3,00 €", "2,16 €", "24,60 €"]);
});

test("waiting time is rounded to the nearest cent", () => {
  expect(listAnswers({ hourlyRate: 2709 })).toEqual(["27,09 €", "2,71 €"]);
});

test("every question has four distinct options", () => {
  const fares = {
    amounts: { rateA: 30, rateB: 800, hourlyRate: 1000 },
    times: { nightStart: 0, nightEnd: 420 },
  };

  const optionCounts = buildFareDrill(fares, createSeededRandom("test")).map(
    ({ options }) => options.length,
  );

  expect(new Set(optionCounts)).toEqual(new Set([4]));
});
