import type { Scene, ShootDay } from "@/lib/api/types";
import type { SceneGroup } from "@/lib/plan/scene-groups";

export type HeaderRow = {
  type: "header";
  key: string;
  day: ShootDay | null;
  dayIndex: number;
  sceneCount: number;
};
export type SceneRow = {
  type: "scene";
  key: string;
  scene: Scene;
  isScheduled: boolean;
  isFirst: boolean;
  isLast: boolean;
};
export type PlanRow = HeaderRow | SceneRow;

/** The arguments that put a scene on day `shootDayId`, after scene `afterId`. */
export type SceneMove = { scene: Scene; shootDayId: string | null; afterId?: string | null };

/** Flattens `groups` into one list, so that a scene can be dragged from one day to another. */
export function createPlanRows(groups: readonly SceneGroup[]): PlanRow[] {
  return groups.flatMap(({ day, scenes }, dayIndex): PlanRow[] => [
    { type: "header", key: day?.id ?? "unscheduled", day, dayIndex, sceneCount: scenes.length },
    ...scenes.map((scene, index): SceneRow => ({
      type: "scene",
      key: scene.id,
      scene,
      isScheduled: day !== null,
      isFirst: index === 0,
      isLast: index === scenes.length - 1,
    })),
  ]);
}

/**
 * Translates moving `rows[from]` to index `to`. `scenes` is every scene, by `sortIndex`.
 * `afterId` is absent when the target day has no other scene, since any position will do.
 */
export function getSceneMove(
  rows: readonly PlanRow[],
  scenes: readonly Scene[],
  { from, to }: { from: number; to: number },
): SceneMove | null {
  const movedRow = rows[from];
  if (movedRow.type !== "scene") return null;

  const { scene } = movedRow;
  const otherRows = rows.filter((row) => row !== movedRow);
  // Index 0 is above the first day's header, and counts as the start of that day.
  const index = Math.min(Math.max(to, 1), otherRows.length);
  const header = otherRows.slice(0, index).findLast((row) => row.type === "header");
  const shootDayId = header?.day?.id ?? null;
  const previousRow = otherRows[index - 1];
  const nextRow = otherRows.at(index);

  if (previousRow.type === "scene") return { scene, shootDayId, afterId: previousRow.scene.id };
  if (nextRow?.type !== "scene") return { scene, shootDayId };

  const otherIds = scenes.map(({ id }) => id).filter((id) => id !== scene.id);
  return { scene, shootDayId, afterId: otherIds[otherIds.indexOf(nextRow.scene.id) - 1] ?? null };
}
