export const IMAGE_SIZES = ["thumbnail", "full"] as const;

export type ImageSize = (typeof IMAGE_SIZES)[number];
export type ImageReference = { projectId: string; imageId: string; size: ImageSize };

export function getImageDirectory(userId: string, projectId: string): string {
  return `${userId}/${projectId}`;
}

/** A pending upload is stored as its own "full" image, so it needs no download afterwards. */
export function getImagePath(userId: string, { projectId, imageId, size }: ImageReference): string {
  return `${getImageDirectory(userId, projectId)}/${imageId}-${size}.jpg`;
}

export function getOtherSize(size: ImageSize): ImageSize {
  return size === "full" ? "thumbnail" : "full";
}
