import { z } from "zod";

import {
  createTableRows,
  type Row,
  TABLE_NAMES,
  type TableName,
  type TableRows,
} from "@/lib/sync/tables";
import { parseJson } from "@/utils/parse-json";

// Increment when a row gains a field: a cache of another version is ignored and fetched again.
const FORMAT_VERSION = 1;

export const CURSOR_KEY = `v${FORMAT_VERSION}.cursor`;
const SNAPSHOT_KEY = `v${FORMAT_VERSION}.snapshot`;

const MAX_ENTRY_COUNT = 200;

const positionSchema = z.object({ epoch: z.string(), updatedAt: z.string() });

const cursorSchema = z.union([
  positionSchema.extend({
    /** The mutations that the last response acknowledged. A crash can leave them in the queue. */
    mutationIds: z.array(z.string()),
  }),
  // Devices hold cursors that were stored with at most one mutation.
  positionSchema
    .extend({ mutationId: z.string().nullable() })
    .transform(({ mutationId, ...position }) => ({
      ...position,
      mutationIds: mutationId ? [mutationId] : [],
    })),
]);

export type Cursor = z.infer<typeof cursorSchema>;
export type CacheEntry = [key: string, json: string];
export type CachedProject = {
  cursor: Cursor | null;
  /** A row can occur twice, and the later one is current. */
  rows: TableRows;
  /** Whether so many rows have their own key that a complete write would speed up the next read. */
  needsCompaction: boolean;
};

// Rows are the server's own output, and a check of each field would slow the start of a large project.
const rowSchema = z.custom<Row>((row) => typeof (row as Row | null)?.id === "string");
const snapshotSchema = z.custom<TableRows>((rows) =>
  TABLE_NAMES.every((table) => Array.isArray((rows as TableRows | null)?.[table])),
);

function getRowKeyPrefix(table: TableName): string {
  return `v${FORMAT_VERSION}.${table}.`;
}

export function parseCursor(json: string | undefined): Cursor | null {
  return parseJson(json, cursorSchema) ?? null;
}

function serializeRows(rows: TableRows): CacheEntry[] {
  return TABLE_NAMES.flatMap((table) =>
    rows[table].map((row): CacheEntry => [getRowKeyPrefix(table) + row.id, JSON.stringify(row)]),
  );
}

/**
 * A complete write is one snapshot, which reads several times faster than a key for each row. Any other
 * write has a key for each row, which overrides the snapshot. The cursor is the last entry, so an
 * interrupted write never claims rows that it did not store.
 */
export function serializeCacheEntries(
  rows: TableRows,
  cursor: Cursor,
  { isComplete }: { isComplete: boolean },
): CacheEntry[] {
  const rowEntries: CacheEntry[] = isComplete
    ? [[SNAPSHOT_KEY, JSON.stringify(createTableRows((table) => rows[table]))]]
    : serializeRows(rows);
  return [...rowEntries, [CURSOR_KEY, JSON.stringify(cursor)]];
}

/** An unreadable row or snapshot voids the cursor, which causes a full fetch. */
export function parseCacheEntries(entries: CacheEntry[]): CachedProject {
  const findJson = (expectedKey: string) => entries.find(([key]) => key === expectedKey)?.[1];
  const snapshotJson = findJson(SNAPSHOT_KEY);
  const snapshot =
    snapshotJson === undefined ? createTableRows() : parseJson(snapshotJson, snapshotSchema);
  let cursor = snapshot ? parseCursor(findJson(CURSOR_KEY)) : null;

  const rows = createTableRows((table) => {
    const prefix = getRowKeyPrefix(table);
    const changedRows = entries
      .filter(([key]) => key.startsWith(prefix))
      .map(([, json]) => parseJson(json, rowSchema));
    if (changedRows.includes(undefined)) cursor = null;
    return [...(snapshot?.[table] ?? []), ...changedRows.filter((row) => row !== undefined)];
  });
  return { cursor, rows, needsCompaction: entries.length > MAX_ENTRY_COUNT };
}
