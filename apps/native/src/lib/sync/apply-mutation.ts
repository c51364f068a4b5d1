import type { Shot } from "@/lib/api/types";
import { getSortIndexes } from "@/lib/shots/ordering";
import { applyStatusRules, getTakesAfterDelta } from "@/lib/shots/status";
import { applyNumbering, assignShotNumber } from "@/lib/sync/apply-numbering";
import type { Mutation, MutationOf } from "@/lib/sync/mutation";
import { createRowFromMutation } from "@/lib/sync/row-defaults";
import type { RowTable, RowTables } from "@/lib/sync/row-table";
import type { Row } from "@/lib/sync/tables";

type SortableRow = Extract<Row, { sortIndex: number }>;

/** Images are ordered within their shot, and crew calls within their call sheet. */
function getOrderScope(row: Row): string | null {
  if ("callSheetId" in row) return row.callSheetId;
  return "shotId" in row ? row.shotId : null;
}

function positionRow(table: RowTable<Row>, row: Row, afterId?: string | null): void {
  if (!("sortIndex" in row)) return;
  const scope = getOrderScope(row);
  const rows = table.getAll() as SortableRow[];
  const siblings = scope ? rows.filter((sibling) => getOrderScope(sibling) === scope) : rows;
  for (const [id, sortIndex] of getSortIndexes(siblings, row.id, afterId)) {
    table.set(id, { ...(table.get(id) as SortableRow), sortIndex });
  }
}

/** The later edit of a field wins, and the later arrival wins a tie. */
function mergeValues(row: Row, { values, editedAt }: MutationOf<"update">): Row {
  if (!("fieldEditedAt" in row)) return row;
  const entries = Object.entries(values).filter(
    ([field]) => editedAt >= (row.fieldEditedAt[field] ?? 0),
  );
  const timestamps = Object.fromEntries(entries.map(([field]) => [field, editedAt]));
  return {
    ...row,
    ...Object.fromEntries(entries),
    fieldEditedAt: { ...row.fieldEditedAt, ...timestamps },
  };
}

function getMutatedRow(row: Row | undefined, mutation: Mutation, userId: string): Row | undefined {
  if (!row) return mutation.kind === "create" ? createRowFromMutation(mutation, userId) : undefined;

  switch (mutation.kind) {
    case "create":
    case "restore":
      return { ...row, deletedAt: null };
    case "delete":
      return { ...row, deletedAt: new Date(mutation.editedAt).toISOString() };
    case "update":
      return mergeValues(row, mutation);
    case "takes":
      return { ...(row as Shot), takes: getTakesAfterDelta(row as Shot, mutation.delta) };
    default:
      return "sceneId" in mutation && mutation.sceneId !== undefined
        ? { ...(row as Shot), sceneId: mutation.sceneId }
        : row;
  }
}

/** Applies the server's write rules to `tables`. A mutation of an unknown row has no effect. */
export function applyMutation(tables: RowTables, mutation: Mutation, userId: string): void {
  if (mutation.kind === "numbers") return applyNumbering(tables, mutation);

  const table = tables[mutation.table] as RowTable<Row>;
  const previousRow = table.get(mutation.rowId);
  const row = getMutatedRow(previousRow, mutation, userId);
  if (!row) return;

  const isShot = mutation.table === "shots";
  table.set(row.id, isShot ? applyStatusRules({ ...(row as Shot), updatedBy: userId }) : row);
  if (mutation.kind === "move" || (mutation.kind === "create" && !previousRow)) {
    positionRow(table, row, mutation.afterId);
  }
  if (isShot && (mutation.kind === "create" || mutation.kind === "restore")) {
    assignShotNumber(tables, mutation.projectId, row.id);
  }
}
