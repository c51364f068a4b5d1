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

// Rows are the server's own output, and a check of each field would slow the start of a large project.
const rowSchema = z.custom<Row>((row) => typeof (row as Row | null)?.id === "string");

export type Cursor = z.infer<typeof cursorSchema>;
export type CachedProject = { cursor: Cursor | null; rows: TableRows };
export type CacheEntry = [key: string, json: string];

function getRowKeyPrefix(table: TableName): string {
  return `v${FORMAT_VERSION}.${table}.`;
}

export function parseCursor(json: string | undefined): Cursor | null {
  return parseJson(json, cursorSchema) ?? null;
}

/** The cursor is the last entry, so an interrupted write never claims rows that it did not store. */
export function serializeCacheEntries(rows: TableRows, cursor: Cursor): CacheEntry[] {
  const rowEntries = TABLE_NAMES.flatMap((table) =>
    rows[table].map((row): CacheEntry => [getRowKeyPrefix(table) + row.id, JSON.stringify(row)]),
  );
  return [...rowEntries, [CURSOR_KEY, JSON.stringify(cursor)]];
}

/** An unreadable row voids the cursor, which causes a full fetch. */
export function parseCacheEntries(entries: CacheEntry[]): CachedProject {
  let cursor = parseCursor(entries.find(([key]) => key === CURSOR_KEY)?.[1]);
  const rows = createTableRows((table) => {
    const prefix = getRowKeyPrefix(table);
    const tableRows = entries
      .filter(([key]) => key.startsWith(prefix))
      .map(([, json]) => parseJson(json, rowSchema));
    if (tableRows.includes(undefined)) cursor = null;
    return tableRows.filter((row) => row !== undefined);
  });
  return { cursor, rows };
}
