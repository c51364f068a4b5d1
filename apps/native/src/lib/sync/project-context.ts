import { createContext } from "react";

import { createImageActions } from "@/lib/images/image-actions";
import type { AccountData } from "@/lib/sync/account-data";
import { createProjectAtoms } from "@/lib/sync/project-atoms";
import { getProjectSnapshot } from "@/lib/sync/project-snapshot";
import { createRowActions } from "@/lib/sync/row-actions";

export type ProjectData = ReturnType<typeof createProjectData>;
export type ProjectActions = ProjectData["actions"];

export function createProjectData(account: AccountData, projectId: string) {
  const sync = account.engine.getProject(projectId);
  const atoms = createProjectAtoms(account, sync);
  const actions = {
    ...createRowActions(sync),
    ...createImageActions(account, sync, atoms),
    /** Resolves when the queue is sent and the changes are fetched, or when that fails. Never rejects. */
    refresh: () => sync.refresh(),
    getSnapshot: () => getProjectSnapshot(atoms),
  };
  return { projectId, account, sync, atoms, actions };
}

export const ProjectContext = createContext<ProjectData | null>(null);
