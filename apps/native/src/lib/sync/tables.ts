import type { ChangeSet } from "@/lib/api/types";

export const TABLE_NAMES = [
  "projects",
  "memberships",
  "scenes",
  "shots",
  "images",
  "comments",
  "shootDays",
  "callSheets",
  "crewCalls",
] as const;

export type TableName = (typeof TABLE_NAMES)[number];
export type Row<T extends TableName = TableName> = ChangeSet[T][number];
export type TableRows = { [T in TableName]: Row<T>[] };

export function mapTables<V>(getValue: (table: TableName) => V): Record<TableName, V> {
  const entries = TABLE_NAMES.map((table) => [table, getValue(table)]);
  return Object.fromEntries(entries) as Record<TableName, V>;
}

export function createTableRows(
  getRows: (table: TableName) => readonly Row[] = () => [],
): TableRows {
  return mapTables(getRows) as TableRows;
}
