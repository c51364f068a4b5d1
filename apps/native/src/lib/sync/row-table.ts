import { mapTables, type Row, type TableName } from "@/lib/sync/tables";
import { isDeepEqual } from "@/utils/is-equal";

// Above this many changed rows, one sort is cheaper than repeated splices.
const MAX_INCREMENTAL_CHANGE_COUNT = 64;

function getSortIndex(row: Row): number {
  if ("sortIndex" in row) return row.sortIndex;
  return "createdAt" in row ? Date.parse(row.createdAt) : 0;
}

function compareRows(a: Row, b: Row): number {
  return getSortIndex(a) - getSortIndex(b) || (a.id < b.id ? -1 : Number(a.id > b.id));
}

function findInsertionIndex(sortedRows: Row[], row: Row): number {
  let low = 0;
  let high = sortedRows.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareRows(sortedRows[middle], row) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The rows of one table, tombstones included, indexed by id and kept in display order. */
export class RowTable<R extends Row> {
  private readonly rows = new Map<string, R>();
  private readonly committedRows = new Map<string, R | undefined>();
  private sortedRows: R[] | null = [];
  private liveRows: R[] | null = [];

  get(id: string): R | undefined {
    return this.rows.get(id);
  }

  getAll(): readonly R[] {
    return (this.sortedRows ??= [...this.rows.values()].sort(compareRows));
  }

  /** Returns the undeleted rows. The array keeps its identity until a commit changes a row. */
  getLive(): R[] {
    return (this.liveRows ??= this.getAll().filter((row) => row.deletedAt === null));
  }

  /** An undefined `row` removes the entry without a tombstone. */
  set(id: string, row: R | undefined): void {
    if (!this.committedRows.has(id)) {
      this.committedRows.set(id, this.rows.get(id));
      if (this.committedRows.size === MAX_INCREMENTAL_CHANGE_COUNT) this.sortedRows = null;
    }
    this.replace(id, row);
  }

  /** Returns the ids passed to `set` since the last commit. */
  getUncommittedIds(): string[] {
    return [...this.committedRows.keys()];
  }

  /** Ends a batch of `set` calls. A row whose value is unchanged gets its previous identity back. */
  commit(): void {
    for (const [id, committedRow] of this.committedRows) {
      if (isDeepEqual(committedRow, this.rows.get(id))) this.replace(id, committedRow);
      else this.liveRows = null;
    }
    this.committedRows.clear();
  }

  private replace(id: string, row: R | undefined): void {
    const { rows, sortedRows } = this;
    const previousRow = rows.get(id);
    if (row) rows.set(id, row);
    else rows.delete(id);
    if (!sortedRows) return;

    if (previousRow && row && compareRows(previousRow, row) === 0) {
      sortedRows[findInsertionIndex(sortedRows, row)] = row;
      return;
    }
    if (previousRow) sortedRows.splice(findInsertionIndex(sortedRows, previousRow), 1);
    if (row) sortedRows.splice(findInsertionIndex(sortedRows, row), 0, row);
  }
}

export type RowTables = { [T in TableName]: RowTable<Row<T>> };

export function createRowTables(): RowTables {
  return mapTables(() => new RowTable()) as RowTables;
}
