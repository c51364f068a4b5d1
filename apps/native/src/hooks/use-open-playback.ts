import { router } from "expo-router";

import { useProjectId } from "@/hooks/use-project";

export function useOpenPlayback(): (shotId?: string) => void {
  const projectId = useProjectId();

  return (shotId) =>
    router.navigate({ pathname: "/projects/[projectId]/playback", params: { projectId, shotId } });
}
