import { sortBy } from "@/domain/arrays";
import type { Track } from "@/domain/content";
import type { Session, SessionSummary } from "@/domain/records";

import type { ShardStore } from "./shard-store";
import { getShard, HISTORY } from "./shards";

export interface HistoryQuery {
  kind: Session["kind"];
  track: Track;
  /** Whole months are read, from the latest, until the page has at least this many summaries. */
  minCount: number;
}

export interface HistoryPage {
  /** Latest first. */
  summaries: SessionSummary[];
  hasMore: boolean;
}

export async function readHistory(
  shards: ShardStore,
  { kind, track, minCount }: HistoryQuery,
): Promise<HistoryPage> {
  const partitions = await shards.listPartitions(HISTORY);
  const months = partitions.filter((partition) => partition.startsWith(`${kind}:${track}:`));
  const summaries: SessionSummary[] = [];
  for (const month of months.sort().reverse()) {
    if (summaries.length >= minCount) return { summaries, hasMore: true };
    const monthSummaries = await shards.readShard(getShard(HISTORY, month));
    summaries.push(...sortBy(monthSummaries, ({ startedAt }) => startedAt).reverse());
  }
  return { summaries, hasMore: false };
}
