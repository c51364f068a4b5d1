import { atom, type Atom } from "jotai";

import type { AccountData } from "@/lib/sync/account-data";
import { stabilizeList } from "@/lib/sync/group-atoms";
import type { ProjectSync } from "@/lib/sync/project-sync";
import type { RowTable } from "@/lib/sync/row-table";
import type { Row } from "@/lib/sync/tables";
import { memoize } from "@/utils/memoize";

export type TableAtoms<R> = {
  /** The undeleted rows, in display order. */
  list: Atom<R[]>;
  getRow: (id: string) => Atom<R | undefined>;
};

/** Returns an atom that re-evaluates `read` on each engine change, and notifies only if the result differs. */
export function createEngineAtom<T>(account: AccountData, read: () => T): Atom<T> {
  return atom((get) => {
    get(account.revisionAtom);
    return read();
  });
}

function isLive(row: Row | undefined): boolean {
  return row?.deletedAt === null;
}

function createTableAtoms<R extends Row>(account: AccountData, table: RowTable<R>): TableAtoms<R> {
  return {
    list: createEngineAtom(account, () => table.getLive()),
    getRow: memoize((id) =>
      createEngineAtom(account, () => (isLive(table.get(id)) ? table.get(id) : undefined)),
    ),
  };
}

/** Reads `row[field]` as null while the row that it references is deleted. */
function withOptionalParent<R extends Row, P extends Row>(
  rows: TableAtoms<R>,
  field: keyof R,
  parents: TableAtoms<P>,
): TableAtoms<R> {
  const parentIdsAtom = atom((get) => new Set<unknown>(get(parents.list).map(({ id }) => id)));
  const detachedRows = new WeakMap<R, R>();

  function resolveRow(row: R, parentIds: Set<unknown>): R {
    if (row[field] === null || parentIds.has(row[field])) return row;
    const detachedRow = detachedRows.get(row) ?? { ...row, [field]: null };
    detachedRows.set(row, detachedRow);
    return detachedRow;
  }

  return {
    list: stabilizeList(
      atom((get) => {
        const parentIds = get(parentIdsAtom);
        return get(rows.list).map((row) => resolveRow(row, parentIds));
      }),
    ),
    getRow: memoize((id) =>
      atom((get) => {
        const row = get(rows.getRow(id));
        return row && resolveRow(row, get(parentIdsAtom));
      }),
    ),
  };
}

export function createAllTableAtoms(account: AccountData, { view: { tables } }: ProjectSync) {
  const shootDays = createTableAtoms(account, tables.shootDays);
  const scenes = withOptionalParent(
    createTableAtoms(account, tables.scenes),
    "shootDayId",
    shootDays,
  );
  return {
    projects: createTableAtoms(account, tables.projects),
    memberships: createTableAtoms(account, tables.memberships),
    shootDays,
    scenes,
    shots: withOptionalParent(createTableAtoms(account, tables.shots), "sceneId", scenes),
    images: createTableAtoms(account, tables.images),
    comments: createTableAtoms(account, tables.comments),
    callSheets: createTableAtoms(account, tables.callSheets),
    crewCalls: createTableAtoms(account, tables.crewCalls),
  };
}
