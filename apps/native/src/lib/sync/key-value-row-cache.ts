import type { KeyValueStorage, RowCache } from "@/lib/sync/dependencies";
import {
  type CacheEntry,
  CURSOR_KEY,
  parseCacheEntries,
  parseCursor,
  serializeCacheEntries,
} from "@/lib/sync/row-cache-format";

type ProjectStorage = KeyValueStorage & { clearAll(): void };

/** A row cache with one key a row, in one synchronous store a project. */
export function createKeyValueRowCache(
  getProjectStorage: (projectId: string) => ProjectStorage,
): RowCache {
  return {
    async readCursor(projectId) {
      return parseCursor(getProjectStorage(projectId).getString(CURSOR_KEY));
    },
    async read(projectId) {
      const storage = getProjectStorage(projectId);
      return parseCacheEntries(
        storage.getAllKeys().map((key): CacheEntry => [key, storage.getString(key) ?? ""]),
      );
    },
    async write(projectId, rows, cursor, { isComplete }) {
      const storage = getProjectStorage(projectId);
      if (isComplete) storage.clearAll();
      for (const [key, json] of serializeCacheEntries(rows, cursor)) storage.set(key, json);
    },
    async deleteCursor(projectId) {
      getProjectStorage(projectId).remove(CURSOR_KEY);
    },
    async clear(projectId) {
      getProjectStorage(projectId).clearAll();
    },
  };
}
