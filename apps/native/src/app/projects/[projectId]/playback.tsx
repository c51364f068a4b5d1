import { useLocalSearchParams } from "expo-router";

import { ProjectPlayback } from "@/components/playback/project-playback";

export default function PlaybackRoute() {
  const { shotId } = useLocalSearchParams<{ shotId?: string }>();

  return <ProjectPlayback initialShotId={shotId} />;
}
