import { isRemaining, type RunShot } from "@/lib/on-set/run";

/** The open page. `index` is its position in the run when it was opened. */
export interface Cursor {
  shotId: string;
  index: number;
}

export interface ProgressTick {
  isCompleted: boolean;
  isCurrent: boolean;
}

/** Returns the first remaining shot's id, or the first completed one's when none remains. */
export function findInitialShotId(shots: readonly RunShot[]): string | undefined {
  return (shots.find(isRemaining) ?? shots.find((shot) => shot.status === "shot"))?.id;
}

/**
 * Returns the ids of the shots that are not dropped. The shot at `cursor` always keeps a page,
 * even when dropped, deleted or rescheduled, so that a tap never lands on another shot.
 */
export function getPageIds(shots: readonly RunShot[], cursor: Cursor | null): string[] {
  const pageIds = shots
    .filter((shot) => shot.status !== "dropped" || shot.id === cursor?.shotId)
    .map((shot) => shot.id);
  if (cursor && !pageIds.includes(cursor.shotId)) pageIds.splice(cursor.index, 0, cursor.shotId);
  return pageIds;
}

/** Returns the first remaining shot after page `index`, wrapping around to skipped ones. */
export function findNextShotId(
  pageIds: readonly string[],
  index: number,
  remainingIds: ReadonlySet<string>,
): string | undefined {
  return (
    pageIds.find((shotId, pageIndex) => pageIndex > index && remainingIds.has(shotId)) ??
    pageIds.find((shotId, pageIndex) => pageIndex < index && remainingIds.has(shotId))
  );
}

/** Returns one tick for each shot that is not dropped, merged into at most `maxCount` ticks. */
export function buildProgressTicks(
  shots: readonly RunShot[],
  currentShotId: string | undefined,
  maxCount: number,
): ProgressTick[] {
  const countedShots = shots.filter((shot) => shot.status !== "dropped");
  const shotsPerTick = Math.max(Math.ceil(countedShots.length / maxCount), 1);

  return Array.from({ length: Math.ceil(countedShots.length / shotsPerTick) }, (_, index) => {
    const tickShots = countedShots.slice(index * shotsPerTick, (index + 1) * shotsPerTick);
    return {
      isCompleted: !tickShots.some(isRemaining),
      isCurrent: tickShots.some((shot) => shot.id === currentShotId),
    };
  });
}
