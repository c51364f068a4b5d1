import type { TableColumn } from "@/lib/shot-table/cell-navigation";

/** The widths that the heading, the rows and the entry row share. Below `xl` they fit a tablet. */
export const COLUMN_CLASSES: Record<TableColumn | "handle" | "frame" | "menu", string> = {
  handle: "w-5",
  number: "w-11 xl:w-14",
  sceneId: "w-15 lg:w-28 xl:w-36",
  frame: "w-13 xl:w-18",
  content: "min-w-0 flex-3 xl:flex-1",
  shotSize: "w-16 xl:w-20",
  movement: "w-19 xl:w-26",
  focalLengthMm: "w-14 xl:w-19",
  dialogue: "min-w-0 flex-2 xl:flex-1",
  durationSec: "w-15 xl:w-21",
  status: "w-13 xl:w-28",
  menu: "w-8",
};

/** The columns have fixed widths, which larger text would overflow. */
export const MAX_COLUMN_FONT_SCALE = 1.1;

export const CELL_PADDING_CLASS = "px-1.5 xl:px-2.5";

export function isNumericColumn(column: TableColumn): boolean {
  return column === "focalLengthMm" || column === "durationSec";
}
