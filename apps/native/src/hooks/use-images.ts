import { useEffect, useMemo, useSyncExternalStore } from "react";

import { useIsOnline } from "@/hooks/use-connection";
import { useProjectAtom } from "@/hooks/use-project-data";
import type { ImageSize } from "@/lib/images/image-path";
import { getImageUri, loadImageUri, subscribeToImageUris } from "@/lib/images/image-uris";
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
  const uri = useSyncExternalStore(subscribeToImageUris, () =>
    imageId ? getImageUri({ projectId, imageId, size }) : null,
  );

  useEffect(() => {
    if (imageId) return loadImageUri({ projectId, imageId, size });
  }, [projectId, imageId, size, isOnline]);

  return useMemo(() => (uri ? { uri } : null), [uri]);
}
