import type { Schemas } from "@/lib/api/types";
import type { Mutation } from "@/lib/sync/mutation";

/** `path` is relative to `/projects/{projectId}`. */
type MutationRequest = Schemas["BatchWriteRequest"];

function getRoute(mutation: Mutation): Omit<MutationRequest, "idempotencyKey"> {
  const tablePath = `/${mutation.table.replace(/[A-Z]/g, "-$&").toLowerCase()}`;
  const rowPath = mutation.table === "projects" ? "" : `${tablePath}/${mutation.rowId}`;
  const anchorField = mutation.table === "shots" ? "afterShotId" : "afterId";

  switch (mutation.kind) {
    case "create":
      return {
        method: "POST",
        path: tablePath,
        body: { ...mutation.values, id: mutation.rowId, [anchorField]: mutation.afterId },
      };
    case "update":
      return {
        method: "PATCH",
        path: rowPath,
        body: { ...mutation.values, editedAt: mutation.editedAt },
      };
    case "move":
      return {
        method: "POST",
        path: `${rowPath}/move`,
        body: { [anchorField]: mutation.afterId, sceneId: mutation.sceneId },
      };
    case "delete":
      return { method: "DELETE", path: rowPath };
    case "restore":
      return { method: "POST", path: `${rowPath}/restore` };
    case "takes":
      return { method: "POST", path: `${rowPath}/takes`, body: { delta: mutation.delta } };
    case "numbers":
      return { method: "POST", path: "/shot-numbers", body: { action: mutation.action } };
  }
}

export function createMutationRequest(mutation: Mutation): MutationRequest {
  return { ...getRoute(mutation), idempotencyKey: mutation.id };
}
