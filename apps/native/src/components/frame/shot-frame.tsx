import { Frame, type FrameProps } from "@/components/frame/frame";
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

export function ShotFrame({ shotId, size, imageIndex = 0, isCropped, ...props }: ShotFrameProps) {
  const project = useProject();
  const shot = useShot(shotId);
  const image = useShotImages(shotId).at(imageIndex);
  const source = useImageSource({ projectId: project.id, imageId: image?.id, size });

  if (!shot) return null;
  return (
    <Frame
      source={source}
      shotSize={shot.shotSize}
      aspectRatio={isCropped ? undefined : project.aspectRatio}
      {...props}
    />
  );
}
