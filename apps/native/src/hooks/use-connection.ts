import { useAtomValue } from "jotai";

import { isOnlineAtom } from "@/lib/connection-state";
import { pendingCountAtom } from "@/lib/sync/queue-atoms";

export function useIsOnline(): boolean {
  return useAtomValue(isOnlineAtom);
}

/** Counts the queued edits and images of all the account's projects. */
export function usePendingCount(): number {
  return useAtomValue(pendingCountAtom);
}
