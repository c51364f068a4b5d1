import { randomUUID } from "expo-crypto";
import { getDefaultStore } from "jotai";

import { i18n } from "@/lib/i18n";
import { deleteFile, importFile } from "@/lib/images/file-store";
import { getImagePath, IMAGE_SIZES } from "@/lib/images/image-path";
import { resizeImage } from "@/lib/images/resize-image";
import { MAX_IMAGES_PER_SHOT } from "@/lib/shots/fields";
import type { AccountData } from "@/lib/sync/account-data";
import type { ProjectAtoms } from "@/lib/sync/project-atoms";
import type { ProjectSync } from "@/lib/sync/project-sync";
import { enqueueOperation } from "@/lib/sync/row-actions";
import { toast } from "@/lib/toast";

export type StoredImage = { id: string; width: number; height: number };

function showError(key: "imageLimitReached" | "invalidImage" | "localWriteFailed"): void {
  toast.error(i18n.t(key, { ns: "errors" }));
}

function deleteImageFiles({ userId }: AccountData, projectId: string, imageId: string): void {
  for (const size of IMAGE_SIZES)
    void deleteFile(getImagePath(userId, { projectId, imageId, size }));
}

export function removeImage(account: AccountData, projectId: string, imageId: string): void {
  // A pending upload may be on the server already, if only its response was lost.
  const hasFailed = account.uploads.items.some(({ id, failure }) => id === imageId && failure);
  const operation = { kind: "delete", table: "images", rowId: imageId } as const;
  if (!hasFailed && !enqueueOperation(account.engine.getProject(projectId), operation)) return;

  account.uploads.remove(imageId);
  deleteImageFiles(account, projectId, imageId);
}

export function createImageActions(
  account: AccountData,
  { projectId }: ProjectSync,
  atoms: ProjectAtoms,
) {
  /** Resizes the image at `uri` and stores it on this device. Returns null after showing an error. */
  async function storeImage(uri: string): Promise<StoredImage | null> {
    const image = await resizeImage(uri).catch(() => null);
    if (!image) {
      showError("invalidImage");
      return null;
    }

    try {
      const id = randomUUID();
      await importFile(
        getImagePath(account.userId, { projectId, imageId: id, size: "full" }),
        image.uri,
      );
      return { id, width: image.width, height: image.height };
    } catch {
      showError("localWriteFailed");
      return null;
    }
  }

  /** Queues the upload. Returns false after showing an error. */
  function uploadImage(shotId: string, image: StoredImage): boolean {
    try {
      account.uploads.add({ ...image, projectId, shotId });
      return true;
    } catch {
      showError("localWriteFailed");
      return false;
    }
  }

  return {
    storeImage,
    uploadImage,
    deleteStoredImage: (imageId: string) => deleteImageFiles(account, projectId, imageId),
    /** Resolves when the images are stored on this device. It never rejects: failures are shown to the user. */
    async addImages(shotId: string, assets: readonly { uri: string }[]): Promise<void> {
      // One at a time, because each decoded photo takes tens of megabytes.
      for (const { uri } of assets) {
        if (getDefaultStore().get(atoms.getShotImages(shotId)).length >= MAX_IMAGES_PER_SHOT)
          return showError("imageLimitReached");
        const image = await storeImage(uri);
        if (image) uploadImage(shotId, image);
      }
    },
    removeImage: (imageId: string) => removeImage(account, projectId, imageId),
    retryImage: (imageId: string) => account.uploads.retry(imageId),
  };
}
