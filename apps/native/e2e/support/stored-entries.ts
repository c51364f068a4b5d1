import type { Page } from "@playwright/test";

/**
 * Count the IndexedDB entries whose key contains `projectId`, by database. Only existing databases
 * are opened, because `indexedDB.open` would create one without the app's object store.
 */
export function countStoredEntries(page: Page, projectId = "") {
  return page.evaluate(async (id) => {
    const getResult = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) =>
        request.addEventListener("success", () => resolve(request.result)),
      );
    const counts: Record<string, number> = {};
    for (const { name = "" } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      const [storeName] = database.objectStoreNames;
      const keys = await getResult(
        database.transaction(storeName).objectStore(storeName).getAllKeys(),
      );
      const count = keys.filter((key) => String(key).includes(id)).length;
      if (count > 0) counts[name] = count;
      database.close();
    }
    return counts;
  }, projectId);
}
