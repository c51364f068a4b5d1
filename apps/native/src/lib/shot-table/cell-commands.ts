import type { Direction } from "@/lib/shot-table/cell-navigation";

export type CellKey = { key: string; shiftKey?: boolean; altKey?: boolean };

export type CellCommand =
  | { type: "navigate"; direction: Direction }
  | { type: "moveShot"; step: -1 | 1 }
  | { type: "enter" }
  | { type: "escape" };

/** Returns null for a key that belongs to the cell's input. */
export function getCellCommand(
  { key, shiftKey, altKey }: CellKey,
  isEditing: boolean,
): CellCommand | null {
  switch (key) {
    case "Tab":
      return { type: "navigate", direction: shiftKey ? "previous" : "next" };
    case "ArrowUp":
      return altKey ? { type: "moveShot", step: -1 } : { type: "navigate", direction: "up" };
    case "ArrowDown":
      return altKey ? { type: "moveShot", step: 1 } : { type: "navigate", direction: "down" };
    case "ArrowLeft":
      return isEditing || altKey ? null : { type: "navigate", direction: "left" };
    case "ArrowRight":
      return isEditing || altKey ? null : { type: "navigate", direction: "right" };
    case "Enter":
      return shiftKey ? null : { type: "enter" };
    case "Escape":
      return { type: "escape" };
    default:
      return null;
  }
}
