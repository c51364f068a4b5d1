import { Timeline } from "@/components/board/timeline";
import { ShotFrame } from "@/components/frame/shot-frame";
import { useOpenPlayback } from "@/hooks/use-open-playback";
import { useShotOutlines } from "@/hooks/use-shot-outlines";
import { buildClips } from "@/lib/board/timeline";

export function renderShotThumbnail(shotId: string) {
  return (
    <ShotFrame
      shotId={shotId}
      size="thumbnail"
      isCropped
      hasDiagram={false}
      className="bg-selected flex-1"
    />
  );
}

/** The open project's timeline. Pressing a segment plays the storyboard from there. */
export function ProjectTimeline({ className }: { className?: string }) {
  const clips = buildClips(useShotOutlines());
  const openPlayback = useOpenPlayback();

  return (
    <Timeline
      clips={clips}
      renderThumbnail={renderShotThumbnail}
      onPressShot={openPlayback}
      className={className}
    />
  );
}
