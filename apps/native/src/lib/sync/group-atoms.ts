import { atom, type Atom } from "jotai";
import { selectAtom } from "jotai/utils";

import { hasSameItems } from "@/utils/is-equal";
import { memoize } from "@/utils/memoize";

/** Returns an atom that keeps its array while the items are the same. */
export function stabilizeList<T>(listAtom: Atom<T[]>): Atom<T[]> {
  return selectAtom(listAtom, (list) => list, hasSameItems);
}

/** Groups the rows once per change, and returns a function that gives one stable atom a group. */
export function createGroupAtoms<T, K>(
  rowsAtom: Atom<T[]>,
  getKey: (row: T) => K,
): (key: K) => Atom<T[]> {
  const groupsAtom = atom((get) => {
    const groups = new Map<K, T[]>();
    for (const row of get(rowsAtom)) {
      const group = groups.get(getKey(row));
      if (group) group.push(row);
      else groups.set(getKey(row), [row]);
    }
    return groups;
  });
  return memoize((key) => selectAtom(groupsAtom, (groups) => groups.get(key) ?? [], hasSameItems));
}
