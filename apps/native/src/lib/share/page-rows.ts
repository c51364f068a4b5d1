import type { AspectRatio } from "@/lib/api/types";
import { getColumnCount } from "@/lib/board/grid";
import { parseAspectRatio } from "@/lib/frame/aspect-ratio";
import type { SharedScene, SharedShot, SharedStoryboard } from "@/lib/share/shared-storyboard";

/** A heading's `scene` is undefined for shots without a scene. */
export type PageRow =
  | { type: "heading"; key: string; scene: SharedScene | undefined }
  | { type: "cards"; key: string; shots: SharedShot[] };

const SINGLE_COLUMN_MAX_WIDTH = 520;

/** A client reads each card in full, so a phone shows landscape frames in one column. */
export function getPageColumnCount(width: number, aspectRatio: AspectRatio): number {
  const isLandscape = parseAspectRatio(aspectRatio) > 1;
  return isLandscape && width < SINGLE_COLUMN_MAX_WIDTH ? 1 : getColumnCount(width);
}

/** Splits the shots into rows of `columnCount`, with a heading wherever the scene changes. */
export function buildPageRows(
  { scenes, shots }: Pick<SharedStoryboard, "scenes" | "shots">,
  columnCount: number,
): PageRow[] {
  const scenesById = new Map<string | null, SharedScene>(scenes.map((scene) => [scene.id, scene]));
  const rows: PageRow[] = [];
  let sceneId: string | null = null;

  for (const shot of shots) {
    if (shot.sceneId !== sceneId) {
      sceneId = shot.sceneId;
      rows.push({ type: "heading", key: `heading-${shot.id}`, scene: scenesById.get(sceneId) });
    }
    const lastRow = rows.at(-1);
    if (lastRow?.type === "cards" && lastRow.shots.length < columnCount) lastRow.shots.push(shot);
    else rows.push({ type: "cards", key: shot.id, shots: [shot] });
  }
  return rows;
}
