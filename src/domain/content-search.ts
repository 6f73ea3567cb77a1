import { sortBy } from "./arrays";
import { normalizeText } from "./text";

export const MIN_QUERY_LENGTH = 2;

export interface SearchEntry<Item> {
  item: Item;
  title: string;
  fullText: string;
}

/** The leading space lets `includes(" term")` match the start of any word. */
export function createSearchEntry<Item>(
  item: Item,
  title: string,
  body: string,
): SearchEntry<Item> {
  const normalizedTitle = ` ${normalizeText(title)}`;
  return { item, title: normalizedTitle, fullText: `${normalizedTitle} ${normalizeText(body)}` };
}

/** Returns the items that contain every term, those with more terms in the title first. */
export function searchEntries<Item>(entries: SearchEntry<Item>[], query: string): Item[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery.length < MIN_QUERY_LENGTH) return [];
  // Dropping the plural mark makes « amendes » match « amende ».
  const terms = normalizedQuery.split(" ").map((word) => ` ${word.replace(/(.{4})[sx]$/, "$1")}`);
  const matches = entries.filter(({ fullText }) => terms.every((term) => fullText.includes(term)));
  return sortBy(matches, ({ title }) => -terms.filter((term) => title.includes(term)).length).map(
    ({ item }) => item,
  );
}
