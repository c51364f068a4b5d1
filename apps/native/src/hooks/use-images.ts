import { useEffect, useMemo, useState } from "react";

import { useIsOnline } from "@/hooks/use-connection";
import { useProjectAtom } from "@/hooks/use-project-data";
import { cacheImage, getLoadedImageUri, loadImageUri } from "@/lib/images/image-cache";
import { getOtherSize, type ImageSize } from "@/lib/images/image-path";
import type { ShotImage } from "@/lib/sync/project-atoms";

export type { ShotImage, UploadState } from "@/lib/sync/project-atoms";

type ImageSourceOptions = {
  projectId: string;
  imageId: string | null | undefined;
  size: ImageSize;
};

/** Uploaded images in their order, then this device's pending and failed ones. */
export function useShotImages(shotId: string): ShotImage[] {
  return useProjectAtom((atoms) => atoms.getShotImages(shotId));
}

/** Returns an expo-image source from the device's cache, or null until the image is there. */
export function useImageSource({
  projectId,
  imageId,
  size,
}: ImageSourceOptions): { uri: string } | null {
  const isOnline = useIsOnline();
  const [loadedImage, setLoadedImage] = useState<{ imageId: string; uri: string } | null>(null);

  useEffect(() => {
    if (!imageId) return;
    const image = { projectId, imageId, size };
    let isCurrent = true;

    const showStoredImage = async (): Promise<boolean> => {
      // The other size stands in for a thumbnail that is not uploaded yet, or for an unfinished download.
      const uri =
        (await loadImageUri(image)) ?? (await loadImageUri({ ...image, size: getOtherSize(size) }));
      if (uri && isCurrent) setLoadedImage({ imageId, uri });
      return getLoadedImageUri(image) !== null || (uri !== null && size === "thumbnail");
    };
    const loadImage = async (): Promise<void> => {
      if ((await showStoredImage()) || !isOnline || !isCurrent) return;
      await cacheImage(image);
      await showStoredImage();
    };

    // The frame keeps its diagram after a failure, and the next reconnect tries again.
    if (!getLoadedImageUri(image)) loadImage().catch(() => {});
    return () => {
      isCurrent = false;
    };
  }, [projectId, imageId, size, isOnline]);

  const stateUri = loadedImage && loadedImage.imageId === imageId ? loadedImage.uri : null;
  const uri = (imageId && getLoadedImageUri({ projectId, imageId, size })) || stateUri;
  return useMemo(() => (uri ? { uri } : null), [uri]);
}
