import type { Scene, ShootDay } from "@/lib/api/types";

/** `day` is null for the unscheduled scenes. */
export type SceneGroup = { day: ShootDay | null; scenes: Scene[] };

/**
 * Returns one group for each of `days`, then the unscheduled group, which includes the scenes of
 * deleted days. Both arguments must be sorted by `sortIndex`.
 */
export function groupScenesByDay(
  days: readonly ShootDay[],
  scenes: readonly Scene[],
): SceneGroup[] {
  const unscheduled: SceneGroup = { day: null, scenes: [] };
  const groups = new Map<string | null, SceneGroup>(
    days.map((day) => [day.id, { day, scenes: [] }]),
  );
  for (const scene of scenes) (groups.get(scene.shootDayId) ?? unscheduled).scenes.push(scene);
  return [...groups.values(), unscheduled];
}
