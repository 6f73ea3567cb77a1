/** Returns the words to look up: elided articles, numbers and single letters are left out. */
export function extractWords(text: string): string[] {
  return (text.match(/[\p{L}\d]+(’\p{L}+)*/gu) ?? [])
    .map((word) => word.replace(/^([cdjlmnst]|(jus|lors|puis|quoi)?qu)’/i, "").replaceAll("’", "'"))
    .filter((word) => word.length > 1 && !/\d/.test(word));
}
