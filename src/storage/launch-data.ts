import type { Bookmark, LocalFares, Profile, QuestionStat, Session } from "@/domain/records";

import type { ShardStore } from "./shard-store";
import {
  ACTIVE_SESSION_IDS,
  BOOKMARKS,
  CONTENT_REVISION,
  getShard,
  HASH_PARTITIONS,
  LOCAL_FARES,
  PROFILE,
  SESSIONS,
  STATS,
  type Collection,
  type Shard,
} from "./shards";

/** Its size is bounded by the size of the bank, not by the length of the history. */
export interface LaunchData {
  profile: Profile | null;
  contentRevision: string | null;
  localFares: LocalFares[];
  bookmarks: Bookmark[];
  stats: QuestionStat[];
  activeSessions: Session[];
}

/**
 * An unreadable shard starts empty and calls `onReadFailure`. Rejects only when the profile cannot
 * be read, because onboarding would then overwrite a profile that may be intact.
 */
export async function readLaunchData(
  shards: ShardStore,
  topicIds: string[],
  onReadFailure: () => void,
): Promise<LaunchData> {
  function readShardOrEmpty<Item>(shard: Shard<Item>): Promise<Item[]> {
    return shards.readShard(shard).catch(() => {
      onReadFailure();
      return [];
    });
  }

  // One unreadable value fails a whole multiGet, so the shards are then read one by one.
  function readAvailableRecords<Item>(
    collection: Collection<Item>,
    partitions: string[],
  ): Promise<Item[]> {
    return shards.readPartitions(collection, partitions).catch(async () => {
      const reads = partitions.map((partition) =>
        readShardOrEmpty(getShard(collection, partition)),
      );
      return (await Promise.all(reads)).flat();
    });
  }

  const [[profile = null], [contentRevision = null], localFares, bookmarks, stats, activeSessions] =
    await Promise.all([
      shards.readShard(PROFILE),
      readShardOrEmpty(CONTENT_REVISION),
      readShardOrEmpty(LOCAL_FARES),
      readAvailableRecords(BOOKMARKS, HASH_PARTITIONS),
      readAvailableRecords(STATS, topicIds),
      readShardOrEmpty(ACTIVE_SESSION_IDS).then((ids) => readAvailableRecords(SESSIONS, ids)),
    ]);
  return { profile, contentRevision, localFares, bookmarks, stats, activeSessions };
}
