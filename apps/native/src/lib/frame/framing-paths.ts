import type { AspectRatio, ShotSize } from "@/lib/api/types";
import { parseAspectRatio } from "@/lib/frame/aspect-ratio";
import { getFramingShapes, type Shape } from "@/lib/frame/framing-shapes";

/** SVG attribute values. The app and the printed documents draw the same three paths. */
export interface FramingPaths {
  viewBox: string;
  grid: string;
  subject: string;
  cutouts: string;
  /** Applies to `subject` and `cutouts`. */
  transform: string;
}

const VIEW_BOX_HEIGHT = 100;

function toUnits(frameFraction: number): number {
  return Math.round(frameFraction * VIEW_BOX_HEIGHT * 100) / 100;
}

function formatShape({ centerX, top, width, height, radius }: Shape): string {
  const r = toUnits(radius);
  const edgeX = toUnits(width - 2 * radius);
  const edgeY = toUnits(height - 2 * radius);
  const arc = `a${r} ${r} 0 0 1`;
  return (
    `M${toUnits(centerX - width / 2 + radius)} ${toUnits(top)}` +
    `h${edgeX}${arc} ${r} ${r}v${edgeY}${arc} ${-r} ${r}` +
    `h${-edgeX}${arc} ${-r} ${-r}v${-edgeY}${arc} ${r} ${-r}z`
  );
}

export function getFramingPaths(shotSize: ShotSize, aspectRatio: AspectRatio): FramingPaths {
  const frameWidth = parseAspectRatio(aspectRatio);
  const { subject, cutouts, rotationDeg } = getFramingShapes(shotSize, frameWidth);
  const width = toUnits(frameWidth);
  const left = -width / 2;
  const columns = [-1 / 6, 1 / 6].map((x) => `M${toUnits(x * frameWidth)} 0v${VIEW_BOX_HEIGHT}`);
  const rows = [1 / 3, 2 / 3].map((y) => `M${left} ${toUnits(y)}h${width}`);

  return {
    viewBox: `${left} 0 ${width} ${VIEW_BOX_HEIGHT}`,
    grid: [...columns, ...rows].join(""),
    subject: subject.map(formatShape).join(""),
    cutouts: cutouts.map(formatShape).join(""),
    transform: `rotate(${rotationDeg} 0 ${VIEW_BOX_HEIGHT / 2})`,
  };
}
