import { addPreposition } from "./french-grammar";
import { computeDisplacement, formatDirection } from "./geometry";
import { buildQuestion } from "./question-builders";

const DEFINITION = { type: "MCQ", key: "site:musée", stem: "Où ?", answers: ["Lens"], distractors: ["Arras", "Douai"] };

test.each([["Lyon", "à Lyon"], ["Le Mans", "au Mans"], ["Les Sables-d’Olonne", "aux Sables-d’Olonne"], ["La Rochelle", "à La Rochelle"], ["Lens", "à Lens"]])("%s takes the preposition as %s", (name, expected) => {
  expect(addPreposition(name)).toBe(expected);
});

test("Lyon is south-east of Paris", () => {
  const { bearing } = computeDisplacement({ latitude: 48.86, longitude: 2.35 }, { latitude: 45.76, longitude: 4.84 });

  expect(formatDirection(bearing)).toBe("au sud-est");
});

test("a generated id survives a rewording", () => {
  expect(buildQuestion("62", { ...DEFINITION, stem: "Dans quelle ville ?" }).id).toBe(buildQuestion("62", DEFINITION).id);
});

test("a generated id changes with the correct answer", () => {
  expect(buildQuestion("62", { ...DEFINITION, answers: ["Liévin"] }).id).not.toBe(buildQuestion("62", DEFINITION).id);
});
