import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";

import { useIsOnline, usePendingCount } from "@/hooks/use-connection";
import { failedCountAtom } from "@/lib/sync/queue-atoms";

// Shorter waits are not shown, so the layout does not jump on each edit.
const SLOW_SYNC_DELAY_MS = 3000;

export type SyncStatus = { kind: "offline" | "failed" | "syncing"; count: number };

/** Returns null while there is nothing to tell the user. */
export function useSyncStatus(): SyncStatus | null {
  const isOnline = useIsOnline();
  const pendingCount = usePendingCount();
  const failedCount = useAtomValue(failedCountAtom);
  const [isSlow, setIsSlow] = useState(false);

  const hasPendingChanges = pendingCount > 0;
  useEffect(() => {
    if (!hasPendingChanges) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_SYNC_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [hasPendingChanges]);

  if (!isOnline) return { kind: "offline", count: pendingCount };
  if (failedCount > 0) return { kind: "failed", count: failedCount };
  return isSlow && hasPendingChanges ? { kind: "syncing", count: pendingCount } : null;
}
