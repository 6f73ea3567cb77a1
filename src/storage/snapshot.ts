import { z } from "zod";

import { groupBy, splitIntoChunks } from "@/domain/arrays";
import type { Session } from "@/domain/records";
import { belongsInHistory, isInProgress, summarizeSession } from "@/domain/sessions";

import type { ShardContent } from "./generations";
import type { ShardStore } from "./shard-store";
import {
  ACTIVE_SESSION_IDS,
  BOOKMARKS,
  DRAWS,
  getShard,
  HISTORY,
  LOCAL_FARES,
  PROFILE,
  SESSIONS,
  STATS,
  type Collection,
} from "./shards";

/** Keeps the input instead of zod's copy: see "Long histories" in docs/storage.md. */
const uncopiedSessionSchema = z.custom<Session>(
  (value) => SESSIONS.schema.safeParse(value).success,
);

/** All of a candidate's data. The history is derived from `sessions`. */
export const snapshotSchema = z.object({
  profile: PROFILE.schema,
  localFares: z.array(LOCAL_FARES.schema),
  bookmarks: z.array(BOOKMARKS.schema),
  stats: z.array(STATS.schema),
  draws: z.array(DRAWS.schema),
  sessions: z.array(uncopiedSessionSchema),
  activeSessionIds: z.array(ACTIVE_SESSION_IDS.schema),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** A snapshot whose sessions are already JSON texts. */
export interface ExportedSnapshot extends Omit<Snapshot, "sessions"> {
  sessionTexts: string[];
}

const SESSION_BATCH_SIZE = 20;

export async function readCollection<Item>(
  shards: ShardStore,
  collection: Collection<Item>,
): Promise<Item[]> {
  return shards.readPartitions(collection, await shards.listPartitions(collection));
}

/** Keeps few parsed sessions alive at once: see "Long histories" in docs/storage.md. */
async function readSessionTexts(shards: ShardStore): Promise<string[]> {
  const sessionIds = await shards.listPartitions(SESSIONS);
  const texts: string[] = [];
  for (const batch of splitIntoChunks(sessionIds, SESSION_BATCH_SIZE)) {
    const sessions = await shards.readPartitions(SESSIONS, batch);
    texts.push(...sessions.map((session) => JSON.stringify(session)));
  }
  return texts;
}

export async function readSnapshot(
  shards: ShardStore,
  profile: Snapshot["profile"],
): Promise<ExportedSnapshot> {
  return {
    profile,
    localFares: await shards.readShard(LOCAL_FARES),
    bookmarks: await readCollection(shards, BOOKMARKS),
    stats: await readCollection(shards, STATS),
    draws: await readCollection(shards, DRAWS),
    sessionTexts: await readSessionTexts(shards),
    activeSessionIds: await shards.readShard(ACTIVE_SESSION_IDS),
  };
}

function partitionRecords<Item>(collection: Collection<Item>, records: Item[]): ShardContent[] {
  return [...groupBy(records, collection.getPartition)].map(([partition, partitionRecords]) => ({
    name: getShard(collection, partition).name,
    records: partitionRecords,
  }));
}

export function splitSnapshot(snapshot: Snapshot): ShardContent[] {
  const { sessions } = snapshot;
  // Sessions in progress are added again, in case a corrupt index had lost them.
  const activeSessionIds = new Set([
    ...snapshot.activeSessionIds,
    ...sessions.filter(isInProgress).map(({ id }) => id),
  ]);
  return [
    ...partitionRecords(SESSIONS, sessions),
    ...partitionRecords(HISTORY, sessions.filter(belongsInHistory).map(summarizeSession)),
    ...partitionRecords(STATS, snapshot.stats),
    ...partitionRecords(DRAWS, snapshot.draws),
    ...partitionRecords(BOOKMARKS, snapshot.bookmarks),
    { name: ACTIVE_SESSION_IDS.name, records: [...activeSessionIds] },
    { name: LOCAL_FARES.name, records: snapshot.localFares },
    // Last, because its presence marks the generation as complete.
    { name: PROFILE.name, records: [snapshot.profile] },
  ];
}
