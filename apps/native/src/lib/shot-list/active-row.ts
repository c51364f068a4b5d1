import { atom } from "jotai";

export type RowState =
  /** Just saved from the entry row, or moved by a drag. */
  | "saved"
  /** The entry row inserts below it. */
  | "anchor"
  /** The action bar acts on it. */
  | "selected"
  /** Holds the table's focused cell. */
  | "focused"
  | "swiped"
  | "dragged";

export type ActiveRow = { shotId: string; state: RowState };

/** The one highlighted row of the Shot List. Each new value also scrolls the row into view. */
export const activeRowAtom = atom<ActiveRow | null>(null);

export const selectedShotIdAtom = atom((get) => {
  const activeRow = get(activeRowAtom);
  return activeRow?.state === "selected" ? activeRow.shotId : undefined;
});

/** The index of the item that the "dragged" row is over. */
export const dropIndexAtom = atom<number | null>(null);
