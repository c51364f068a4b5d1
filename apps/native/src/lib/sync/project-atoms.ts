import { atom } from "jotai";
import { selectAtom } from "jotai/utils";

import type { Membership, Project, ReferenceImage } from "@/lib/api/types";
import type { Upload } from "@/lib/images/upload-queue";
import type { AccountData } from "@/lib/sync/account-data";
import { createGroupAtoms, stabilizeList } from "@/lib/sync/group-atoms";
import type { ProjectSync } from "@/lib/sync/project-sync";
import { createShotAtoms } from "@/lib/sync/shot-atoms";
import { createAllTableAtoms, createEngineAtom } from "@/lib/sync/table-atoms";
import { isDeepEqual } from "@/utils/is-equal";
import { memoize } from "@/utils/memoize";

export type UploadState = "pending" | "uploaded" | "failed";
export type ShotImage = Pick<ReferenceImage, "id" | "shotId" | "width" | "height"> & {
  uploadState: UploadState;
};
export type ProjectAtoms = ReturnType<typeof createProjectAtoms>;

function toShotImage(
  { id, shotId, width, height }: ReferenceImage | Upload,
  uploadState: UploadState,
): ShotImage {
  return { id, shotId, width, height, uploadState };
}

function compareMembers(a: Membership, b: Membership): number {
  return (
    Number(b.role === "owner") - Number(a.role === "owner") ||
    a.displayName.localeCompare(b.displayName)
  );
}

export function createProjectAtoms(account: AccountData, sync: ProjectSync) {
  const tables = createAllTableAtoms(account, sync);
  // The last row is kept for screens that are still unmounting after the project's removal.
  const project = selectAtom(
    tables.projects.getRow(sync.projectId),
    (row, lastRow?: Project) => (row ?? lastRow) as Project,
  );

  const uploads = stabilizeList(
    createEngineAtom(account, () =>
      account.uploads.items.filter(({ projectId }) => projectId === sync.projectId),
    ),
  );
  const images = atom((get) => [
    ...get(tables.images.list).map((image) => toShotImage(image, "uploaded")),
    ...get(uploads)
      .filter(({ id }) => !sync.view.tables.images.get(id))
      .map((upload) => toShotImage(upload, upload.failure ? "failed" : "pending")),
  ]);
  const getImageGroup = createGroupAtoms(images, (image) => image.shotId);

  return {
    tables,
    project,
    ...createShotAtoms(tables.shots, project, sync.view.tables.shots),
    status: createEngineAtom(account, () => sync.status),
    error: createEngineAtom(account, () => sync.error),
    members: atom((get) => [...get(tables.memberships.list)].sort(compareMembers)),
    role: atom(
      (get) =>
        get(tables.memberships.list).find(({ userId }) => userId === account.userId)?.role ??
        "viewer",
    ),
    getMember: memoize((userId: string | null) =>
      createEngineAtom(account, () =>
        sync.view.tables.memberships.getAll().find((member) => member.userId === userId),
      ),
    ),
    images,
    getShotImages: memoize((shotId: string) =>
      selectAtom(getImageGroup(shotId), (group) => group, isDeepEqual),
    ),
    getComments: createGroupAtoms(tables.comments.list, (comment) => comment.shotId),
    callSheets: stabilizeList(
      atom((get) =>
        get(tables.callSheets.list).filter((sheet) =>
          get(tables.shootDays.getRow(sheet.shootDayId)),
        ),
      ),
    ),
    getCrewCalls: createGroupAtoms(tables.crewCalls.list, (crewCall) => crewCall.callSheetId),
    getIsRowPending: memoize((id: string) =>
      createEngineAtom(account, () => sync.queue.items.some(({ rowId }) => rowId === id)),
    ),
  };
}
