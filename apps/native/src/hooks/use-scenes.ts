import { useProjectAtom } from "@/hooks/use-project-data";
import type { Scene, Shot } from "@/lib/api/types";
import type { Totals } from "@/lib/shots/totals";

export function useScenes(): Scene[] {
  return useProjectAtom((atoms) => atoms.tables.scenes.list);
}

export function useScene(id: string | null | undefined): Scene | undefined {
  return useProjectAtom((atoms) => atoms.tables.scenes.getRow(id ?? ""));
}

/** In story order. A null `id` gives the shots without a scene. */
export function useSceneShots(id: string | null): Shot[] {
  return useProjectAtom((atoms) => atoms.getSceneShots(id));
}

/** Returns the first shot of the scene that is not dropped. */
export function useSceneCoverShotId(id: string | null): string | undefined {
  return useProjectAtom((atoms) => atoms.getSceneCoverShotId(id));
}

/** A null `id` gives the totals of the shots without a scene. */
export function useSceneTotals(id: string | null): Totals {
  return useProjectAtom((atoms) => atoms.getSceneTotals(id));
}
