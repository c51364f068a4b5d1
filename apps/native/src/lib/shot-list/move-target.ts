import type { ShotListItem } from "@/lib/shot-list/list-items";

export type MoveTarget = { afterShotId: string | null; sceneId: string | null };

/** Returns the position and scene of the shot at index `from` after a drag to index `to`. */
export function getDragTarget(
  items: readonly ShotListItem[],
  from: number,
  to: number,
): MoveTarget {
  const draggedItem = items[from];
  const otherItems = items.filter((item) => item !== draggedItem);
  const itemsAbove = otherItems.slice(0, to);
  const itemAbove = itemsAbove.at(-1);
  const itemBelow = otherItems.at(to);

  // The table has no scene headers, so a row on the boundary of its own scene stays in it.
  const isAboveOwnScene = itemBelow?.type === "shot" && itemBelow.sceneId === draggedItem.sceneId;
  return {
    afterShotId: itemsAbove.findLast((item) => item.type === "shot")?.shotId ?? null,
    sceneId: !itemAbove || isAboveOwnScene ? draggedItem.sceneId : itemAbove.sceneId,
  };
}

/** Returns the id after which `id` lands when moved by `step`: null for the start, undefined past an end. */
export function getStepAnchor(
  ids: readonly string[],
  id: string,
  step: -1 | 1,
): string | null | undefined {
  const index = ids.indexOf(id);
  if (step === 1) return ids[index + 1];
  return index === 1 ? null : ids[index - 2];
}
