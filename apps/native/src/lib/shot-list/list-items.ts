import type { Shot } from "@/lib/api/types";
import { hasSameItems } from "@/utils/is-equal";

type ListedShot = Pick<Shot, "id" | "sceneId" | "dialogue">;

/** Holds only what decides the list's structure, so that most edits leave the items unchanged. */
export type ShotListItem = {
  type: "sceneHeader" | "shot";
  /** For a scene header, the first shot under it. */
  shotId: string;
  sceneId: string | null;
  hasDialogue: boolean;
  isSceneStart: boolean;
};

export function getItemKey(item: ShotListItem): string {
  return item.type === "shot" ? item.shotId : `${item.type}:${item.shotId}`;
}

/** Returns the index of the row of shot `shotId`, or -1. */
export function findShotIndex(items: readonly ShotListItem[], shotId: string | undefined): number {
  return shotId ? items.findLastIndex((item) => item.shotId === shotId) : -1;
}

/** A project in which no shot has a scene gets no headers. */
export function buildListItems(
  shots: readonly ListedShot[],
  hasSceneHeaders: boolean,
): ShotListItem[] {
  const needsHeaders = hasSceneHeaders && shots.some((shot) => shot.sceneId !== null);
  const items: ShotListItem[] = [];

  for (const { id: shotId, sceneId, dialogue } of shots) {
    const isSceneStart = items.at(-1)?.sceneId !== sceneId;
    if (isSceneStart && needsHeaders) {
      items.push({ type: "sceneHeader", shotId, sceneId, hasDialogue: false, isSceneStart });
    }
    items.push({ type: "shot", shotId, sceneId, hasDialogue: dialogue !== "", isSceneStart });
  }
  return items;
}

function areItemsEqual(a: ShotListItem | undefined, b: ShotListItem): boolean {
  return (
    a?.shotId === b.shotId &&
    a.type === b.type &&
    a.sceneId === b.sceneId &&
    a.hasDialogue === b.hasDialogue &&
    a.isSceneStart === b.isSceneStart
  );
}

/** Returns `items` with the identity of each unchanged item, and of an unchanged array, kept. */
export function reuseItems(previousItems: ShotListItem[], items: ShotListItem[]): ShotListItem[] {
  const reusedItems = items.map((item, index) =>
    areItemsEqual(previousItems[index], item) ? previousItems[index] : item,
  );
  return hasSameItems(previousItems, reusedItems) ? previousItems : reusedItems;
}
