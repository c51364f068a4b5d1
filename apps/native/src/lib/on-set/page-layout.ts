import type { AspectRatio } from "@/lib/api/types";
import { fitFrame, parseAspectRatio, type Size } from "@/lib/frame/aspect-ratio";

export interface PageLayout {
  /**
   * stacked: the frame above the details. split: a portrait frame beside the details.
   * wide: the frame beside both the details and the controls.
   */
  kind: "stacked" | "split" | "wide";
  frame: Size;
  isCompact: boolean;
}

export const SIDE_PANEL_WIDTH = 400;

const WIDE_MIN_WIDTH = 640;
const COMPACT_MAX_HEIGHT = 640;
const MIN_FRAME_HEIGHT = 120;
const SPLIT_FRAME_WIDTH_FRACTION = 0.6;
const SPLIT_MIN_DETAILS_WIDTH = 172;
const GUTTER = 16;
const WIDE_PADDING = 24;
// The next-shot hint, the take buttons and "Mark shot", with their spacing.
const CONTROLS_HEIGHT = { regular: 256, compact: 204 };
// One line each of heading, content and dialogue, and the camera fields. More than that scrolls.
const DETAILS_HEIGHT = { regular: 180, compact: 172 };

/** Gives the frame the space of `page` that the details and the controls leave. */
export function getPageLayout(page: Size, aspectRatio: AspectRatio, fontScale = 1): PageLayout {
  const isCompact = page.height < COMPACT_MAX_HEIGHT;
  const density = isCompact ? "compact" : "regular";
  const bodyHeight = page.height - CONTROLS_HEIGHT[density];
  const createLayout = (kind: PageLayout["kind"], width: number, height: number): PageLayout => ({
    kind,
    frame: fitFrame(aspectRatio, { width, height: Math.max(height, MIN_FRAME_HEIGHT) }),
    isCompact,
  });

  if (page.width >= WIDE_MIN_WIDTH && page.width > page.height) {
    const width = page.width - SIDE_PANEL_WIDTH - WIDE_PADDING * 2;
    return createLayout("wide", width, page.height - WIDE_PADDING);
  }
  if (parseAspectRatio(aspectRatio) < 1) {
    const maxWidth = page.width - GUTTER - SPLIT_MIN_DETAILS_WIDTH;
    const width = Math.min(page.width * SPLIT_FRAME_WIDTH_FRACTION, maxWidth);
    return createLayout("split", width, bodyHeight);
  }

  // A frame spans the page or stays inside the gutters.
  const height = bodyHeight - DETAILS_HEIGHT[density] * fontScale;
  const isFullBleed = height * parseAspectRatio(aspectRatio) >= page.width;
  return createLayout("stacked", page.width - (isFullBleed ? 0 : GUTTER * 2), height);
}
