import { deleteDirectory } from "@/lib/images/file-store";
import { forgetImageUris } from "@/lib/images/image-uris";
import { getAccountStorage } from "@/lib/storage";
import { createRowCache } from "@/lib/sync/row-cache";

// MMKV cannot list its instances, so each project with local data has a marker key.
const MARKER_PREFIX = "stored-project.";

export function markProjectStored(userId: string, projectId: string): void {
  const storage = getAccountStorage(userId);
  if (!storage.contains(MARKER_PREFIX + projectId)) storage.set(MARKER_PREFIX + projectId, true);
}

export function getStoredProjectIds(userId: string): string[] {
  const keys = getAccountStorage(userId).getAllKeys();
  return keys
    .filter((key) => key.startsWith(MARKER_PREFIX))
    .map((key) => key.slice(MARKER_PREFIX.length));
}

export async function clearProjectImages(userId: string, projectId: string): Promise<void> {
  forgetImageUris(`${userId}/${projectId}`);
  await deleteDirectory(`${userId}/${projectId}`);
  getAccountStorage(userId).remove(MARKER_PREFIX + projectId);
}

export async function clearAccountData(userId: string): Promise<void> {
  const projectIds = getStoredProjectIds(userId);
  const rowCache = createRowCache(userId);
  getAccountStorage(userId).clearAll();
  forgetImageUris(userId);
  await Promise.all([
    deleteDirectory(userId),
    ...projectIds.map((projectId) => rowCache.clear(projectId)),
  ]);
}
