import { atom } from "jotai";

import { activeRowAtom } from "@/lib/shot-list/active-row";
import type { CellPosition } from "@/lib/shot-table/cell-navigation";

/** While `isEditing` is false, typing replaces the cell's text and the arrow keys move between cells. */
export type ActiveCell = CellPosition & { isEditing: boolean };

const cellAtom = atom<ActiveCell | null>(null);

/** The table cell that holds the keyboard focus. Setting it also highlights and reveals its row. */
export const activeCellAtom = atom(
  // Selecting or dragging a row replaces the "focused" state, which deactivates the cell.
  (get) => (get(activeRowAtom)?.state === "focused" ? get(cellAtom) : null),
  (_get, set, cell: ActiveCell | null) => {
    set(cellAtom, cell);
    set(activeRowAtom, cell && { shotId: cell.shotId, state: "focused" });
  },
);

export const hasActiveCellAtom = atom((get) => get(activeCellAtom) !== null);

/** Why the active cell's text cannot be saved. A row is too short to show it. */
export const cellErrorAtom = atom<string | undefined>(undefined);
