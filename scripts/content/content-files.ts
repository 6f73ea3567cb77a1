import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

/** Every `file` and `directory` parameter in this module is relative to this directory. */
const CONTENT_DIRECTORY = path.resolve(__dirname, "../../content");

export function listFiles(directory: string, extension: string): string[] {
  const absolutePath = path.join(CONTENT_DIRECTORY, directory);
  if (!existsSync(absolutePath)) return [];
  return readdirSync(absolutePath, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(extension))
    .map((file) => path.posix.join(directory, ...file.split(path.sep)))
    .sort();
}

export function readTextFile(file: string): string {
  return readFileSync(path.join(CONTENT_DIRECTORY, file), "utf8");
}

export function readJsonFile<Value>(file: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(readTextFile(file)));
  } catch (error) {
    const detail = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Invalid file content/${file}: ${detail}`);
  }
}

export function formatJson(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

export interface GeneratedFile {
  file: string;
  text: string;
}

export function writeGeneratedFile({ file, text }: GeneratedFile): void {
  const absolutePath = path.join(CONTENT_DIRECTORY, file);
  mkdirSync(path.dirname(absolutePath), { recursive: true });
  writeFileSync(absolutePath, text);
}
