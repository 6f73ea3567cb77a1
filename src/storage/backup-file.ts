import { z } from "zod";

import { parseJson } from "./json";
import { snapshotSchema, type ExportedSnapshot } from "./snapshot";

const BACKUP_FORMAT = "casquette-backup";
const BACKUP_FORMAT_VERSION = 1;

/** A restore holds the file's text and its parsed records in memory at once. */
export const MAX_BACKUP_MEGABYTES = 60;

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.int().positive(),
});
const backupSchema = z.object({ exportedAt: z.iso.datetime(), data: snapshotSchema });
export type Backup = z.infer<typeof backupSchema>;

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export type BackupRejection =
  "OVERSIZED" | "EMPTY" | "FOREIGN" | "TRUNCATED" | "NEWER_VERSION" | "INVALID_DATA";
export type BackupReadResult = { backup: Backup } | { rejection: BackupRejection };

export function serializeBackup(
  { sessionTexts, ...records }: ExportedSnapshot,
  exportedAt: string,
): string {
  const textWithoutSessions = JSON.stringify({
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt,
    data: { ...records, sessions: [] },
  });
  // A replacement function, because a replacement string would expand "$&" in a typed answer.
  return textWithoutSessions.replace('"sessions":[]', () => `"sessions":[${sessionTexts.join()}]`);
}

export async function readBackupFile(file: PickedFile): Promise<BackupReadResult> {
  if (file.byteCount > MAX_BACKUP_MEGABYTES * 1_000_000) return { rejection: "OVERSIZED" };
  // trim() also removes a byte order mark.
  const text = (await file.readText()).trim();
  if (text === "") return { rejection: "EMPTY" };

  const value = parseJson(text);
  if (value === undefined)
    return { rejection: text.includes(BACKUP_FORMAT) ? "TRUNCATED" : "FOREIGN" };
  const header = headerSchema.safeParse(value);
  if (!header.success) return { rejection: "FOREIGN" };
  if (header.data.formatVersion > BACKUP_FORMAT_VERSION) return { rejection: "NEWER_VERSION" };

  const backup = backupSchema.safeParse(value);
  return backup.success ? { backup: backup.data } : { rejection: "INVALID_DATA" };
}
