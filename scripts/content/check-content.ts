// Usage: npm run check:content [-- <id prefix> ...]
import { checkDuplicates } from "./checks/duplicates";
import { checkGeneratedFiles } from "./checks/generated-files";
import { checkPapers } from "./checks/papers";
import { checkQuestionStructure } from "./checks/question-structure";
import { checkReferences } from "./checks/references";
import { checkSpelling } from "./checks/spelling";
import { reportViolations, type Violation } from "./checks/violation";
import { checkWritingStandard } from "./checks/writing-standard";
import { loadDictionaries } from "./dictionaries";
import { readContent } from "./read-content";

async function checkContent(idPrefixes: string[]): Promise<void> {
  const content = readContent();
  const dictionaries = await loadDictionaries();
  const violations = [
    ...checkQuestionStructure(content.questions),
    ...checkReferences(content),
    ...checkDuplicates(content.questions),
    ...checkWritingStandard(content.questions),
    ...checkSpelling(content, dictionaries),
    ...checkPapers(content),
    ...checkGeneratedFiles(content, dictionaries),
  ];
  const isRequested = ({ id }: Violation): boolean =>
    idPrefixes.length === 0 || idPrefixes.some((prefix) => id.startsWith(prefix));
  reportViolations(violations.filter(isRequested), `${content.questions.length} questions checked`);
}

void checkContent(process.argv.slice(2));
