import type { Comment } from "@/lib/api/types";
import { DEFAULT_SHEET_VALUES } from "@/lib/call-sheets/fields";
import { DEFAULT_SHOT_VALUES } from "@/lib/shots/fields";
import type { MutationOf } from "@/lib/sync/mutation";
import type { Row, TableName } from "@/lib/sync/tables";

// These mirror the server's model defaults, and show only until the create is confirmed.
const DEFAULT_VALUES: { [T in TableName]?: Partial<Row<T>> } = {
  shots: { ...DEFAULT_SHOT_VALUES, sortIndex: 0, number: null, status: "draft", takes: 0 },
  scenes: {
    sortIndex: 0,
    number: "",
    name: "",
    locationNote: "",
    timeOfDay: "day",
    shootDayId: null,
  },
  comments: { shotId: null, mentionRanges: [] },
  shootDays: { sortIndex: 0, date: null, label: "" },
  callSheets: DEFAULT_SHEET_VALUES,
  crewCalls: { sortIndex: 0, name: "", role: "", phone: "", callTime: "08:00" },
};

/** Returns the row that the server is expected to store for `mutation`, before it is positioned. */
export function createRowFromMutation(mutation: MutationOf<"create">, userId: string): Row {
  const timestamp = new Date(mutation.editedAt).toISOString();
  const row = {
    ...DEFAULT_VALUES[mutation.table],
    ...mutation.values,
    id: mutation.rowId,
    updatedAt: timestamp,
    deletedAt: null,
    fieldEditedAt: {},
  } as Row;
  if (mutation.table !== "comments") return row;

  const mentions = [...new Set((row as Comment).mentionRanges.map((range) => range.userId))];
  return { ...(row as Comment), mentions, authorId: userId, createdAt: timestamp };
}
