import { type Atom, useAtomValueRawSync } from "jotai";
import { use } from "react";

import type { ProjectAtoms } from "@/lib/sync/project-atoms";
import { ProjectContext, type ProjectData } from "@/lib/sync/project-context";

export function useProjectData(): ProjectData {
  const data = use(ProjectContext);
  if (!data) throw new Error("Project hooks must be called inside <ProjectProvider>.");
  return data;
}

export function useProjectAtom<T>(getAtom: (atoms: ProjectAtoms) => Atom<T>): T {
  // `useAtomValue` renders twice when its atom changes, as it does in each recycled list cell.
  return useAtomValueRawSync(getAtom(useProjectData().atoms));
}
