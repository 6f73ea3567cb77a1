import { ENGLISH_SUBJECT_ID, type Question } from "@/domain/content";
import { splitAtQuotations, stripMarkdown } from "@/domain/text";

import type { Dictionaries } from "./dictionaries";
import { extractWords } from "./words";

function isEnglish(text: string, { english, french }: Dictionaries): boolean {
  const words = extractWords(text);
  const englishWordCount = words.filter((word) => english.has(word)).length;
  const frenchWordCount = words.filter((word) => french.has(word)).length;
  if (englishWordCount !== frenchWordCount) return englishWordCount > frenchWordCount;
  // Words of both languages ("car", "on") are quoted as English, unless something marks them as French.
  return !/[àâçéèêëîïôùûœ\u00a0]|\b(le|la|les|de|du|un|une)\b/i.test(text);
}

function listQuotations(text: string): string[] {
  return splitAtQuotations(text).filter((_, index) => index % 2 === 1);
}

/** Lists the quotations and options of the English subject that need an English voice. */
export function listEnglishTexts(questions: Question[], dictionaries: Dictionaries): string[] {
  const texts = questions
    .filter(({ subjectId }) => subjectId === ENGLISH_SUBJECT_ID)
    .flatMap(({ stem, options, explanationMd }) => {
      const quotations = listQuotations(`${stem} ${stripMarkdown(explanationMd)}`);
      // The options of one question share a language.
      const optionTexts = options.map(({ text }) => text);
      return [
        ...quotations.filter((quotation) => isEnglish(quotation, dictionaries)),
        ...(isEnglish(optionTexts.join(" "), dictionaries) ? optionTexts : []),
      ];
    });
  return [...new Set(texts)].sort();
}
