import { atom, getDefaultStore } from "jotai";

// Going online retries every failed request. Without a minimum, one request that always fails and one
// that always succeeds would restart each other with no backoff.
const MIN_OFFLINE_DURATION_MS = 1000;

let wentOfflineAt = 0;

/** Whether the server answers. A connected network with an unreachable server counts as offline. */
export const isOnlineAtom = atom(true);

export function getIsOnline(): boolean {
  return getDefaultStore().get(isOnlineAtom);
}

export function setIsOnline(isOnline: boolean): void {
  if (!isOnline && getIsOnline()) wentOfflineAt = performance.now();
  getDefaultStore().set(isOnlineAtom, isOnline);
}

export function reportRequestOutcome({ hasReachedServer }: { hasReachedServer: boolean }): void {
  if (hasReachedServer && performance.now() - wentOfflineAt < MIN_OFFLINE_DURATION_MS) return;
  setIsOnline(hasReachedServer);
}
