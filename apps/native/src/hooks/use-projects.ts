import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ProjectSummary } from "@/lib/api/types";
import { projectsQueryOptions } from "@/lib/sync/projects-query";

/** Offline, `data` holds the stored list while `error` is set. */
export function useProjects(): UseQueryResult<ProjectSummary[]> {
  return useQuery(projectsQueryOptions);
}
