import type { Scene, ShootDay, Shot } from "@/lib/api/types";
import { groupScenesByDay } from "@/lib/plan/scene-groups";

export type RunShot = Pick<Shot, "id" | "sceneId" | "status">;

/** Each array is in its stored order. */
export interface Schedule {
  shots: readonly RunShot[];
  scenes: readonly Scene[];
  days: readonly ShootDay[];
}

/** A null id selects everything. `sceneId` can also be NO_SCENE. */
export interface RunFilter {
  dayId: string | null;
  sceneId: string | null;
}

export const NO_SCENE = "no-scene";
export const EMPTY_FILTER: RunFilter = { dayId: null, sceneId: null };

/** Returns the scene ids of `dayId`, or with null those of the whole plan, ending in NO_SCENE. */
export function getRunSceneIds({ scenes, days }: Schedule, dayId: string | null): string[] {
  const sceneIds = groupScenesByDay(days, scenes)
    .filter((group) => dayId === null || group.day?.id === dayId)
    .flatMap((group) => group.scenes.map((scene) => scene.id));
  return dayId === null ? [...sceneIds, NO_SCENE] : sceneIds;
}

/** Returns the shots that match `filter` in shooting order, dropped ones included. */
export function getRunShots(schedule: Schedule, filter: RunFilter): RunShot[] {
  const shotsByScene = new Map<string | null, RunShot[]>(
    getRunSceneIds(schedule, null).map((sceneId) => [sceneId, []]),
  );
  for (const shot of schedule.shots) {
    (shotsByScene.get(shot.sceneId) ?? shotsByScene.get(NO_SCENE))?.push(shot);
  }
  return getRunSceneIds(schedule, filter.dayId)
    .filter((sceneId) => filter.sceneId === null || sceneId === filter.sceneId)
    .flatMap((sceneId) => shotsByScene.get(sceneId) ?? []);
}

/** Selects the shooting day dated `today` ("YYYY-MM-DD"), unless it has nothing to shoot. */
export function getDefaultFilter(schedule: Schedule, today: string): RunFilter {
  const filters = schedule.days
    .filter((day) => day.date === today)
    .map((day) => ({ dayId: day.id, sceneId: null }));
  const findFilter = (predicate: (shot: RunShot) => boolean) =>
    filters.find((filter) => getRunShots(schedule, filter).some(predicate));
  return findFilter(isRemaining) ?? findFilter((shot) => shot.status === "shot") ?? EMPTY_FILTER;
}

/** Clears the parts of `filter` that name a deleted day or a scene outside the day. */
export function removeStaleIds(schedule: Schedule, filter: RunFilter): RunFilter {
  const dayId = schedule.days.find((day) => day.id === filter.dayId)?.id ?? null;
  const sceneId = getRunSceneIds(schedule, dayId).find((id) => id === filter.sceneId) ?? null;
  return { dayId, sceneId };
}

export function isRemaining(shot: RunShot): boolean {
  return shot.status === "draft" || shot.status === "ready";
}
