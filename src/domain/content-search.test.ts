import { createSearchEntry, searchEntries } from "./content-search";

const ENTRIES = [
  createSearchEntry("fine", "Quelle amende ?", "Une règle de sécurité."),
  createSearchEntry("safety", "Sécurité d’une manœuvre", ""),
];

test.each([
  ["ignores case and accents, and ranks titles first", "SECURITE", ["safety", "fine"]],
  ["requires every word", "sécurité amende", ["fine"]],
  ["matches a plural with its singular", "amendes", ["fine"]],
  ["matches oe with the ligature", "manoeuvre", ["safety"]],
  ["does not match inside a word", "mende", []],
  ["treats pattern characters as text", ".*", []],
])("search %s", (_, query, expected) => {
  expect(searchEntries(ENTRIES, query)).toEqual(expected);
});
