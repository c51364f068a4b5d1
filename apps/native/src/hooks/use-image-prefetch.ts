import { getDefaultStore } from "jotai";
import { useEffect } from "react";

import { getIsOnline, isOnlineAtom } from "@/lib/connection-state";
import { ImagePrefetcher } from "@/lib/images/image-prefetcher";
import type { ProjectData } from "@/lib/sync/project-context";

// Listing a large project's stored images would delay its first screen.
const PREFETCH_DELAY_MS = 1000;

/** Returns a function that stops. */
function startPrefetch({ projectId, sync, atoms }: ProjectData): () => void {
  const store = getDefaultStore();
  const prefetcher = new ImagePrefetcher(projectId);
  const updateImages = (): void => prefetcher.setImages(sync.view.tables.images.getAll());

  updateImages();
  const unsubscribeFromImages = store.sub(atoms.tables.images.list, updateImages);
  const unsubscribeFromConnection = store.sub(
    isOnlineAtom,
    () => getIsOnline() && prefetcher.resume(),
  );
  return () => {
    unsubscribeFromImages();
    unsubscribeFromConnection();
    prefetcher.stop();
  };
}

export function useImagePrefetch(data: ProjectData, { isEnabled }: { isEnabled: boolean }): void {
  useEffect(() => {
    if (!isEnabled) return;
    let stopPrefetch: (() => void) | undefined;
    const timer = setTimeout(() => (stopPrefetch = startPrefetch(data)), PREFETCH_DELAY_MS);
    return () => {
      clearTimeout(timer);
      stopPrefetch?.();
    };
  }, [data, isEnabled]);
}
