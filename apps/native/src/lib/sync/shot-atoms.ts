import { atom, type Atom } from "jotai";
import { selectAtom } from "jotai/utils";

import type { Project, Shot } from "@/lib/api/types";
import { formatPositionNumber, getDisplayNumber, getInsertedNumber } from "@/lib/shots/numbering";
import { calculateTotals } from "@/lib/shots/totals";
import { getShotNumbers } from "@/lib/sync/apply-numbering";
import { createGroupAtoms, stabilizeList } from "@/lib/sync/group-atoms";
import type { RowTable } from "@/lib/sync/row-table";
import type { TableAtoms } from "@/lib/sync/table-atoms";
import { isDeepEqual } from "@/utils/is-equal";
import { memoize } from "@/utils/memoize";

export function createShotAtoms(
  shots: TableAtoms<Shot>,
  projectAtom: Atom<Project>,
  shotTable: RowTable<Shot>,
) {
  const shotIds = stabilizeList(atom((get) => get(shots.list).map(({ id }) => id)));
  const indexesById = atom((get) => new Map(get(shotIds).map((id, index) => [id, index])));
  const getSceneShots = createGroupAtoms(shots.list, (shot) => shot.sceneId);

  return {
    shotIds,
    hasShots: atom((get) => get(shotIds).length > 0),
    getSceneShots,
    getShotStatus: memoize((id: string) => atom((get) => get(shots.getRow(id))?.status)),
    totals: selectAtom(shots.list, calculateTotals, isDeepEqual),
    getSceneTotals: memoize((sceneId: string | null) =>
      selectAtom(getSceneShots(sceneId), calculateTotals, isDeepEqual),
    ),
    getSceneCoverShotId: memoize((sceneId: string | null) =>
      atom((get) => get(getSceneShots(sceneId)).find(({ status }) => status !== "dropped")?.id),
    ),
    getShotNumber: memoize((id: string) =>
      atom((get) => {
        const index = get(indexesById).get(id);
        const shot = get(shots.getRow(id));
        return shot && index !== undefined ? getDisplayNumber(get(projectAtom), shot, index) : "";
      }),
    ),
    getNextShotNumber: memoize((afterShotId: string | undefined) =>
      atom((get) => {
        const liveShots = get(shots.list);
        const index =
          (afterShotId === undefined ? undefined : get(indexesById).get(afterShotId)) ??
          liveShots.length - 1;
        if (!get(projectAtom).numbersLockedAt) return formatPositionNumber(index + 1);
        return getInsertedNumber({
          before: getShotNumbers(liveShots.slice(0, index + 1), { isDeleted: false }),
          after: getShotNumbers(liveShots.slice(index + 1), { isDeleted: false }),
          deleted: getShotNumbers(shotTable.getAll(), { isDeleted: true }),
        });
      }),
    ),
  };
}
