import { router } from "expo-router";

import { PlaybackScreen } from "@/components/playback/playback-screen";
import { createFrameRenderer, type SharedStoryboardProps } from "@/components/share/shared-frame";
import { buildClips } from "@/lib/board/timeline";

export function SharedPlayback({
  token,
  storyboard,
  initialShotId,
}: SharedStoryboardProps & { initialShotId: string }) {
  return (
    <PlaybackScreen
      clips={buildClips(storyboard.shots)}
      aspectRatio={storyboard.aspectRatio}
      initialShotId={initialShotId}
      renderFrame={createFrameRenderer({ token, storyboard }, "full")}
      renderThumbnail={createFrameRenderer({ token, storyboard }, "thumbnail")}
      onClose={() => (router.canGoBack() ? router.back() : router.replace(`/share/${token}`))}
    />
  );
}
