import { buildSpeechSegments } from "./speech-segments";

const isEnglish = (text) => text === "Good morning";

test("an English quotation gets its own segment", () => {
  expect(buildSpeechSegments(["Que signifie « Good morning » ?"], isEnglish)).toEqual([
    { text: "Que signifie", language: "fr" },
    { text: "Good morning", language: "en" },
  ]);
});

test("a French quotation stays in its sentence", () => {
  expect(buildSpeechSegments(["Le mot « maraude » est précis."], isEnglish)).toHaveLength(1);
});

test("markdown marks are not spoken", () => {
  expect(buildSpeechSegments(["On **divise**."], isEnglish)[0].text).toBe("On divise.");
});
