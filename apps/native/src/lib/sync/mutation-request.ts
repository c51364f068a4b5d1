import type { Mutation } from "@/lib/sync/mutation";

export type MutationRequest = { method: "post" | "patch" | "delete"; path: string; body?: object };

export function createMutationRequest(mutation: Mutation): MutationRequest {
  const projectPath = `/projects/${mutation.projectId}`;
  const tablePath = `${projectPath}/${mutation.table.replace(/[A-Z]/g, "-$&").toLowerCase()}`;
  const rowPath = mutation.table === "projects" ? projectPath : `${tablePath}/${mutation.rowId}`;
  const anchorField = mutation.table === "shots" ? "afterShotId" : "afterId";

  switch (mutation.kind) {
    case "create":
      return {
        method: "post",
        path: tablePath,
        body: { ...mutation.values, id: mutation.rowId, [anchorField]: mutation.afterId },
      };
    case "update":
      return {
        method: "patch",
        path: rowPath,
        body: { ...mutation.values, editedAt: mutation.editedAt },
      };
    case "move":
      return {
        method: "post",
        path: `${rowPath}/move`,
        body: { [anchorField]: mutation.afterId, sceneId: mutation.sceneId },
      };
    case "delete":
      return { method: "delete", path: rowPath };
    case "restore":
      return { method: "post", path: `${rowPath}/restore` };
    case "takes":
      return { method: "post", path: `${rowPath}/takes`, body: { delta: mutation.delta } };
    case "numbers":
      return {
        method: "post",
        path: `${projectPath}/shot-numbers`,
        body: { action: mutation.action },
      };
  }
}
