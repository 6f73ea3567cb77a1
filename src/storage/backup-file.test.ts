import { launchWithEveryRecord } from "../../test/seed-every-record";
import { readBackupFile } from "./backup-file";

let backupText;

beforeAll(async () => {
  backupText = await (await launchWithEveryRecord()).actions.exportBackup();
});

function readText(text, byteCount = text.length) {
  return readBackupFile({ byteCount, readText: async () => text });
}

test.each([
  ["as exported", (text) => text],
  ["with a byte order mark", (text) => `\uFEFF${text}`],
  [
    "indented with CRLF line endings",
    (text) => JSON.stringify(JSON.parse(text), null, 2).replaceAll("\n", "\r\n"),
  ],
])("reads a backup %s", async (_, transformText) => {
  const { backup } = await readText(transformText(backupText));

  expect(backup.data).toEqual(JSON.parse(backupText).data);
});

test.each([
  ["EMPTY", "an empty file", () => ""],
  ["TRUNCATED", "half of a backup", (text) => text.slice(0, text.length / 2)],
  ["FOREIGN", "another app's JSON", () => '{"format":"other"}'],
  ["FOREIGN", "a PDF", () => "%PDF-1.7"],
  [
    "NEWER_VERSION",
    "a later format",
    (text) => text.replace('"formatVersion":1', '"formatVersion":2'),
  ],
  ["INVALID_DATA", "an impossible score", (text) => text.replace('"score":1', '"score":7')],
])("gives %s for %s", async (rejection, _, transformText) => {
  expect(await readText(transformText(backupText))).toEqual({ rejection });
});

test("gives OVERSIZED above 60 MB", async () => {
  expect(await readText(backupText, 60_000_001)).toEqual({ rejection: "OVERSIZED" });
});
