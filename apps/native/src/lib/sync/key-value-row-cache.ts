import { z } from "zod";

import type { KeyValueStorage, RowCache } from "@/lib/sync/dependencies";
import {
  type CacheEntry,
  CURSOR_KEY,
  parseCacheEntries,
  parseCursor,
  serializeCacheEntries,
} from "@/lib/sync/row-cache-format";
import { parseJson } from "@/utils/parse-json";

// MMKV has no transactions, so a write is stored whole under this key first. Otherwise a kill between
// a row and the cursor would show that row's take twice: once confirmed and once still queued.
const JOURNAL_KEY = "journal";

const journalSchema = z.object({
  isComplete: z.boolean(),
  entries: z.array(z.tuple([z.string(), z.string()])),
});

type ProjectStorage = KeyValueStorage & { clearAll(): void };

function applyJournal(
  storage: KeyValueStorage,
  { isComplete, entries }: z.infer<typeof journalSchema>,
): void {
  if (isComplete) {
    for (const key of storage.getAllKeys()) if (key !== JOURNAL_KEY) storage.remove(key);
  }
  for (const [key, json] of entries) storage.set(key, json);
  storage.remove(JOURNAL_KEY);
}

/** A row cache in one synchronous store a project. */
export function createKeyValueRowCache(
  getProjectStorage: (projectId: string) => ProjectStorage,
): RowCache {
  function getRecoveredStorage(projectId: string): ProjectStorage {
    const storage = getProjectStorage(projectId);
    const journal = parseJson(storage.getString(JOURNAL_KEY), journalSchema);
    if (journal) applyJournal(storage, journal);
    return storage;
  }

  return {
    async readCursor(projectId) {
      return parseCursor(getRecoveredStorage(projectId).getString(CURSOR_KEY));
    },
    async read(projectId) {
      const storage = getRecoveredStorage(projectId);
      return parseCacheEntries(
        storage.getAllKeys().map((key): CacheEntry => [key, storage.getString(key) ?? ""]),
      );
    },
    async write(projectId, rows, cursor, { isComplete }) {
      const storage = getProjectStorage(projectId);
      const journal = { isComplete, entries: serializeCacheEntries(rows, cursor, { isComplete }) };
      storage.set(JOURNAL_KEY, JSON.stringify(journal));
      applyJournal(storage, journal);
    },
    async deleteCursor(projectId) {
      const storage = getProjectStorage(projectId);
      storage.remove(CURSOR_KEY);
      storage.remove(JOURNAL_KEY);
    },
    async clear(projectId) {
      getProjectStorage(projectId).clearAll();
    },
  };
}
