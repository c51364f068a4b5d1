import type { SyncDependencies } from "@/lib/sync/dependencies";

const OFFSET_KEY = "server-clock-offset-ms";

type ServerClockDependencies = Pick<SyncDependencies, "clock" | "storage">;

/** Estimates the server's time from the last response, which may predate a restart. */
export function getServerNow({ clock, storage }: ServerClockDependencies): number {
  return clock.now() + (Number(storage.getString(OFFSET_KEY)) || 0);
}

export function recordServerTime(
  { clock, storage }: ServerClockDependencies,
  serverTime: string,
): void {
  try {
    storage.set(OFFSET_KEY, String(Date.parse(serverTime) - clock.now()));
  } catch {
    // A full disk must not stop the queue from draining, and the previous estimate remains usable.
  }
}
