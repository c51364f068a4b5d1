import { atom, getDefaultStore } from "jotai";
import { selectAtom } from "jotai/utils";

import { isOnlineAtom } from "@/lib/connection-state";
import { failedCountAtom, pendingCountAtom } from "@/lib/sync/queue-atoms";
import { isDeepEqual } from "@/utils/is-equal";

// Shorter waits are not shown, so the layout does not jump on each edit.
const SLOW_SYNC_DELAY_MS = 3000;

type SyncStatus = { kind: "offline" | "failed" | "syncing"; count: number };

const hasPendingChangesAtom = atom((get) => get(pendingCountAtom) > 0);

const isSlowAtom = atom(false);
isSlowAtom.onMount = (setIsSlow) => {
  const store = getDefaultStore();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    setIsSlow(false);
    if (store.get(hasPendingChangesAtom))
      timer = setTimeout(() => setIsSlow(true), SLOW_SYNC_DELAY_MS);
  }

  restartTimer();
  const unsubscribe = store.sub(hasPendingChangesAtom, restartTimer);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
};

/** Null while there is nothing to tell the user, so an edit that syncs promptly renders no banner. */
export const syncStatusAtom = selectAtom(
  atom((get): SyncStatus | null => {
    const pendingCount = get(pendingCountAtom);
    const failedCount = get(failedCountAtom);
    const isSlow = get(isSlowAtom);
    if (!get(isOnlineAtom)) return { kind: "offline", count: pendingCount };
    if (failedCount > 0) return { kind: "failed", count: failedCount };
    return isSlow && pendingCount > 0 ? { kind: "syncing", count: pendingCount } : null;
  }),
  (status) => status,
  isDeepEqual,
);
