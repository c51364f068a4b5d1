import type { ExportShot } from "@/lib/exports/export-data";
import type { ImageReference } from "@/lib/images/image-path";

const BATCH_SIZE = 64;

/** Image URIs by shot id. */
export type Thumbnails = ReadonlyMap<string, string>;

export class ImageUnavailableError extends Error {}

type LoadOptions = {
  getImageUri: (image: ImageReference) => Promise<string | null>;
  signal: AbortSignal;
  onProgress?: (progress: number) => void;
};

/** Rejects with `ImageUnavailableError` instead of leaving a frame blank. */
export async function loadThumbnails(
  projectId: string,
  shots: readonly ExportShot[],
  { getImageUri, signal, onProgress }: LoadOptions,
): Promise<Thumbnails> {
  const images = shots.flatMap((shot) => shot.image ?? []);
  const thumbnails = new Map<string, string>();
  for (let start = 0; start < images.length && !signal.aborted; start += BATCH_SIZE) {
    await Promise.all(
      images.slice(start, start + BATCH_SIZE).map(async ({ id, shotId }) => {
        const uri = await getImageUri({ projectId, imageId: id, size: "thumbnail" });
        if (uri === null) throw new ImageUnavailableError(`Image ${id} is not on this device.`);
        thumbnails.set(shotId, uri);
      }),
    );
    onProgress?.(thumbnails.size / images.length);
  }
  return thumbnails;
}
