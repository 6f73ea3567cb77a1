import type { Department } from "./content";
import { normalizeText } from "./text";

const FORMER_CORSICA_CODE = "20";

function compactText(text: string): string {
  return normalizeText(text)
    .replace(/\bst\b/, "saint")
    .replace(/ /g, "");
}

function listSearchCodes({ code }: Department): string[] {
  const codes = [code.toLowerCase(), code.replace(/^0/, "")];
  return code === "2A" || code === "2B" ? [...codes, FORMER_CORSICA_CODE] : codes;
}

/** Matches the start of the code, a part of the name, or the code followed by the name. */
export function searchDepartments(departments: Department[], query: string): Department[] {
  const term = compactText(query);
  return departments.filter((department) => {
    const name = compactText(department.name);
    return (
      name.includes(term) ||
      compactText(department.code + name).startsWith(term) ||
      listSearchCodes(department).some((code) => code.startsWith(term))
    );
  });
}
