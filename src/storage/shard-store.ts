import { groupBy } from "@/domain/arrays";

import { parseJson } from "./json";
import { getQuarantineKey, getShardKey } from "./keys";
import { getShard, type Collection, type Shard } from "./shards";
import { retryOnce, type Storage } from "./storage";

function decodeRecords<Item>(
  { schema }: Shard<Item>,
  text: string | null,
): { records: Item[]; isCorrupt: boolean } {
  const values = text === null ? [] : parseJson(text);
  if (!Array.isArray(values)) return { records: [], isCorrupt: true };
  const records = values.flatMap((value) => {
    const result = schema.safeParse(value);
    return result.success ? [result.data] : [];
  });
  return { records, isCorrupt: records.length < values.length };
}

/** Typed access to the shards of one generation. Every method rejects on an I/O failure. */
export class ShardStore {
  // After a failed write, iOS serves the unsaved value from its cache, so it looks already saved.
  private readonly unconfirmedShardNames = new Set<string>();

  constructor(
    private readonly storage: Storage,
    readonly generation: number,
    private readonly onCorruption: (shard: Shard<unknown>) => void,
  ) {}

  /** Returns the valid records of the shard. */
  async readShard<Item>(shard: Shard<Item>): Promise<Item[]> {
    const text = await retryOnce(() => this.storage.getItem(this.getKey(shard)));
    return this.decodeShard(shard, text);
  }

  /** Reads several shards of a collection in one storage call. */
  async readPartitions<Item>(collection: Collection<Item>, partitions: string[]): Promise<Item[]> {
    const shards = partitions.map((partition) => getShard(collection, partition));
    const keys = shards.map((shard) => this.getKey(shard));
    const textsByKey = new Map(await retryOnce(() => this.storage.multiGet(keys)));
    return shards.flatMap((shard) =>
      this.decodeShard(shard, textsByKey.get(this.getKey(shard)) ?? null),
    );
  }

  /** Scans every key, so its cost grows with the history: do not call it at launch. */
  async listPartitions(collection: Shard<unknown>): Promise<string[]> {
    const prefix = `${this.getKey(collection)}:`;
    const keys = await retryOnce(() => this.storage.getAllKeys());
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async overwriteShard<Item>(shard: Shard<Item>, records: Item[]): Promise<void> {
    this.unconfirmedShardNames.add(shard.name);
    await this.storage.setItem(this.getKey(shard), JSON.stringify(records));
    this.unconfirmedShardNames.delete(shard.name);
  }

  /**
   * Rereads the shard before writing, so that records which launch failed to read are kept.
   * Corrupt text is first copied to a quarantine key. `transform` returns its argument to signal
   * that it changes nothing.
   */
  async updateShard<Item>(
    shard: Shard<Item>,
    transform: (records: Item[]) => Item[],
  ): Promise<Item[]> {
    const text = await this.storage.getItem(this.getKey(shard));
    const { records, isCorrupt } = decodeRecords(shard, text);
    if (isCorrupt && text !== null)
      await this.storage.setItem(getQuarantineKey(shard.name, text), text);
    const updatedRecords = transform(records);
    const isSaved =
      !isCorrupt && updatedRecords === records && !this.unconfirmedShardNames.has(shard.name);
    if (!isSaved) await this.overwriteShard(shard, updatedRecords);
    return updatedRecords;
  }

  async upsertRecords<Item>(
    collection: Collection<Item>,
    records: Item[],
    getId: (record: Item) => string,
  ): Promise<void> {
    for (const [partition, newRecords] of groupBy(records, collection.getPartition)) {
      const ids = newRecords.map(getId);
      await this.updateShard(getShard(collection, partition), (storedRecords) => [
        ...storedRecords.filter((record) => !ids.includes(getId(record))),
        ...newRecords,
      ]);
    }
  }

  private getKey({ name }: Shard<unknown>): string {
    return getShardKey(this.generation, name);
  }

  private decodeShard<Item>(shard: Shard<Item>, text: string | null): Item[] {
    const { records, isCorrupt } = decodeRecords(shard, text);
    if (isCorrupt) this.onCorruption(shard);
    return records;
  }
}
