import { atom } from "jotai";

export type RowState =
  /** Just saved from the entry row. */
  | "saved"
  /** The entry row inserts below it. */
  | "anchor"
  /** The action bar acts on it. */
  | "selected"
  /** Holds the table's focused cell. */
  | "focused"
  | "swiped"
  | "dragged";

/** The one highlighted row of the Shot List. Each new value also scrolls the row into view. */
export const activeRowAtom = atom<{ shotId: string; state: RowState } | null>(null);

export const selectedShotIdAtom = atom((get) => {
  const activeRow = get(activeRowAtom);
  return activeRow?.state === "selected" ? activeRow.shotId : undefined;
});
