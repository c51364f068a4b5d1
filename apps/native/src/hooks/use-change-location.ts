import { useQuery } from "@tanstack/react-query";

import { getAccountData } from "@/lib/sync/account-data";
import { projectsQueryOptions } from "@/lib/sync/projects-query";

/** Returns the content of the shot, if `shotId` names a loaded one, and the project's title. */
export function useChangeLocation(projectId: string, shotId?: string): string {
  // Each card calls this, so it reads the stored list and never fetches.
  const { data: projects } = useQuery({ ...projectsQueryOptions, enabled: false });
  const tables = getAccountData()?.engine.findProject(projectId)?.view.tables;
  const title =
    tables?.projects.get(projectId)?.title ?? projects?.find(({ id }) => id === projectId)?.title;
  return [shotId && tables?.shots.get(shotId)?.content, title].filter(Boolean).join(" · ");
}
