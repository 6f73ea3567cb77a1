import departments from "../../content/departments.json";
import { searchDepartments } from "./department-search";

function searchCodes(query) {
  return searchDepartments(departments, query).map(({ code }) => code);
}

test.each([
  ["1", "01"],
  ["01", "01"],
  ["2a", "2A"],
  ["reunion", "974"],
  ["cote d or", "21"],
  ["Val d’Oise", "95"],
  ["val-d'oise", "95"],
  ["  PARIS ", "75"],
  ["seine st denis", "93"],
  ["974 La Réunion", "974"],
])("%j finds department %s first", (query, expected) => {
  expect(searchCodes(query)[0]).toBe(expected);
});

test("20 finds both Corsican departments", () => {
  expect(searchCodes("20")).toEqual(["2A", "2B"]);
});

test("an empty query lists all 101 departments", () => {
  expect(searchCodes("")).toHaveLength(101);
});
