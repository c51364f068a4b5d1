import { isRejection } from "@/lib/api/api-error";
import { cacheImage } from "@/lib/images/image-cache";
import { IMAGE_SIZES, type ImageReference } from "@/lib/images/image-path";
import { RetryLoop } from "@/lib/sync/retry-loop";
import { systemClock } from "@/lib/sync/system-clock";

const CONCURRENT_DOWNLOAD_COUNT = 2;

function getKey({ imageId, size }: ImageReference): string {
  return `${imageId}-${size}`;
}

/** Downloads one project's images, thumbnails first, so that on-set mode works without signal. */
export class ImagePrefetcher {
  private remainingImages: ImageReference[] = [];
  private readonly finishedKeys = new Set<string>();
  private readonly loop = new RetryLoop({
    runStep: () => this.downloadBatch(),
    clock: systemClock,
  });

  constructor(private readonly projectId: string) {}

  setImageIds(imageIds: string[]): void {
    const images = IMAGE_SIZES.flatMap((size) =>
      imageIds.map((imageId) => ({ projectId: this.projectId, imageId, size })),
    );
    this.remainingImages = images.filter((image) => !this.finishedKeys.has(getKey(image)));
    void this.loop.wake();
  }

  resume(): void {
    void this.loop.resume();
  }

  stop(): void {
    this.loop.stop();
  }

  private async downloadBatch(): Promise<boolean> {
    const batch = this.remainingImages.splice(0, CONCURRENT_DOWNLOAD_COUNT);
    await Promise.all(batch.map((image) => this.download(image)));
    return batch.length > 0;
  }

  private async download(image: ImageReference): Promise<void> {
    try {
      await cacheImage(image);
    } catch (error) {
      if (!isRejection(error)) {
        // Moved to the end, so that one failing image does not block the others.
        this.remainingImages.push(image);
        throw error;
      }
    }
    this.finishedKeys.add(getKey(image));
  }
}
