import { useQuery } from "@tanstack/react-query";

import { useProjects } from "@/hooks/use-projects";
import { entitlementQuery } from "@/lib/billing/entitlement";

export type ProjectUsage = { used: number; limit: number };

/** Returns the owned projects against the free limit, or null for Pro and while it is unknown. */
export function useProjectUsage(): ProjectUsage | null {
  const { data: entitlement } = useQuery(entitlementQuery);
  const { data: projects } = useProjects();

  if (entitlement?.tier !== "free" || !projects) return null;
  const used = projects.filter((project) => project.role === "owner").length;
  return { used, limit: entitlement.freeProjectLimit };
}
