import type { Bookmark, LocalFares, Profile, QuestionDraw, Session } from "@/domain/records";

import { readPointer, removeOtherGenerations, writeNextGeneration } from "./generations";
import { readHistory, type HistoryPage, type HistoryQuery } from "./history-reader";
import { readLaunchData, type LaunchData } from "./launch-data";
import { writeSession } from "./session-writer";
import { ShardStore } from "./shard-store";
import {
  BOOKMARKS,
  CONTENT_REVISION,
  DRAWS,
  getHashPartition,
  getShard,
  HASH_PARTITIONS,
  LOCAL_FARES,
  PROFILE,
  SESSIONS,
  STATS,
} from "./shards";
import {
  readCollection,
  readSnapshot,
  splitSnapshot,
  type ExportedSnapshot,
  type Snapshot,
} from "./snapshot";
import type { Storage } from "./storage";
import { WriteQueue } from "./write-queue";

interface RepositoryCallbacks {
  hasQuestion(questionId: string): boolean;
  onFlush(isSuccessful: boolean): void;
  onUnreadableData(): void;
}

/** The store's only access to storage. `save*` methods queue their write and return at once. */
export class Repository {
  private readonly queue: WriteQueue;
  private readonly writtenSessions = new Map<string, Session>();
  private shards: ShardStore;

  /** Rejects with NewerFormatError when a later release wrote the data. */
  static async open(storage: Storage, callbacks: RepositoryCallbacks): Promise<Repository> {
    const { generation, isCleanupPending } = await readPointer(storage);
    const repository = new Repository(storage, generation, callbacks);
    if (isCleanupPending) repository.scheduleCleanup();
    return repository;
  }

  private constructor(
    private readonly storage: Storage,
    generation: number,
    private readonly callbacks: RepositoryCallbacks,
  ) {
    this.queue = new WriteQueue(callbacks.onFlush);
    this.shards = this.openGeneration(generation);
  }

  readLaunchData(topicIds: string[]): Promise<LaunchData> {
    return readLaunchData(this.shards, topicIds, this.callbacks.onUnreadableData);
  }

  async readSession(sessionId: string): Promise<Session | undefined> {
    const [session] = await this.shards.readShard(getShard(SESSIONS, sessionId));
    return session;
  }

  readHistory(query: HistoryQuery): Promise<HistoryPage> {
    return this.queue.runExclusively(() => readHistory(this.shards, query));
  }

  readDraws(): Promise<QuestionDraw[]> {
    return this.queue.runExclusively(() => this.shards.readPartitions(DRAWS, HASH_PARTITIONS));
  }

  async readSnapshot(profile: Profile): Promise<ExportedSnapshot> {
    if (!(await this.flushWrites())) throw new Error("Cannot read a snapshot: writes are pending");
    return this.queue.runExclusively(() => readSnapshot(this.shards, profile));
  }

  flushWrites(): Promise<boolean> {
    return this.queue.flushTasks();
  }

  saveProfile(profile: Profile): void {
    this.queue.enqueueTask(PROFILE.name, () => this.shards.updateShard(PROFILE, () => [profile]));
  }

  saveSession(session: Session): void {
    this.queue.enqueueTask(`${SESSIONS.name}:${session.id}`, async () => {
      await writeSession(
        this.shards,
        session,
        this.writtenSessions.get(session.id),
        this.callbacks.hasQuestion,
      );
      this.writtenSessions.set(session.id, session);
    });
  }

  /** A null `bookmark` deletes the question's bookmark. */
  saveBookmark(questionId: string, bookmark: Bookmark | null): void {
    const shard = getShard(BOOKMARKS, getHashPartition({ questionId }));
    this.queue.enqueueTask(`${BOOKMARKS.name}:${questionId}`, () =>
      this.shards.updateShard(shard, (bookmarks) =>
        bookmarks.filter((other) => other.questionId !== questionId).concat(bookmark ?? []),
      ),
    );
  }

  saveLocalFares(fares: LocalFares): void {
    this.queue.enqueueTask(`${LOCAL_FARES.name}:${fares.departmentCode}`, () =>
      this.shards.updateShard(LOCAL_FARES, (records) =>
        records
          .filter(({ departmentCode }) => departmentCode !== fares.departmentCode)
          .concat(fares),
      ),
    );
  }

  /** Drops the statistics of removed questions, then records that the upgrade is complete. */
  saveContentUpgrade(contentRevision: string): void {
    this.queue.enqueueTask(CONTENT_REVISION.name, async () => {
      for (const topicId of await this.shards.listPartitions(STATS)) {
        await this.shards.updateShard(getShard(STATS, topicId), (stats) => {
          const remainingStats = stats.filter(({ questionId }) =>
            this.callbacks.hasQuestion(questionId),
          );
          return remainingStats.length < stats.length ? remainingStats : stats;
        });
      }
      await this.shards.updateShard(CONTENT_REVISION, () => [contentRevision]);
    });
  }

  restoreSnapshot(snapshot: Snapshot): Promise<void> {
    return this.queue.runExclusively(() => this.switchGeneration(snapshot, []));
  }

  resetProgress(profile: Profile, shouldDeleteBookmarks: boolean): Promise<void> {
    return this.queue.runExclusively(async () => {
      const localFares = await this.shards.readShard(LOCAL_FARES);
      const bookmarks = shouldDeleteBookmarks ? [] : await readCollection(this.shards, BOOKMARKS);
      await this.switchGeneration(
        {
          profile,
          localFares,
          bookmarks,
          stats: [],
          draws: [],
          sessions: [],
          activeSessionIds: [],
        },
        shouldDeleteBookmarks ? [LOCAL_FARES.name] : [LOCAL_FARES.name, BOOKMARKS.name],
      );
    });
  }

  /** Cancels the pending writes, except those whose key starts with one of `keptTaskPrefixes`. */
  private async switchGeneration(snapshot: Snapshot, keptTaskPrefixes: string[]): Promise<void> {
    try {
      const generation = await writeNextGeneration(
        this.storage,
        this.shards.generation,
        splitSnapshot(snapshot),
      );
      this.shards = this.openGeneration(generation);
      this.writtenSessions.clear();
      this.queue.cancelTasks(
        (taskKey) => !keptTaskPrefixes.some((prefix) => taskKey.startsWith(prefix)),
      );
    } finally {
      this.scheduleCleanup();
    }
  }

  private scheduleCleanup(): void {
    this.queue.enqueueTask("cleanup", () =>
      removeOtherGenerations(this.storage, this.shards.generation),
    );
  }

  private openGeneration(generation: number): ShardStore {
    return new ShardStore(this.storage, generation, (shard) => {
      this.callbacks.onUnreadableData();
      this.queue.enqueueTask(`repair:${shard.name}`, () =>
        this.shards.updateShard(shard, (records) => records),
      );
    });
  }
}
