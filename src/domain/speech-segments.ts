import { splitAtQuotations, stripMarkdown } from "./text";

export type SpeechLanguage = "fr" | "en";

export interface SpeechSegment {
  text: string;
  language: SpeechLanguage;
}

/** Splits a text only where it quotes English, so that French sentences keep their intonation. */
export function buildSpeechSegments(
  texts: string[],
  isEnglish: (text: string) => boolean,
): SpeechSegment[] {
  return texts
    .map(stripMarkdown)
    .flatMap((text) => {
      const parts = splitAtQuotations(text);
      return parts.some(isEnglish) ? parts : [text];
    })
    .filter((text) => /[a-zà-ÿ0-9]/i.test(text))
    .map((text) => ({ text: text.replace(/_+/g, "…"), language: isEnglish(text) ? "en" : "fr" }));
}
