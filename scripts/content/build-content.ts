import { writeGeneratedFile } from "./content-files";
import { generateDepartmentFiles, listDepartmentCodes } from "./departments/department-files";
import { loadDictionaries } from "./dictionaries";
import { generateManifestFiles } from "./manifest-files";
import { readContent } from "./read-content";

async function buildContent(): Promise<void> {
  listDepartmentCodes().flatMap(generateDepartmentFiles).forEach(writeGeneratedFile);
  const content = readContent();
  generateManifestFiles(content, await loadDictionaries()).forEach(writeGeneratedFile);
  console.log(`Built ${content.questions.length} questions in ${content.topics.length} topics`);
}

void buildContent();
