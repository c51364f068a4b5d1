import type { Scene, Shot } from "@/lib/api/types";

/** Groups `shots` by scene id, in story order. Shots of a deleted scene are under null. */
export function groupShotsByScene<T extends Pick<Shot, "sceneId">>(
  shots: readonly T[],
  scenes: readonly Pick<Scene, "id">[],
): Map<string | null, T[]> {
  const groups = new Map<string | null, T[]>([[null, []]]);
  for (const scene of scenes) groups.set(scene.id, []);
  for (const shot of shots) (groups.get(shot.sceneId) ?? groups.get(null))?.push(shot);
  return groups;
}
