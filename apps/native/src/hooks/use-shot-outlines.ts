import { useAtomValue } from "jotai";
import { selectAtom } from "jotai/utils";
import { useMemo } from "react";

import { useProjectData } from "@/hooks/use-project-data";
import type { Shot } from "@/lib/api/types";

const OUTLINE_FIELDS = ["id", "sceneId", "status", "durationSec"] as const;

type ShotOutline = Pick<Shot, (typeof OUTLINE_FIELDS)[number]>;

function areOutlinesEqual(first: readonly ShotOutline[], second: readonly ShotOutline[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      (shot, index) =>
        shot === second[index] ||
        OUTLINE_FIELDS.every((field) => shot[field] === second[index]?.[field]),
    )
  );
}

/** Returns the shots in story order. A change of takes or text causes no re-render. */
export function useShotOutlines(): readonly ShotOutline[] {
  const shotsAtom = useProjectData().atoms.tables.shots.list;
  return useAtomValue(
    useMemo(() => selectAtom(shotsAtom, (shots) => shots, areOutlinesEqual), [shotsAtom]),
  );
}
