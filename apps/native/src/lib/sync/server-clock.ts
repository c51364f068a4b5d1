import type { SyncDependencies } from "@/lib/sync/dependencies";
import type { Operation } from "@/lib/sync/mutation";
import type { RowTables } from "@/lib/sync/row-table";

const OFFSET_KEY = "server-clock-offset-ms";

type ServerClockDependencies = Pick<SyncDependencies, "clock" | "storage">;

/** Estimates the server's time from the last response, which may predate a restart. */
function getServerNow({ clock, storage }: ServerClockDependencies): number {
  return clock.now() + (Number(storage.getString(OFFSET_KEY)) || 0);
}

/** An edit must outrank the value that the user saw in `tables`, even on a slow device clock. */
export function getEditTime(
  dependencies: ServerClockDependencies,
  operation: Operation,
  tables: RowTables,
): number {
  const serverNow = getServerNow(dependencies);
  const row = tables[operation.table].get(operation.rowId);
  if (operation.kind !== "update" || !row || !("fieldEditedAt" in row)) return serverNow;
  return Math.max(
    serverNow,
    ...Object.keys(operation.values).map((field) => (row.fieldEditedAt[field] ?? 0) + 1),
  );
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
