export const GRID_GUTTER = 16;
export const GRID_GAP = 10;

export function getColumnCount(width: number): 2 | 3 | 4 {
  if (width < 600) return 2;
  return width < 900 ? 3 : 4;
}
