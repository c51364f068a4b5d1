import { useProjectAtom } from "@/hooks/use-project-data";
import type { Shot, ShotStatus } from "@/lib/api/types";
import type { Totals } from "@/lib/shots/totals";

/** In story order. Changes only when a shot is added, moved or deleted. */
export function useShotIds(): string[] {
  return useProjectAtom((atoms) => atoms.shotIds);
}

export function useHasShots(): boolean {
  return useProjectAtom((atoms) => atoms.hasShots);
}

/** Returns undefined for a deleted or unknown shot. */
export function useShot(id: string | undefined): Shot | undefined {
  return useProjectAtom((atoms) => atoms.tables.shots.getRow(id ?? ""));
}

/** Returns undefined for a deleted or unknown shot. */
export function useShotStatus(id: string): ShotStatus | undefined {
  return useProjectAtom((atoms) => atoms.getShotStatus(id));
}

/** In story order. Changes with every edit of any shot, so a list should use `useShotIds`. */
export function useShots(): Shot[] {
  return useProjectAtom((atoms) => atoms.tables.shots.list);
}

/** Returns "" for a deleted or unknown shot. */
export function useShotNumber(id: string): string {
  return useProjectAtom((atoms) => atoms.getShotNumber(id));
}

/** Returns the number that a shot gets when it is appended, or inserted after `afterShotId`. */
export function useNextShotNumber(afterShotId?: string): string {
  return useProjectAtom((atoms) => atoms.getNextShotNumber(afterShotId));
}

export function useTotals(): Totals {
  return useProjectAtom((atoms) => atoms.totals);
}
