import { useProjectData } from "@/hooks/use-project-data";
import type { ProjectActions } from "@/lib/sync/project-context";

export function useProjectActions(): ProjectActions {
  return useProjectData().actions;
}
