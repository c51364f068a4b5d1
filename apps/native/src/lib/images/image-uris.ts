import { isRejection } from "@/lib/api/api-error";
import { getIsOnline } from "@/lib/connection-state";
import { getFileUri } from "@/lib/images/file-store";
import { cacheImage, getSessionImagePath } from "@/lib/images/image-cache";
import { getOtherSize, type ImageReference } from "@/lib/images/image-path";
import { RetryLoop } from "@/lib/sync/retry-loop";
import { systemClock } from "@/lib/sync/system-clock";

const urisByPath = new Map<string, string>();
const listeners = new Set<() => void>();

/** Returns whether `image` is on this device, and publishes its URI if so. */
async function publishStoredUri(image: ImageReference): Promise<boolean> {
  const path = getSessionImagePath(image);
  const uri = urisByPath.get(path) ?? (await getFileUri(path));
  if (uri && !urisByPath.has(path)) {
    urisByPath.set(path, uri);
    for (const listener of listeners) listener();
  }
  return uri !== null;
}

async function publishImage(image: ImageReference): Promise<void> {
  if (await publishStoredUri(image)) return;
  // A pending upload has only its full size, which also serves as its thumbnail.
  const hasOtherSize = await publishStoredUri({ ...image, size: getOtherSize(image.size) });
  if ((hasOtherSize && image.size === "thumbnail") || !getIsOnline()) return;

  try {
    await cacheImage(image);
    await publishStoredUri(image);
  } catch (error) {
    if (!isRejection(error)) throw error;
  }
}

export function subscribeToImageUris(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Returns the loaded URI of `image`, or of its other size in the meantime. */
export function getImageUri(image: ImageReference): string | null {
  const otherImage = { ...image, size: getOtherSize(image.size) };
  return (
    urisByPath.get(getSessionImagePath(image)) ??
    urisByPath.get(getSessionImagePath(otherImage)) ??
    null
  );
}

/** Finds or downloads `image` for `getImageUri`. Returns a function that cancels the retries. */
export function loadImageUri(image: ImageReference): () => void {
  const loop = new RetryLoop({
    runStep: () => publishImage(image).then(() => false),
    clock: systemClock,
  });
  void loop.wake();
  return () => loop.stop();
}

export function forgetImageUris(directory: string): void {
  for (const path of urisByPath.keys()) {
    if (path.startsWith(`${directory}/`)) urisByPath.delete(path);
  }
}
