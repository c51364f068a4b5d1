import { getDefaultStore } from "jotai";
import { useEffect } from "react";

import { getIsOnline, isOnlineAtom } from "@/lib/connection-state";
import { ImagePrefetcher } from "@/lib/images/image-prefetcher";
import type { ProjectData } from "@/lib/sync/project-context";

export function useImagePrefetch({ projectId, atoms }: ProjectData): void {
  useEffect(() => {
    const store = getDefaultStore();
    const imagesAtom = atoms.tables.images.list;
    const prefetcher = new ImagePrefetcher(projectId);
    const updateImageIds = (): void =>
      prefetcher.setImageIds(store.get(imagesAtom).map(({ id }) => id));

    updateImageIds();
    const unsubscribeFromImages = store.sub(imagesAtom, updateImageIds);
    const unsubscribeFromConnection = store.sub(
      isOnlineAtom,
      () => getIsOnline() && prefetcher.resume(),
    );
    return () => {
      unsubscribeFromImages();
      unsubscribeFromConnection();
      prefetcher.stop();
    };
  }, [projectId, atoms]);
}
