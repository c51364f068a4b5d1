import { getDefaultStore } from "jotai";
import { useEffect } from "react";

import { getIsOnline, isOnlineAtom } from "@/lib/connection-state";
import { ImagePrefetcher } from "@/lib/images/image-prefetcher";
import type { ProjectData } from "@/lib/sync/project-context";

export function useImagePrefetch({ projectId, sync, atoms }: ProjectData): void {
  useEffect(() => {
    const store = getDefaultStore();
    const imagesAtom = atoms.tables.images.list;
    const prefetcher = new ImagePrefetcher(projectId);
    const updateImages = (): void => prefetcher.setImages(sync.view.tables.images.getAll());

    updateImages();
    const unsubscribeFromImages = store.sub(imagesAtom, updateImages);
    const unsubscribeFromConnection = store.sub(
      isOnlineAtom,
      () => getIsOnline() && prefetcher.resume(),
    );
    return () => {
      unsubscribeFromImages();
      unsubscribeFromConnection();
      prefetcher.stop();
    };
  }, [projectId, sync, atoms]);
}
