import { randomUUID } from "node:crypto";

import type { ChangeSet, Role, User } from "@/lib/api/types";
import { applyMutation } from "@/lib/sync/apply-mutation";
import type { Mutation, Operation } from "@/lib/sync/mutation";
import { createRowTables, type RowTable } from "@/lib/sync/row-table";
import { createTableRows, type Row, TABLE_NAMES, type TableName } from "@/lib/sync/tables";

import type { TestServer } from "./test-server";

const EVENT_NAMES: Partial<Record<TableName, string>> = {
  projects: "project:update",
  memberships: "member:change",
  shots: "shot:update",
  images: "shot:update",
  comments: "comment:new",
};

/** One project's stored state. `addRow`, `updateRow` and `deleteRow` act as another device would. */
export class TestProject {
  tables = createRowTables();
  idempotencyKeys = new Set<string>();
  epoch: string = randomUUID();
  updatedAt: string;

  constructor(
    private readonly server: TestServer,
    readonly id: string,
    readonly ownerId: string,
  ) {
    this.updatedAt = new Date(server.now()).toISOString();
  }

  /** Returns the undeleted rows in display order. */
  getRows<T extends TableName>(table: T): Row<T>[] {
    return this.tables[table].getLive() as Row<T>[];
  }

  getRole(userId: string): Role | undefined {
    return this.getRows("memberships").find((member) => member.userId === userId)?.role;
  }

  /** Returns the new row's id. */
  addRow<T extends TableName>(
    table: T,
    values: Partial<Row<T>> = {},
    userId = this.ownerId,
  ): string {
    const rowId =
      values.id ??
      (table === "callSheets" ? (values as Row<"callSheets">).shootDayId : randomUUID());
    const rowValues =
      table === "images" ? { width: 1600, height: 900, sortIndex: 0, ...values } : values;
    this.applyOperation({ kind: "create", table, rowId, values: rowValues }, userId);
    return rowId;
  }

  updateRow<T extends TableName>(table: T, rowId: string, values: Partial<Row<T>>): void {
    this.applyOperation({ kind: "update", table, rowId, values });
  }

  deleteRow(table: TableName, rowId: string): void {
    this.applyOperation({ kind: "delete", table, rowId });
  }

  /** Adds `user`, changes their role, or removes them when `role` is null. */
  setRole(user: User, role: Role | null): void {
    const membership = this.tables.memberships.getAll().find(({ userId }) => userId === user.id);
    const { id: userId, displayName, email } = user;
    const rowId =
      membership?.id ??
      this.addRow("memberships", { userId, displayName, email, role: role ?? "viewer" });
    if (role === null) {
      this.deleteRow("memberships", rowId);
      this.server.emit(
        "member:change",
        { projectId: this.id, epoch: this.epoch, updatedAt: this.updatedAt },
        userId,
      );
    } else if (membership) {
      this.addRow("memberships", { id: rowId });
      this.updateRow("memberships", rowId, { role });
    }
  }

  applyOperation(operation: Operation, userId = this.ownerId): void {
    this.write(
      {
        ...operation,
        id: randomUUID(),
        projectId: this.id,
        sequence: 0,
        editedAt: this.server.now(),
      },
      userId,
    );
  }

  /** Advances the project's clock, stamps the changed rows with it and publishes one event. */
  write(mutation: Mutation, userId: string): void {
    const updatedAfter = this.updatedAt;
    this.updatedAt = new Date(
      Math.max(Date.parse(updatedAfter) + 1, this.server.now()),
    ).toISOString();

    applyMutation(
      this.tables,
      { ...mutation, editedAt: Math.min(mutation.editedAt, this.server.now()) },
      userId,
    );
    const changedRows = createTableRows((name) => {
      const table = this.tables[name] as RowTable<Row>;
      const rows = table
        .getUncommittedIds()
        .map((id) => ({ ...(table.get(id) as Row), updatedAt: this.updatedAt }));
      for (const row of rows) table.set(row.id, row);
      return rows;
    });
    for (const name of TABLE_NAMES) this.tables[name].commit();

    const eventName =
      mutation.kind === "takes" ? "shot:takes" : (EVENT_NAMES[mutation.table] ?? "plan:update");
    const changeSet = { ...this.getEnvelope(updatedAfter), ...changedRows };
    for (const member of this.getRows("memberships"))
      this.server.emit(eventName, changeSet, member.userId);
  }

  getChangeSet(updatedAfter: string | null): ChangeSet {
    const rows = createTableRows((name) =>
      (this.tables[name].getAll() as Row[]).filter(
        (row) => updatedAfter === null || row.updatedAt > updatedAfter,
      ),
    );
    return { ...this.getEnvelope(updatedAfter), ...rows };
  }

  /** Returns a function that restores the current state under a new epoch, as a database restore does. */
  createBackup(): () => void {
    const backup = this.getChangeSet(null);
    const idempotencyKeys = [...this.idempotencyKeys];
    return () => {
      this.tables = createRowTables();
      for (const name of TABLE_NAMES) {
        for (const row of backup[name]) (this.tables[name] as RowTable<Row>).set(row.id, row);
        this.tables[name].commit();
      }
      this.idempotencyKeys = new Set(idempotencyKeys);
      this.updatedAt = backup.updatedAt;
      this.epoch = randomUUID();
    };
  }

  private getEnvelope(updatedAfter: string | null) {
    const serverTime = new Date(this.server.now()).toISOString();
    return {
      projectId: this.id,
      epoch: this.epoch,
      updatedAfter,
      updatedAt: this.updatedAt,
      serverTime,
    };
  }
}
