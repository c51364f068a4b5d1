import type { AspectRatio, ShotSize } from "@/lib/api/types";
import { getFramingPaths } from "@/lib/frame/framing-paths";

const PRINT_COLORS = { background: "#EEEFF2", grid: "#D9DBE1", subject: "#A3A8B4" };

/** Returns the framing diagram as inline SVG that fills its container, for printed documents. */
export function renderFramingSvg(shotSize: ShotSize, aspectRatio: AspectRatio): string {
  const { viewBox, grid, subject, cutouts, transform } = getFramingPaths(shotSize, aspectRatio);
  return (
    `<svg viewBox="${viewBox}" width="100%" height="100%" preserveAspectRatio="xMidYMid slice" ` +
    `style="display:block;background:${PRINT_COLORS.background}">` +
    `<path d="${grid}" fill="none" stroke="${PRINT_COLORS.grid}"/>` +
    `<g transform="${transform}">` +
    `<path d="${subject}" fill="${PRINT_COLORS.subject}"/>` +
    `<path d="${cutouts}" fill="${PRINT_COLORS.background}" fill-rule="evenodd"/>` +
    `</g></svg>`
  );
}
