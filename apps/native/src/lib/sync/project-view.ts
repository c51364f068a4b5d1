import { applyMutation } from "@/lib/sync/apply-mutation";
import type { Mutation } from "@/lib/sync/mutation";
import { createRowTables, type RowTable } from "@/lib/sync/row-table";
import { mapTables, type Row, TABLE_NAMES, type TableRows } from "@/lib/sync/tables";

/** The confirmed rows of one project, and the same rows with the pending mutations replayed on top. */
export class ProjectView {
  /** What the screens show. */
  readonly tables = createRowTables();
  readonly confirmedRows = mapTables(() => new Map<string, Row>());
  /** Ids whose visible row may differ from the confirmed one. */
  private readonly divergedIds = mapTables(() => new Set<string>());

  constructor(private readonly userId: string) {}

  /** Takes effect in `tables` at the next `rebase`. */
  confirmRows(rows: TableRows, { isComplete }: { isComplete: boolean }): void {
    for (const name of TABLE_NAMES) {
      if (isComplete) {
        for (const id of this.confirmedRows[name].keys()) this.divergedIds[name].add(id);
        this.confirmedRows[name].clear();
      }
      for (const row of rows[name]) {
        this.confirmedRows[name].set(row.id, row);
        this.divergedIds[name].add(row.id);
      }
    }
  }

  /** Shows `mutations` on top of the visible rows. */
  apply(mutations: readonly Mutation[]): void {
    for (const mutation of mutations) applyMutation(this.tables, mutation, this.userId);
    for (const name of TABLE_NAMES) {
      for (const id of this.tables[name].getUncommittedIds()) {
        if (this.tables[name].get(id) !== this.confirmedRows[name].get(id))
          this.divergedIds[name].add(id);
      }
      this.tables[name].commit();
    }
  }

  /** Resets the diverged rows to their confirmed values, then replays `queue`. */
  rebase(queue: readonly Mutation[]): void {
    for (const name of TABLE_NAMES) {
      const table = this.tables[name] as RowTable<Row>;
      for (const id of this.divergedIds[name]) table.set(id, this.confirmedRows[name].get(id));
      this.divergedIds[name].clear();
    }
    this.apply(queue);
  }
}
