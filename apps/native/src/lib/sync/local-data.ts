import { deleteDirectory } from "@/lib/images/file-store";
import { getImageDirectory } from "@/lib/images/image-path";
import { forgetImageUris } from "@/lib/images/image-uris";
import { getAccountStorage } from "@/lib/storage";
import { clearRowCaches } from "@/lib/sync/row-cache";

// MMKV cannot list its instances, so each project with local data has a marker key.
const MARKER_PREFIX = "stored-project.";

export function markProjectStored(userId: string, projectId: string): void {
  const storage = getAccountStorage(userId);
  try {
    if (!storage.contains(MARKER_PREFIX + projectId)) storage.set(MARKER_PREFIX + projectId, true);
  } catch {
    // Full storage must not keep a project from opening. The next list or open marks it.
  }
}

export function getStoredProjectIds(userId: string): string[] {
  const keys = getAccountStorage(userId).getAllKeys();
  return keys
    .filter((key) => key.startsWith(MARKER_PREFIX))
    .map((key) => key.slice(MARKER_PREFIX.length));
}

export async function clearProjectImages(userId: string, projectId: string): Promise<void> {
  const directoryPath = getImageDirectory(userId, projectId);
  forgetImageUris(directoryPath);
  await deleteDirectory(directoryPath);
  getAccountStorage(userId).remove(MARKER_PREFIX + projectId);
}

export async function clearAccountData(userId: string): Promise<void> {
  const projectIds = getStoredProjectIds(userId);
  getAccountStorage(userId).clearAll();
  forgetImageUris(userId);
  await Promise.all([deleteDirectory(userId), clearRowCaches(userId, projectIds)]);
}
