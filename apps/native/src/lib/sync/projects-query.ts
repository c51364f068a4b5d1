import { queryOptions } from "@tanstack/react-query";

import { api, unwrapResponse } from "@/lib/api/client";
import type { ProjectSummary } from "@/lib/api/types";
import { queryClient } from "@/lib/query-client";
import { calculateTotals } from "@/lib/shots/totals";
import { type AccountData, getAccountData, PROJECTS_QUERY_KEY } from "@/lib/sync/account-data";
import { getStoredProjectIds, markProjectStored } from "@/lib/sync/local-data";
import type { ProjectSync } from "@/lib/sync/project-sync";

/** A stored project that is not listed gets a fetch, whose 404 clears its rows and images. */
function checkUnlistedProjects({ userId, engine }: AccountData, projects: ProjectSummary[]): void {
  const listedIds = new Set(projects.map(({ id }) => id));
  for (const projectId of getStoredProjectIds(userId)) {
    if (!listedIds.has(projectId)) void engine.getProject(projectId).refresh();
  }
  // Their cover images are about to be stored.
  for (const projectId of listedIds) markProjectStored(userId, projectId);
}

export const projectsQueryOptions = queryOptions({
  queryKey: PROJECTS_QUERY_KEY,
  queryFn: async (): Promise<ProjectSummary[]> => {
    const account = getAccountData();
    const projects = await unwrapResponse(api.GET("/projects"));
    if (account && account === getAccountData()) checkUnlistedProjects(account, projects);
    return projects;
  },
  meta: { persist: true },
});

export function invalidateProjects(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: PROJECTS_QUERY_KEY });
}

/** Copies a project's local state into the project list, which otherwise lacks its pending edits. */
export function updateProjectSummary({ projectId, view }: ProjectSync): void {
  const project = view.tables.projects.get(projectId);
  if (!project) return;

  const { shotCount, completedShotCount, durationSec } = calculateTotals(
    view.tables.shots.getLive(),
  );
  const values = {
    title: project.title,
    aspectRatio: project.aspectRatio,
    shotCount,
    completedShotCount,
    durationSec,
  };
  queryClient.setQueryData(projectsQueryOptions.queryKey, (projects) =>
    projects?.map((summary) => (summary.id === projectId ? { ...summary, ...values } : summary)),
  );
}
