import { atom, getDefaultStore } from "jotai";

/** Whether the server answers. A connected network with an unreachable server counts as offline. */
export const isOnlineAtom = atom(true);

export function getIsOnline(): boolean {
  return getDefaultStore().get(isOnlineAtom);
}

export function setIsOnline(isOnline: boolean): void {
  getDefaultStore().set(isOnlineAtom, isOnline);
}
