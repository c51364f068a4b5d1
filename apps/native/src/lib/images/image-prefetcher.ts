import { isRejection } from "@/lib/api/api-error";
import type { ReferenceImage } from "@/lib/api/types";
import { deleteFile, listFiles } from "@/lib/images/file-store";
import { cacheImage, getSessionImagePath } from "@/lib/images/image-cache";
import { getImageDirectory, IMAGE_SIZES, type ImageReference } from "@/lib/images/image-path";
import { getSession } from "@/lib/session-state";
import { RetryLoop } from "@/lib/sync/retry-loop";
import { systemClock } from "@/lib/sync/system-clock";

const CONCURRENT_DOWNLOAD_COUNT = 2;

function getKey({ imageId, size }: ImageReference): string {
  return `${imageId}-${size}`;
}

/** Downloads one project's images, thumbnails first, so that on-set mode works without signal. */
export class ImagePrefetcher {
  private remainingImages: ImageReference[] = [];
  private readonly statesByKey = new Map<string, "downloaded" | "deleted">();
  /** Listed once, because a check for each image keeps a large project busy for seconds. */
  private initialPaths: Set<string> | undefined;
  private readonly loop = new RetryLoop({
    runStep: () => this.downloadBatch(),
    clock: systemClock,
  });

  constructor(private readonly projectId: string) {}

  /** `rows` includes tombstones, whose files are deleted. */
  setImages(rows: readonly ReferenceImage[]): void {
    this.remainingImages = [];
    for (const size of IMAGE_SIZES) {
      for (const { id, deletedAt } of rows) {
        const image = { projectId: this.projectId, imageId: id, size };
        const state = this.statesByKey.get(getKey(image));
        if (deletedAt === null && state !== "downloaded") this.remainingImages.push(image);
        if (deletedAt !== null && state !== "deleted") this.deleteImage(image);
      }
    }
    void this.loop.wake();
  }

  resume(): void {
    void this.loop.resume();
  }

  stop(): void {
    this.loop.stop();
  }

  private deleteImage(image: ImageReference): void {
    this.statesByKey.set(getKey(image), "deleted");
    void deleteFile(getSessionImagePath(image));
  }

  private async downloadBatch(): Promise<boolean> {
    const directoryPath = getImageDirectory(getSession()?.user.id ?? "", this.projectId);
    this.initialPaths ??= new Set(await listFiles(directoryPath));
    const batch = this.remainingImages.splice(0, CONCURRENT_DOWNLOAD_COUNT);
    await Promise.all(batch.map((image) => this.download(image)));
    return batch.length > 0;
  }

  private async download(image: ImageReference): Promise<void> {
    try {
      if (!this.initialPaths?.has(getSessionImagePath(image))) await cacheImage(image);
    } catch (error) {
      if (!isRejection(error)) {
        // Moved to the end, so that one failing image does not block the others.
        this.remainingImages.push(image);
        throw error;
      }
    }
    this.statesByKey.set(getKey(image), "downloaded");
  }
}
