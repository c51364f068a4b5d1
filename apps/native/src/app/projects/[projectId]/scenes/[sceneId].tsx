import { useLocalSearchParams } from "expo-router";

import { SceneSheet } from "@/components/plan/scene-sheet";

export default function SceneScreen() {
  const { sceneId, dayId } = useLocalSearchParams<{ sceneId: string; dayId?: string }>();
  return <SceneSheet sceneId={sceneId} dayId={dayId} />;
}
