import { useRef } from "react";
import { z } from "zod";

import { useProjectId } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useStoredState } from "@/hooks/use-stored-state";
import type { StoredImage } from "@/lib/images/image-actions";
import { limitImages, type PickedImage } from "@/lib/shot-entry/pick-images";

const storedImagesSchema = z.array(
  z.object({ id: z.string(), width: z.number(), height: z.number() }),
);

export type EntryImages = {
  images: StoredImage[];
  attachImages: (images: PickedImage[]) => Promise<void>;
  detachImage: (imageId: string) => void;
  /** Gives the images to the saved shot, including any that are still being resized. */
  moveImagesToShot: (shotId: string) => void;
};

/** The images of the entry row. They are stored on the device as soon as they are attached. */
export function useEntryImages(): EntryImages {
  const { storeImage, uploadImage, deleteStoredImage } = useProjectActions();
  const key = `shot-entry-images.${useProjectId()}`;
  const { value, getLatestValue, setValue } = useStoredState(key, storedImagesSchema, () => []);
  // One object for each entry row. It gets its `shotId` when the row is saved.
  const rowRef = useRef<{ shotId?: string }>({});

  async function attachImages(pickedImages: PickedImage[]): Promise<void> {
    const row = rowRef.current;
    for (const { uri } of limitImages(pickedImages, getLatestValue().length)) {
      const image = await storeImage(uri);
      if (image && row.shotId) uploadImage(row.shotId, image);
      else if (image) setValue([...getLatestValue(), image]);
    }
  }

  function detachImage(imageId: string): void {
    setValue(getLatestValue().filter(({ id }) => id !== imageId));
    deleteStoredImage(imageId);
  }

  function moveImagesToShot(shotId: string): void {
    rowRef.current.shotId = shotId;
    rowRef.current = {};
    if (getLatestValue().length === 0) return;
    // An image that could not be queued stays in the entry row.
    setValue(getLatestValue().filter((image) => !uploadImage(shotId, image)));
  }

  return { images: value, attachImages, detachImage, moveImagesToShot };
}
