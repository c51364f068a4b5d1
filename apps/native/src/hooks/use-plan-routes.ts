import { useRouter } from "expo-router";

import { useProjectId } from "@/hooks/use-project";
import { NEW_ROW_ID } from "@/lib/plan/fields";

type DayRoute = "days" | "day-scenes" | "call-sheet" | "location" | "weather" | "time-zone";

type PlanRoutes = {
  openDayRoute: (route: DayRoute, dayId: string) => void;
  openScene: (sceneId: string) => void;
  openNewScene: (dayId?: string) => void;
  openCrewCall: (dayId: string, crewCallId: string) => void;
  openShot: (shotId: string) => void;
};

export function usePlanRoutes(): PlanRoutes {
  const router = useRouter();
  const projectId = useProjectId();
  const basePath = `/projects/${projectId}` as const;

  return {
    openDayRoute: (route, dayId) => router.push(`${basePath}/${route}/${dayId}`),
    openScene: (sceneId) => router.push(`${basePath}/scenes/${sceneId}`),
    openNewScene: (dayId) =>
      router.push({
        pathname: "/projects/[projectId]/scenes/[sceneId]",
        params: { projectId, sceneId: NEW_ROW_ID, dayId },
      }),
    openCrewCall: (dayId, crewCallId) =>
      router.push(`${basePath}/crew/${crewCallId}?dayId=${dayId}`),
    // iOS would present a pushed screen behind the scene's sheet.
    openShot: (shotId) => router.replace(`${basePath}/shots/${shotId}`),
  };
}
