import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";

import { activeRowAtom, type RowState } from "@/lib/shot-list/active-row";

/** Renders the caller again only when the state of row `shotId` changes. */
export function useRowState(shotId: string): RowState | null {
  const stateAtom = useMemo(
    () =>
      atom((get) => {
        const activeRow = get(activeRowAtom);
        return activeRow?.shotId === shotId ? activeRow.state : null;
      }),
    [shotId],
  );
  return useAtomValue(stateAtom);
}
