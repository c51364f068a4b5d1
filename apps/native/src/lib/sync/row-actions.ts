import { randomUUID } from "expo-crypto";

import type { CallSheet, Project, Shot } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import { MAX_SCENES_PER_PROJECT, MAX_SHOTS_PER_PROJECT, type ShotValues } from "@/lib/shots/fields";
import type { NumberingAction, Operation } from "@/lib/sync/mutation";
import type { ProjectSync } from "@/lib/sync/project-sync";
import type { Row, TableName } from "@/lib/sync/tables";
import { toast } from "@/lib/toast";
import { isDeepEqual } from "@/utils/is-equal";

type WritableTable = "scenes" | "shootDays" | "callSheets" | "crewCalls" | "comments";
type ServerField = "id" | "updatedAt" | "deletedAt" | "fieldEditedAt" | "sortIndex";

export type RowValues<T extends TableName> = Partial<Omit<Row<T>, ServerField>>;
export type ShotChanges = Partial<ShotValues & Pick<Shot, "status" | "number">>;

const ROW_LIMITS = {
  shots: { maxCount: MAX_SHOTS_PER_PROJECT, errorKey: "shotLimitReached" },
  scenes: { maxCount: MAX_SCENES_PER_PROJECT, errorKey: "sceneLimitReached" },
} as const;

/** Returns false after telling the user, if the operation could not be stored. */
export function enqueueOperation(sync: ProjectSync, operation: Operation): boolean {
  try {
    sync.enqueue(operation);
    return true;
  } catch {
    toast.error(i18n.t("localWriteFailed", { ns: "errors" }));
    return false;
  }
}

/** Each action shows its result at once. One that fails tells the user and returns false or null. */
export function createRowActions(sync: ProjectSync) {
  const { tables } = sync.view;
  const enqueue = (operation: Operation): boolean => enqueueOperation(sync, operation);

  function create(table: TableName, values: object, afterId?: string | null): string | null {
    if (
      (table === "shots" || table === "scenes") &&
      tables[table].getLive().length >= ROW_LIMITS[table].maxCount
    ) {
      toast.error(i18n.t(ROW_LIMITS[table].errorKey, { ns: "errors" }));
      return null;
    }
    // A call sheet shares its day's id, so two offline devices create one sheet.
    const rowId = table === "callSheets" ? (values as CallSheet).shootDayId : randomUUID();
    const definedValues = Object.fromEntries(
      Object.entries(values).filter(([, value]) => value !== undefined),
    );
    return enqueue({ kind: "create", table, rowId, values: definedValues, afterId }) ? rowId : null;
  }

  function update(table: TableName, rowId: string, values: object): boolean {
    const row: Record<string, unknown> = tables[table].get(rowId) ?? {};
    // An unchanged field would overwrite another member's concurrent edit of it.
    const changes = Object.entries(values).filter(
      ([field, value]) => value !== undefined && !isDeepEqual(value, row[field]),
    );
    return (
      changes.length === 0 ||
      enqueue({ kind: "update", table, rowId, values: Object.fromEntries(changes) })
    );
  }

  return {
    /** An absent `afterShotId` appends, and null prepends. */
    createShot: (values: Partial<ShotValues>, position?: { afterShotId?: string | null }) =>
      create("shots", values, position?.afterShotId),
    updateShot: (rowId: string, values: ShotChanges) => update("shots", rowId, values),
    moveShot: (
      rowId: string,
      { afterShotId, sceneId }: { afterShotId: string | null; sceneId?: string | null },
    ) => enqueue({ kind: "move", table: "shots", rowId, afterId: afterShotId, sceneId }),
    deleteShot: (rowId: string) => enqueue({ kind: "delete", table: "shots", rowId }),
    restoreShot: (rowId: string) => enqueue({ kind: "restore", table: "shots", rowId }),
    addTakes: (rowId: string, delta: number) =>
      enqueue({ kind: "takes", table: "shots", rowId, delta }),
    setShotNumbers: (action: NumberingAction) =>
      enqueue({ kind: "numbers", table: "projects", rowId: sync.projectId, action }),
    updateProject: (values: Partial<Pick<Project, "title" | "aspectRatio">>) =>
      update("projects", sync.projectId, values),
    createRow: <T extends WritableTable>(table: T, values: RowValues<T>) => create(table, values),
    updateRow: <T extends WritableTable>(table: T, rowId: string, values: RowValues<T>) =>
      update(table, rowId, values),
    deleteRow: (table: WritableTable, rowId: string) => enqueue({ kind: "delete", table, rowId }),
    /** An image can be moved once it is uploaded. */
    moveRow: (table: "scenes" | "shootDays" | "images", rowId: string, afterId: string | null) =>
      enqueue({ kind: "move", table, rowId, afterId }),
  };
}
