import { atom } from "jotai";

import type { Upload } from "@/lib/images/upload-queue";
import { accountDataAtom } from "@/lib/sync/account-data";
import type { Mutation, Rejection } from "@/lib/sync/mutation";
import { pendingMutationsAtom, rejectionsAtom, uploadsAtom } from "@/lib/sync/queue-atoms";

export type UnsyncedItem =
  | { kind: "header"; id: "failedSection" | "pendingSection" }
  | { kind: "rejection"; id: string; rejection: Rejection }
  | { kind: "upload"; id: string; upload: Upload }
  /** `error` is set on the first mutation of a queue whose last attempt failed. */
  | { kind: "mutation"; id: string; mutation: Mutation; error: unknown };

function createSection(
  id: "failedSection" | "pendingSection",
  items: UnsyncedItem[],
): UnsyncedItem[] {
  return items.length > 0 ? [{ kind: "header", id }, ...items] : [];
}

function toUploadItem(upload: Upload): UnsyncedItem {
  return { kind: "upload", id: upload.id, upload };
}

export const unsyncedItemsAtom = atom((get): UnsyncedItem[] => {
  const account = get(accountDataAtom);
  if (!account) return [];
  // A request can fail without changing any queue.
  get(account.revisionAtom);

  const mutations = get(pendingMutationsAtom).map((mutation): UnsyncedItem => {
    const { queue, error } = account.engine.getProject(mutation.projectId);
    return {
      kind: "mutation",
      id: mutation.id,
      mutation,
      error: queue.items[0] === mutation ? error : null,
    };
  });
  const rejections = get(rejectionsAtom).map((rejection): UnsyncedItem => ({
    kind: "rejection",
    id: `rejection.${rejection.id}`,
    rejection,
  }));
  const uploads = get(uploadsAtom);

  return [
    ...createSection("failedSection", [
      ...rejections,
      ...uploads.filter(({ failure }) => failure).map(toUploadItem),
    ]),
    ...createSection("pendingSection", [
      ...mutations,
      ...uploads.filter(({ failure }) => !failure).map(toUploadItem),
    ]),
  ];
});
