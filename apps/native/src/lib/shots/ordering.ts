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

  // Scans without copying, because a replay of the queue calls this for each new row.
  const anchorIndex = afterId ? sortedRows.findIndex((row) => row.id === afterId) : -1;
  const index = afterId === null ? 0 : anchorIndex + 1 || sortedRows.length;
  const previous: OrderedRow | undefined =
    sortedRows[sortedRows[index - 1]?.id === id ? index - 2 : index - 1];
  const next: OrderedRow | undefined = sortedRows[sortedRows[index]?.id === id ? index + 1 : index];

  if (!next) return new Map([[id, (previous?.sortIndex ?? 0) + 1]]);
  if (!previous) return new Map([[id, next.sortIndex - 1]]);
  if (next.sortIndex - previous.sortIndex >= MIN_SORT_GAP) {
    return new Map([[id, (previous.sortIndex + next.sortIndex) / 2]]);
  }

  const ids = sortedRows.map((row) => row.id).filter((rowId) => rowId !== id);
  ids.splice(ids.indexOf(next.id), 0, id);
  return new Map(ids.map((rowId, rowIndex) => [rowId, rowIndex + 1]));
}
