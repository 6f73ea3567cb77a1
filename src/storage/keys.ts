import { hashString } from "@/domain/random";

export const STORAGE_FORMAT_VERSION = 1;

export const POINTER_KEY = "casquette:pointer";
export const CRASH_QUEUE_KEY = "casquette:crash-queue";

const GENERATION_KEY_PATTERN = new RegExp(`^casquette:v${STORAGE_FORMAT_VERSION}:g(\\d+):`);

export function getShardKey(generation: number, shardName: string): string {
  return `casquette:v${STORAGE_FORMAT_VERSION}:g${generation}:${shardName}`;
}

/** Returns null for a key that is not a shard of the current format version. */
export function parseGeneration(key: string): number | null {
  const match = GENERATION_KEY_PATTERN.exec(key);
  return match ? Number(match[1]) : null;
}

/** The hash keeps successive corrupt values of one shard apart. */
export function getQuarantineKey(shardName: string, corruptText: string): string {
  return `casquette:quarantine:${shardName}:${hashString(corruptText)}`;
}
