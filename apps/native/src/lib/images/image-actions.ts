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

function showError(key: "imageLimitReached" | "invalidImage" | "localWriteFailed"): void {
  toast.error(i18n.t(key, { ns: "errors" }));
}

export function removeImage(account: AccountData, projectId: string, imageId: string): void {
  // A pending upload may be on the server already, if only its response was lost.
  const hasFailed = account.uploads.items.some(({ id, failure }) => id === imageId && failure);
  const operation = { kind: "delete", table: "images", rowId: imageId } as const;
  if (!hasFailed && !enqueueOperation(account.engine.getProject(projectId), operation)) return;

  account.uploads.remove(imageId);
  for (const size of IMAGE_SIZES)
    void deleteFile(getImagePath(account.userId, { projectId, imageId, size }));
}

export function createImageActions(
  account: AccountData,
  { projectId }: ProjectSync,
  atoms: ProjectAtoms,
) {
  async function addImage(shotId: string, uri: string): Promise<void> {
    const image = await resizeImage(uri).catch(() => null);
    if (!image) return showError("invalidImage");

    try {
      const id = randomUUID();
      await importFile(
        getImagePath(account.userId, { projectId, imageId: id, size: "full" }),
        image.uri,
      );
      account.uploads.add({ id, projectId, shotId, width: image.width, height: image.height });
    } catch {
      showError("localWriteFailed");
    }
  }

  return {
    /** Resolves when the images are stored on this device. It never rejects: failures are shown to the user. */
    async addImages(shotId: string, assets: readonly { uri: string }[]): Promise<void> {
      // One at a time, because each decoded photo takes tens of megabytes.
      for (const { uri } of assets) {
        if (getDefaultStore().get(atoms.getShotImages(shotId)).length >= MAX_IMAGES_PER_SHOT)
          return showError("imageLimitReached");
        await addImage(shotId, uri);
      }
    },
    removeImage: (imageId: string) => removeImage(account, projectId, imageId),
    retryImage: (imageId: string) => account.uploads.retry(imageId),
  };
}
