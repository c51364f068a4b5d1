import { Frame, type FrameProps } from "@/components/frame/frame";
import { useIsOnline } from "@/hooks/use-connection";
import { useImageSource, useShotImages } from "@/hooks/use-images";
import { useProject } from "@/hooks/use-project";
import { useShot } from "@/hooks/use-shots";

interface ShotFrameProps extends Pick<
  FrameProps,
  "hasDiagram" | "className" | "style" | "children"
> {
  shotId: string;
  size: "thumbnail" | "full";
  imageIndex?: number;
  /** Takes both dimensions from `className` or `style` instead of the project's aspect ratio. */
  isCropped?: boolean;
}

export function ShotFrame({
  shotId,
  size,
  imageIndex = 0,
  isCropped,
  hasDiagram = true,
  ...props
}: ShotFrameProps) {
  const project = useProject();
  const shot = useShot(shotId);
  const image = useShotImages(shotId).at(imageIndex);
  const source = useImageSource({ projectId: project.id, imageId: image?.id, size });
  // A diagram would show for only a frame or two before its image replaced it.
  const isImageLoading = useIsOnline() && image !== undefined && source === null;

  if (!shot) return null;
  return (
    <Frame
      source={source}
      shotSize={shot.shotSize}
      aspectRatio={isCropped ? undefined : project.aspectRatio}
      hasDiagram={hasDiagram && !isImageLoading}
      {...props}
    />
  );
}
