import type { Storage } from "@/storage/storage";

/** Android stores a larger value, but cannot read it back. */
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

/** Android's Room backend binds one SQL variable per key, and SQLite allows 999 before Android 12. */
const MAX_KEY_COUNT = 999;

function checkKeyCount(keys: readonly string[]): void {
  if (keys.length > MAX_KEY_COUNT)
    throw new Error(`${keys.length} keys exceed the limit of ${MAX_KEY_COUNT} SQL variables`);
}

/** An in-memory `Storage` with the faults of the real devices. */
export class MemoryStorage implements Storage {
  /** Total length of the stored values above which a write fails, as on a full disk. */
  capacity = Infinity;
  /** The process dies after this many more writes: no later operation has an effect or settles. */
  remainingWriteCount = Infinity;
  /** Like iOS, serves the value of a failed write from a cache until the process restarts. */
  cachesFailedWrites = false;
  shouldFailRead: (key: string) => boolean = () => false;
  shouldFailWrite: (key: string) => boolean = () => false;
  private readonly cache = new Map<string, string>();

  constructor(readonly values = new Map<string, string>()) {}

  /** Ends this process, and returns the storage that the next process sees. */
  restartProcess(): MemoryStorage {
    this.remainingWriteCount = 0;
    return new MemoryStorage(this.values);
  }

  findKey(keyPart: string): string {
    const key = [...this.values.keys()].find((candidate) => candidate.includes(keyPart));
    if (key === undefined) throw new Error(`No stored key contains "${keyPart}"`);
    return key;
  }

  corruptValue(keyPart: string, text: string): void {
    this.values.set(this.findKey(keyPart), text);
  }

  async getItem(key: string): Promise<string | null> {
    const value = this.cache.get(key) ?? this.values.get(key) ?? null;
    if (this.shouldFailRead(key)) throw new Error(`Read of key "${key}" failed`);
    if (value !== null && value.length > MAX_READABLE_LENGTH)
      throw new Error(`Value of key "${key}" is too large to read`);
    return value;
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    checkKeyCount(keys);
    return Promise.all(
      keys.map(async (key): Promise<[string, string | null]> => [key, await this.getItem(key)]),
    );
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!this.consumeWrite()) return new Promise(() => undefined);
    if (this.shouldFailWrite(key) || this.exceedsCapacity(key, value)) {
      if (this.cachesFailedWrites) this.cache.set(key, value);
      throw new Error(`Write of key "${key}" failed`);
    }
    this.cache.delete(key);
    this.values.set(key, value);
  }

  /** Not atomic, as on iOS. */
  async multiSet(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    checkKeyCount(keys);
    for (const key of keys) {
      if (!this.consumeWrite()) return new Promise(() => undefined);
      this.cache.delete(key);
      this.values.delete(key);
    }
  }

  private consumeWrite(): boolean {
    this.remainingWriteCount -= 1;
    return this.remainingWriteCount >= 0;
  }

  private exceedsCapacity(key: string, value: string): boolean {
    if (this.capacity === Infinity) return false;
    let totalLength = value.length - (this.values.get(key)?.length ?? 0);
    for (const storedValue of this.values.values()) totalLength += storedValue.length;
    return totalLength > this.capacity;
  }
}
