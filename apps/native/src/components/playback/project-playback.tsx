import { renderShotThumbnail } from "@/components/board/project-timeline";
import { ShotFrame } from "@/components/frame/shot-frame";
import { PlaybackScreen } from "@/components/playback/playback-screen";
import { useGoBack } from "@/hooks/use-go-back";
import { useProject } from "@/hooks/use-project";
import { useShots } from "@/hooks/use-shots";
import { buildClips } from "@/lib/board/timeline";
import { getDisplayNumber } from "@/lib/shots/numbering";

function renderShotFrame(shotId: string) {
  return <ShotFrame shotId={shotId} size="full" className="flex-1" />;
}

export function ProjectPlayback({ initialShotId }: { initialShotId?: string }) {
  const project = useProject();
  const goBack = useGoBack();
  const shots = useShots().map((shot, index) => ({
    ...shot,
    number: getDisplayNumber(project, shot, index),
  }));

  return (
    <PlaybackScreen
      clips={buildClips(shots)}
      aspectRatio={project.aspectRatio}
      initialShotId={initialShotId}
      renderFrame={renderShotFrame}
      renderThumbnail={renderShotThumbnail}
      onClose={goBack}
    />
  );
}
