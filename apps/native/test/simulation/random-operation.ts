import { SHOT_STATUSES } from "@/lib/shots/fields";
import type { Operation } from "@/lib/sync/mutation";
import type { RowTables } from "@/lib/sync/row-table";

import type { Step } from "./schedule-steps";

/** Shots with this id prefix take only the edits whose outcome the test predicts. */
export const RESERVED_ID_PREFIX = "reserved";

/** Builds the edit that `step` describes from the rows that the client shows. `id` is unused so far. */
export function createRandomOperation(
  step: Extract<Step, { kind: "edit" }>,
  tables: RowTables,
  id: string,
): Operation | null {
  const shots = tables.shots.getAll().filter((shot) => !shot.id.startsWith(RESERVED_ID_PREFIX));
  const scenes = tables.scenes.getAll();
  const project = tables.projects.getLive().at(0);
  if (!project || shots.length === 0) return null;

  const shot = { table: "shots", rowId: shots[step.row % shots.length].id } as const;
  const afterId = shots[step.anchor % (shots.length + 1)]?.id ?? null;
  const sceneId = scenes[step.anchor % (scenes.length + 1)]?.id ?? null;

  switch (step.edit) {
    case "create":
      return {
        kind: "create",
        table: "shots",
        rowId: id,
        values: { content: id, sceneId },
        afterId,
      };
    case "content":
      return { kind: "update", ...shot, values: { content: step.anchor === 0 ? "" : id } };
    case "status":
      return {
        kind: "update",
        ...shot,
        values: { status: SHOT_STATUSES[step.anchor % SHOT_STATUSES.length] },
      };
    case "takes":
      return { kind: "takes", ...shot, delta: step.anchor % 3 === 0 ? -1 : 1 };
    case "move":
      return { kind: "move", ...shot, afterId, sceneId };
    case "delete":
    case "restore":
      return { kind: step.edit, ...shot };
    case "scene":
      return sceneId
        ? { kind: "delete", table: "scenes", rowId: sceneId }
        : { kind: "create", table: "scenes", rowId: id, values: { name: id } };
    case "comment":
      return {
        kind: "create",
        table: "comments",
        rowId: id,
        values: { shotId: shot.rowId, body: id },
      };
    case "lock":
    case "unlock":
      return { kind: "numbers", table: "projects", rowId: project.id, action: step.edit };
  }
}
