import { useProjectAtom, useProjectData } from "@/hooks/use-project-data";
import type { Project, Role } from "@/lib/api/types";

export type Permissions = { role: Role; canEdit: boolean; canTrack: boolean; isOwner: boolean };

const PERMISSIONS: Record<Role, Permissions> = {
  owner: { role: "owner", canEdit: true, canTrack: true, isOwner: true },
  editor: { role: "editor", canEdit: true, canTrack: true, isOwner: false },
  status: { role: "status", canEdit: false, canTrack: true, isOwner: false },
  viewer: { role: "viewer", canEdit: false, canTrack: false, isOwner: false },
};

export function useProjectId(): string {
  return useProjectData().projectId;
}

export function useProject(): Project {
  return useProjectAtom((atoms) => atoms.project);
}

export function usePermissions(): Permissions {
  return PERMISSIONS[useProjectAtom((atoms) => atoms.role)];
}

/** Returns whether the row has a mutation that the server has not confirmed. */
export function useIsRowPending(id: string): boolean {
  return useProjectAtom((atoms) => atoms.getIsRowPending(id));
}
