import type { ExportShot } from "@/lib/exports/export-data";
import { getImageDataUri } from "@/lib/images/image-cache";

const BATCH_SIZE = 16;

/** Data URIs by shot id. */
export type Thumbnails = ReadonlyMap<string, string>;

export class ImageUnavailableError extends Error {}

type LoadOptions = { signal: AbortSignal; onProgress?: (progress: number) => void };

/** Rejects with `ImageUnavailableError` instead of leaving a frame blank. */
export async function loadThumbnails(
  projectId: string,
  shots: readonly ExportShot[],
  { signal, onProgress }: LoadOptions,
): Promise<Thumbnails> {
  const images = shots.flatMap((shot) => shot.image ?? []);
  const thumbnails = new Map<string, string>();
  for (let start = 0; start < images.length && !signal.aborted; start += BATCH_SIZE) {
    await Promise.all(
      images.slice(start, start + BATCH_SIZE).map(async ({ id, shotId }) => {
        const uri = await getImageDataUri({ projectId, imageId: id, size: "thumbnail" });
        if (uri === null) throw new ImageUnavailableError(`Image ${id} is not on this device.`);
        thumbnails.set(shotId, uri);
      }),
    );
    onProgress?.(thumbnails.size / images.length);
  }
  return thumbnails;
}
