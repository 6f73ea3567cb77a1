/** Removes case, accents and punctuation, and separates words with one space. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/œ/g, "oe")
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}

/** Joins items as a French enumeration: "A, B et C". */
export function joinList(items: readonly string[]): string {
  if (items.length < 2) return items.join("");
  return `${items.slice(0, -1).join(", ")} et ${items.at(-1)}`;
}

/** Splits at French quotation marks. Odd indexes hold the quotations. */
export function splitAtQuotations(text: string): string[] {
  return text.split(/«([^«»]*)»/).map((part) => part.trim());
}

export function stripMarkdown(markdown: string): string {
  return markdown.replace(/^(#+|-) /gm, "").replace(/\*/g, "");
}
