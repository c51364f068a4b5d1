import { useState } from "react";

import { useScenes } from "@/hooks/use-scenes";
import { useShootDays } from "@/hooks/use-schedule";
import { useShotOutlines } from "@/hooks/use-shot-outlines";
import { useToday } from "@/hooks/use-today";
import { type Cursor, findInitialShotId, getPageIds } from "@/lib/on-set/pages";
import {
  getDefaultFilter,
  getRunShots,
  isRemaining,
  removeStaleIds,
  type RunFilter,
  type RunShot,
  type Schedule,
} from "@/lib/on-set/run";

export interface OnSetRun {
  schedule: Schedule;
  filter: RunFilter;
  /** The filtered shots in shooting order, dropped ones included. */
  shots: RunShot[];
  remainingIds: ReadonlySet<string>;
  pageIds: string[];
  currentShotId: string | undefined;
  /** Changes when the pager must remount on `currentShotId`. */
  pagerKey: number;
  changeFilter: (filter: RunFilter) => void;
  jumpToShot: (shotId: string) => void;
  handlePageChange: (index: number) => void;
}

/** Tracks the open page by shot id, so that no edit to the shots moves it. */
export function useOnSetRun(): OnSetRun {
  const schedule = { shots: useShotOutlines(), scenes: useScenes(), days: useShootDays() };
  const today = useToday();
  const [selectedFilter, setSelectedFilter] = useState(() => getDefaultFilter(schedule, today));
  const [cursor, setCursor] = useState<Cursor | null>(null);
  const [pagerKey, setPagerKey] = useState(0);

  const filter = removeStaleIds(schedule, selectedFilter);
  const shots = getRunShots(schedule, filter);
  const pageIds = getPageIds(shots, cursor);

  function jumpToShot(shotId: string) {
    setCursor({ shotId, index: getPageIds(shots, { shotId, index: 0 }).indexOf(shotId) });
    setPagerKey(pagerKey + 1);
  }

  function changeFilter(nextFilter: RunFilter) {
    setSelectedFilter(removeStaleIds(schedule, nextFilter));
    setCursor(null);
  }

  function handlePageChange(index: number) {
    const shotId = pageIds[index];
    if (shotId) setCursor({ shotId, index });
  }

  const initialShotId = cursor ? undefined : findInitialShotId(shots);
  if (initialShotId) jumpToShot(initialShotId);

  return {
    schedule,
    filter,
    shots,
    remainingIds: new Set(shots.filter(isRemaining).map((shot) => shot.id)),
    pageIds,
    currentShotId: cursor?.shotId,
    pagerKey,
    changeFilter,
    jumpToShot,
    handlePageChange,
  };
}
