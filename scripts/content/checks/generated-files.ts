import { readTextFile } from "../content-files";
import { generateDepartmentFiles, listDepartmentCodes } from "../departments/department-files";
import type { Dictionaries } from "../dictionaries";
import { generateManifestFiles } from "../manifest-files";
import type { Content } from "../read-content";
import type { Violation } from "./violation";

export function checkGeneratedFiles(content: Content, dictionaries: Dictionaries): Violation[] {
  return [...listDepartmentCodes().flatMap(generateDepartmentFiles), ...generateManifestFiles(content, dictionaries)]
    .filter(({ file, text }) => readTextFile(file) !== text)
    .map(({ file }) => ({ id: file, message: "is out of date: run npm run build:content" }));
}
