import { createStore, del, get, promisifyRequest } from "idb-keyval";

import type { RowCache } from "@/lib/sync/dependencies";
import {
  type CacheEntry,
  CURSOR_KEY,
  parseCacheEntries,
  parseCursor,
  serializeCacheEntries,
} from "@/lib/sync/row-cache-format";
import { createPrefixRange } from "@/utils/create-prefix-range";

// MMKV's web backend is localStorage, whose 5 MB cannot hold a few large projects.
const store = createStore("takeboard-rows", "rows");

function deleteByPrefix(prefix: string): Promise<void> {
  return store("readwrite", (objectStore) => {
    objectStore.delete(createPrefixRange(prefix));
    return promisifyRequest(objectStore.transaction);
  });
}

export function createRowCache(userId: string): RowCache {
  const getPrefix = (projectId: string): string => `${userId}/${projectId}/`;

  return {
    async readCursor(projectId) {
      return parseCursor(await get(getPrefix(projectId) + CURSOR_KEY, store));
    },
    read: (projectId) =>
      store("readonly", async (objectStore) => {
        const prefix = getPrefix(projectId);
        const [keys, values] = await Promise.all([
          promisifyRequest(objectStore.getAllKeys(createPrefixRange(prefix))),
          promisifyRequest<string[]>(objectStore.getAll(createPrefixRange(prefix))),
        ]);
        return parseCacheEntries(
          keys.map((key, index): CacheEntry => [String(key).slice(prefix.length), values[index]]),
        );
      }),
    write: (projectId, rows, cursor, { isComplete }) =>
      store("readwrite", (objectStore) => {
        const prefix = getPrefix(projectId);
        if (isComplete) objectStore.delete(createPrefixRange(prefix));
        for (const [key, json] of serializeCacheEntries(rows, cursor, { isComplete }))
          objectStore.put(json, prefix + key);
        return promisifyRequest(objectStore.transaction);
      }),
    deleteCursor: (projectId) => del(getPrefix(projectId) + CURSOR_KEY, store),
    clear: (projectId) => deleteByPrefix(getPrefix(projectId)),
  };
}

/** Also finds a project that is missing from `projectIds`, as one is when localStorage was full. */
export function clearRowCaches(userId: string, _projectIds: string[]): Promise<void> {
  return deleteByPrefix(`${userId}/`);
}
