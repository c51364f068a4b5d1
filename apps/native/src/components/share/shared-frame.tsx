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

interface SharedFrameProps extends Pick<FrameProps, "aspectRatio" | "className"> {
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
  const aspectRatio = size === "full" ? storyboard.aspectRatio : undefined;

  return (shotId) => {
    const shot = shotsById.get(shotId);
    if (!shot) return null;
    return (
      <SharedFrame
        token={token}
        shot={shot}
        size={size}
        aspectRatio={aspectRatio}
        className="flex-1"
      />
    );
  };
}
