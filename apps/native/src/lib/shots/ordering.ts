const MIN_SORT_GAP = 1e-6;

export type OrderedRow = { id: string; sortIndex: number };

/**
 * Returns the `sortIndex` values, by row id, that position row `id` after row `afterId`.
 * `sortedRows` includes tombstones. A null `afterId` prepends; an absent or unknown one appends.
 */
export function getSortIndexes(
  sortedRows: readonly OrderedRow[],
  id: string,
  afterId?: string | null,
): Map<string, number> {
  if (afterId === id) return new Map();

  const rows = sortedRows.filter((row) => row.id !== id);
  const index =
    afterId === null ? 0 : rows.findIndex((row) => row.id === afterId) + 1 || rows.length;
  const previous: OrderedRow | undefined = rows[index - 1];
  const next: OrderedRow | undefined = rows[index];

  if (!next) return new Map([[id, (previous?.sortIndex ?? 0) + 1]]);
  if (!previous) return new Map([[id, next.sortIndex - 1]]);
  if (next.sortIndex - previous.sortIndex >= MIN_SORT_GAP) {
    return new Map([[id, (previous.sortIndex + next.sortIndex) / 2]]);
  }

  const ids = rows.map((row) => row.id);
  ids.splice(index, 0, id);
  return new Map(ids.map((rowId, rowIndex) => [rowId, rowIndex + 1]));
}
