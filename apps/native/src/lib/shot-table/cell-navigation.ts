export const TABLE_COLUMNS = [
  "number",
  "sceneId",
  "content",
  "shotSize",
  "movement",
  "focalLengthMm",
  "dialogue",
  "durationSec",
  "status",
] as const;

export type TableColumn = (typeof TABLE_COLUMNS)[number];
export type CellPosition = { shotId: string; column: TableColumn };
export type Direction = "up" | "down" | "left" | "right" | "previous" | "next";

/** Returns null past the table's edge. "previous" and "next" wrap to the adjacent row. */
export function getAdjacentCell(
  shotIds: readonly string[],
  cell: CellPosition,
  direction: Direction,
): CellPosition | null {
  const columnCount = TABLE_COLUMNS.length;
  const columnIndex = TABLE_COLUMNS.indexOf(cell.column);
  if (direction === "left" && columnIndex === 0) return null;
  if (direction === "right" && columnIndex === columnCount - 1) return null;

  const steps = { up: -columnCount, down: columnCount, left: -1, right: 1, previous: -1, next: 1 };
  const cellIndex = shotIds.indexOf(cell.shotId) * columnCount + columnIndex + steps[direction];
  const shotId: string | undefined = shotIds[Math.floor(cellIndex / columnCount)];
  return shotId ? { shotId, column: TABLE_COLUMNS[cellIndex % columnCount] } : null;
}
