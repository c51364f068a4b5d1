import type { ReactNode } from "react";

import { Frame, type FrameProps } from "@/components/frame/frame";
import {
  getSharedImageSource,
  type SharedShot,
  type SharedStoryboard,
} from "@/lib/share/shared-storyboard";

export interface SharedStoryboardProps {
  token: string;
  storyboard: SharedStoryboard;
}

interface SharedFrameProps extends Pick<FrameProps, "aspectRatio" | "hasDiagram" | "className"> {
  token: string;
  shot: SharedShot;
  size: "thumbnail" | "full";
}

export function SharedFrame({ token, shot, size, ...props }: SharedFrameProps) {
  return (
    <Frame source={getSharedImageSource(token, shot, size)} shotSize={shot.shotSize} {...props} />
  );
}

/** Returns a `renderFrame` or `renderThumbnail` prop for the timeline and the player. */
export function createFrameRenderer(
  { token, storyboard }: SharedStoryboardProps,
  size: "thumbnail" | "full",
): (shotId: string) => ReactNode {
  const shotsById = new Map(storyboard.shots.map((shot) => [shot.id, shot]));
  const frameProps =
    size === "full"
      ? { aspectRatio: storyboard.aspectRatio, className: "flex-1" }
      : { hasDiagram: false, className: "bg-selected flex-1" };

  return (shotId) => {
    const shot = shotsById.get(shotId);
    return shot && <SharedFrame token={token} shot={shot} size={size} {...frameProps} />;
  };
}
