import { delMany, getMany, keys, setMany } from "idb-keyval";

import type { Storage } from "@/storage/storage";

export interface StorageMark {
  key: string;
  byteCount: number;
}

/** The benchmark reads these marks from the performance timeline. */
function markAccess(name: "storage-read" | "storage-write", key: string, value: string): void {
  const detail: StorageMark = { key, byteCount: new TextEncoder().encode(value).length };
  performance.mark(name, { detail });
}

/** localStorage holds only about 5 MB, and an in-memory storage would count as heap. */
export const indexedDbStorage: Storage = {
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys]);
    return requestedKeys.map((key, index) => {
      const value = values[index] ?? null;
      if (value !== null) markAccess("storage-read", key, value);
      return [key, value];
    });
  },
  async multiSet(entries) {
    await setMany(entries);
    for (const [key, value] of entries) markAccess("storage-write", key, value);
  },
  getItem: async (key) => (await indexedDbStorage.multiGet([key]))[0]?.[1] ?? null,
  setItem: (key, value) => indexedDbStorage.multiSet([[key, value]]),
  getAllKeys: () => keys<string>(),
  multiRemove: (removedKeys) => delMany([...removedKeys]),
};
