import { router } from "expo-router";

export function openShot(projectId: string, shotId: string): void {
  router.push(`/projects/${projectId}/shots/${shotId}`);
}
