import { getStorage } from "@/lib/storage";
import type { RowCache } from "@/lib/sync/dependencies";
import { createKeyValueRowCache } from "@/lib/sync/key-value-row-cache";

export function createRowCache(userId: string): RowCache {
  return createKeyValueRowCache((projectId) => getStorage(`rows.${userId}.${projectId}`));
}

export async function clearRowCaches(userId: string, projectIds: string[]): Promise<void> {
  const rowCache = createRowCache(userId);
  await Promise.all(projectIds.map((projectId) => rowCache.clear(projectId)));
}
