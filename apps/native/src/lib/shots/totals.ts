import type { Shot } from "@/lib/api/types";

export type Totals = {
  /** Excludes dropped shots, as do `shotCount` and `remainingCount`. */
  durationSec: number;
  shotCount: number;
  completedShotCount: number;
  remainingCount: number;
  droppedCount: number;
  /** From 0 to 1. */
  progress: number;
};

export function calculateTotals(shots: readonly Pick<Shot, "status" | "durationSec">[]): Totals {
  // Integer tenths avoid accumulating floating-point error.
  let durationTenths = 0;
  let shotCount = 0;
  let completedShotCount = 0;

  for (const shot of shots) {
    if (shot.status === "dropped") continue;
    durationTenths += Math.round(shot.durationSec * 10);
    shotCount += 1;
    if (shot.status === "shot") completedShotCount += 1;
  }

  return {
    durationSec: durationTenths / 10,
    shotCount,
    completedShotCount,
    remainingCount: shotCount - completedShotCount,
    droppedCount: shots.length - shotCount,
    progress: calculateProgress({ shotCount, completedShotCount }),
  };
}

export function calculateProgress(
  counts: Pick<Totals, "shotCount" | "completedShotCount">,
): number {
  return counts.shotCount === 0 ? 0 : counts.completedShotCount / counts.shotCount;
}
