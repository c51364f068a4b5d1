import type { AspectRatio } from "@/lib/api/types";

export interface Size {
  width: number;
  height: number;
}

/** Returns width ÷ height: 1.777… for "16:9". */
export function parseAspectRatio(aspectRatio: AspectRatio): number {
  const [width, height] = aspectRatio.split(":");
  return Number(width) / Number(height);
}

/** Returns the largest frame of `aspectRatio` that fits inside `bounds`. */
export function fitFrame(aspectRatio: AspectRatio, bounds: Size): Size {
  const ratio = parseAspectRatio(aspectRatio);
  const width = Math.min(bounds.width, bounds.height * ratio);
  return { width, height: width / ratio };
}
