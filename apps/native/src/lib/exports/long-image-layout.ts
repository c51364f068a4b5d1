import type { AspectRatio } from "@/lib/api/types";
import type { ExportShot } from "@/lib/exports/export-data";
import { parseAspectRatio } from "@/lib/frame/aspect-ratio";
import { countCodePoints } from "@/utils/count-code-points";

// In points. A part is as wide as a phone, so its text is readable in a chat without zooming.
export const PART_WIDTH = 400;
export const PART_PADDING = 16;
export const ROW_GAP = 12;
export const OUTPUT_SCALE = 2;
export const CONTENT_FONT = { fontSize: 15, lineHeight: 20 };
export const DIALOGUE_FONT = { fontSize: 13, lineHeight: 18 };

// iOS returns a blank image from about 8,000 px of height.
export const MAX_PART_HEIGHT_PX = 4000;
const HEADER_AND_FOOTER_HEIGHT = 200;
const SCENE_HEADER_HEIGHT = 44;
const METADATA_HEIGHT = 44;
const ASCII_WIDTH_EM = 0.6;

export function getFrameSize(aspectRatio: AspectRatio): { width: number; height: number } {
  const ratio = parseAspectRatio(aspectRatio);
  const width = ratio > 1 ? 168 : 108;
  return { width, height: Math.round(width / ratio) };
}

/** Counts every character outside ASCII as full-width. */
function estimateWidthEm(line: string): number {
  const asciiCount = line.match(/[ -~]/g)?.length ?? 0;
  return asciiCount * ASCII_WIDTH_EM + countCodePoints(line) - asciiCount;
}

/** `getOutputSize` scales down a part that turns out taller than this estimate. */
function estimateTextHeight(text: string, width: number, font: typeof CONTENT_FONT): number {
  if (text === "") return 0;
  const lineLength = Math.floor(width / font.fontSize);
  const lineCounts = text
    .split("\n")
    .map((line) => Math.floor(estimateWidthEm(line) / lineLength) + 1);
  return lineCounts.reduce((sum, count) => sum + count) * font.lineHeight;
}

function estimateRowHeight(shot: ExportShot, aspectRatio: AspectRatio): number {
  const frame = getFrameSize(aspectRatio);
  const textWidth = PART_WIDTH - 2 * PART_PADDING - frame.width - ROW_GAP;
  const textHeight =
    METADATA_HEIGHT +
    estimateTextHeight(shot.content || " ", textWidth, CONTENT_FONT) +
    estimateTextHeight(shot.dialogue, textWidth, DIALOGUE_FONT);
  return Math.max(frame.height, textHeight) + ROW_GAP;
}

/** Splits `shots` into parts of at most MAX_PART_HEIGHT_PX. A taller shot gets a part of its own. */
export function splitIntoParts(
  shots: readonly ExportShot[],
  aspectRatio: AspectRatio,
): ExportShot[][] {
  const availableHeight = MAX_PART_HEIGHT_PX / OUTPUT_SCALE - HEADER_AND_FOOTER_HEIGHT;
  const parts: ExportShot[][] = [];
  let usedHeight = Infinity;
  shots.forEach((shot, index) => {
    const rowHeight = estimateRowHeight(shot, aspectRatio);
    const headerHeight = shots[index - 1]?.scene === shot.scene ? 0 : SCENE_HEADER_HEIGHT;
    if (usedHeight + headerHeight + rowHeight > availableHeight) {
      parts.push([shot]);
      usedHeight = SCENE_HEADER_HEIGHT + rowHeight;
    } else {
      parts[parts.length - 1].push(shot);
      usedHeight += headerHeight + rowHeight;
    }
  });
  return parts;
}

/** Returns the pixel size of a part that is `height` points tall, scaled down if it is over the limit. */
export function getOutputSize(height: number): { width: number; height: number } {
  const scale = Math.min(OUTPUT_SCALE, MAX_PART_HEIGHT_PX / height);
  return { width: Math.round(PART_WIDTH * scale), height: Math.round(height * scale) };
}
