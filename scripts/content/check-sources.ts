// Usage: npm run check:sources -- <reference directory>
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { SourceDocument, SourceReference } from "@/domain/content";

import { reportViolations } from "./checks/violation";
import { readContent } from "./read-content";

const referenceDirectory = process.argv[2];
if (!referenceDirectory) throw new Error("Missing argument: <reference directory>");

const referenceFiles = readdirSync(referenceDirectory, { recursive: true, encoding: "utf8" }).map(
  (file) => path.join(referenceDirectory, file),
);
const filesByName = new Map(referenceFiles.map((file) => [path.parse(file).name, file]));
const sheetNumbers = new Set([...filesByName.keys()].map((name) => name.split("-")[0]));
const sectionsByFile = new Map<string, string[]>();

function findArticleError(file: string, locator: string): string | null {
  const sections = sectionsByFile.get(file) ?? readFileSync(file, "utf8").split(/^## (?:Article )?/m);
  sectionsByFile.set(file, sections);
  const article = sections.find((section) => section.split(/\n| \(/, 1)[0] === locator);
  if (!article) return "article does not exist";
  return article.includes("> OUTDATED") ? "article is flagged OUTDATED" : null;
}

function findSourceError(source: SourceReference, documents: SourceDocument[]): string | null {
  const { documentId, locator } = source;
  const kind = documents.find(({ id }) => id === documentId)?.kind;
  if (documentId === "model-labelled") return null;
  if (kind === "FACT_SHEET") return sheetNumbers.has(locator ?? "") ? null : "sheet does not exist";
  const file = filesByName.get(documentId);
  if (!file) return "reference file does not exist";
  return kind === "LAW" && locator !== null ? findArticleError(file, locator) : null;
}

const { questions, lessons, sourceDocuments } = readContent();
const citations = [...questions, ...lessons.map((lesson) => ({ ...lesson, id: lesson.topicId }))].flatMap(
  ({ id, sources }) => sources.map((source) => ({ id, source })),
);
const violations = citations.flatMap(({ id, source }) => {
  const error = findSourceError(source, sourceDocuments);
  return error ? [{ id, message: `${source.documentId} ${source.locator}: ${error}` }] : [];
});
reportViolations(violations, `${citations.length} citations checked`);
