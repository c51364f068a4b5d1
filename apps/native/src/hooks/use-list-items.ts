import { useAtomValue } from "jotai";
import { selectAtom } from "jotai/utils";
import { useMemo } from "react";

import { useProjectData } from "@/hooks/use-project-data";
import { buildListItems, reuseItems, type ShotListItem } from "@/lib/shot-list/list-items";

/** Changes only when a shot is added, moved or removed, or changes its scene or its height. */
export function useListItems({ hasSceneHeaders }: { hasSceneHeaders: boolean }): ShotListItem[] {
  const shotsAtom = useProjectData().atoms.tables.shots.list;
  const itemsAtom = useMemo(
    () =>
      selectAtom(shotsAtom, (shots, previousItems: ShotListItem[] = []) =>
        reuseItems(previousItems, buildListItems(shots, hasSceneHeaders)),
      ),
    [shotsAtom, hasSceneHeaders],
  );
  return useAtomValue(itemsAtom);
}
