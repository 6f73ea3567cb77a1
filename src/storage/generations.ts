import { z } from "zod";

import { splitIntoChunks } from "@/domain/arrays";

import { parseJson } from "./json";
import { getShardKey, parseGeneration, POINTER_KEY, STORAGE_FORMAT_VERSION } from "./keys";
import { PROFILE } from "./shards";
import { retryOnce, type Storage } from "./storage";

const FIRST_GENERATION = 1;
const WRITE_BATCH_SIZE = 100;

const versionSchema = z.object({ formatVersion: z.int() });
const pointerSchema = z.object({ generation: z.int().positive(), isCleanupPending: z.boolean() });
type Pointer = z.infer<typeof pointerSchema>;

export interface ShardContent {
  name: string;
  records: unknown[];
}

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`Stored formatVersion is ${formatVersion}, this release reads ${STORAGE_FORMAT_VERSION}`);
  }
}

/** The profile is written last, so the newest generation that has one is complete. */
async function recoverPointer(storage: Storage): Promise<Pointer> {
  const keys = await retryOnce(() => storage.getAllKeys());
  const generations = keys
    .filter((key) => key.endsWith(`:${PROFILE.name}`))
    .flatMap((key) => parseGeneration(key) ?? []);
  return { generation: Math.max(FIRST_GENERATION, ...generations), isCleanupPending: false };
}

export async function readPointer(storage: Storage): Promise<Pointer> {
  const text = await retryOnce(() => storage.getItem(POINTER_KEY));
  if (text === null) return { generation: FIRST_GENERATION, isCleanupPending: false };
  const value = parseJson(text);
  const formatVersion =
    versionSchema.safeParse(value).data?.formatVersion ?? STORAGE_FORMAT_VERSION;
  if (formatVersion > STORAGE_FORMAT_VERSION) throw new NewerFormatError(formatVersion);
  return pointerSchema.safeParse(value).data ?? recoverPointer(storage);
}

function writePointer(storage: Storage, pointer: Pointer): Promise<void> {
  const text = JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, ...pointer });
  return retryOnce(() => storage.setItem(POINTER_KEY, text));
}

export async function removeOtherGenerations(storage: Storage, generation: number): Promise<void> {
  // A failed switch can still reach the disk with a later write on iOS, so overwrite it first.
  await writePointer(storage, { generation, isCleanupPending: true });
  const keys = await storage.getAllKeys();
  const obsoleteKeys = keys.filter((key) => (parseGeneration(key) ?? generation) !== generation);
  // Before Android 12, SQLite rejects a statement with more than 999 keys.
  for (const batch of splitIntoChunks(obsoleteKeys, WRITE_BATCH_SIZE))
    await storage.multiRemove(batch);
  await writePointer(storage, { generation, isCleanupPending: false });
}

/** Writes a new generation, then switches to it in one write. Returns its number. */
export async function writeNextGeneration(
  storage: Storage,
  currentGeneration: number,
  shards: ShardContent[],
): Promise<number> {
  const generation = currentGeneration + 1;
  await retryOnce(() => removeOtherGenerations(storage, currentGeneration));
  await writePointer(storage, { generation: currentGeneration, isCleanupPending: true });
  for (const batch of splitIntoChunks(shards, WRITE_BATCH_SIZE)) {
    const entries = batch.map(({ name, records }): [string, string] => [
      getShardKey(generation, name),
      JSON.stringify(records),
    ]);
    await retryOnce(() => storage.multiSet(entries));
  }
  await writePointer(storage, { generation, isCleanupPending: true });
  return generation;
}
