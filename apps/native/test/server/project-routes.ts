import { randomUUID } from "node:crypto";

import type { ProjectSummary, Role } from "@/lib/api/types";
import { calculateTotals } from "@/lib/shots/totals";
import type { Operation } from "@/lib/sync/mutation";
import type { TableName } from "@/lib/sync/tables";

import { HttpError } from "./http-error";
import type { TestProject } from "./test-project";
import type { RouteRequest, TestServer } from "./test-server";

const TABLES_BY_PATH: Record<string, TableName> = {
  shots: "shots",
  scenes: "scenes",
  images: "images",
  comments: "comments",
  "shoot-days": "shootDays",
  "call-sheets": "callSheets",
  "crew-calls": "crewCalls",
};

function isPermitted(role: Role | undefined, operation: Operation): boolean {
  if (role === "owner" || role === "editor" || operation.table === "comments") return true;
  const isStatusEdit =
    operation.kind === "update" && Object.keys(operation.values).join() === "status";
  return role === "status" && (operation.kind === "takes" || isStatusEdit);
}

function getSummary(project: TestProject, role: Role): ProjectSummary {
  const { id, title, aspectRatio } = project.getRows("projects")[0];
  const { shotCount, completedShotCount, durationSec } = calculateTotals(project.getRows("shots"));
  const coverImageIds = project
    .getRows("images")
    .slice(0, 4)
    .map((image) => image.id);
  return {
    id,
    title,
    aspectRatio,
    role,
    updatedAt: project.updatedAt,
    shotCount,
    completedShotCount,
    durationSec,
    coverImageIds,
  };
}

export function addProjectRoutes(server: TestServer): void {
  function getProject({ params, user }: RouteRequest): TestProject {
    const project = server.projects.get(params.projectId);
    if (!project?.getRole(user.id)) throw new HttpError(404, "project_not_found");
    return project;
  }

  function addWriteRoute(
    method: string,
    path: string,
    getOperation: (request: RouteRequest) => Operation,
  ): void {
    server.addRoute(method, `/projects/:projectId${path}`, (request) => {
      const project = getProject(request);
      const { idempotencyKey: id = randomUUID(), user, body, query } = request;
      const updatedAfter = query.updatedAfter ?? project.updatedAt;
      if (project.idempotencyKeys.has(id)) return project.getChangeSet(updatedAfter);

      const operation = getOperation(request);
      if (!isPermitted(project.getRole(user.id), operation))
        throw new HttpError(403, "permission_denied");
      const isRowMissing =
        operation.kind === "create"
          ? operation.values.shotId && !project.tables.shots.get(operation.values.shotId as string)
          : !project.tables[operation.table].get(operation.rowId);
      if (isRowMissing) throw new HttpError(404, "row_not_found");

      project.idempotencyKeys.add(id);
      project.write(
        {
          ...operation,
          id,
          projectId: project.id,
          sequence: 0,
          editedAt: body?.editedAt ?? server.now(),
        },
        user.id,
      );
      return project.getChangeSet(updatedAfter);
    });
  }

  server.addRoute("GET", "/projects", ({ user }) =>
    [...server.projects.values()].flatMap((project) => {
      const role = project.getRole(user.id);
      return role ? [getSummary(project, role)] : [];
    }),
  );
  server.addRoute("POST", "/projects", ({ user, body }) =>
    getSummary(server.addProject({ ...body, owner: user }), "owner"),
  );
  server.addRoute(
    "DELETE",
    "/projects/:projectId",
    (request) => void server.projects.delete(getProject(request).id),
  );
  server.addRoute("GET", "/projects/:projectId/changes", (request) =>
    getProject(request).getChangeSet(request.query.updatedAfter ?? null),
  );
  server.addRoute("GET", "/projects/:projectId/images/:id/:size", (request) => {
    if (!getProject(request).tables.images.get(request.params.id))
      throw new HttpError(404, "image_not_found");
    return new TextEncoder().encode(`${request.params.id}-${request.params.size}`);
  });

  server.addRoute("POST", "/projects/:projectId/batch", (request) => {
    const project = getProject(request);
    let appliedCount = 0;
    try {
      for (const write of request.body.writes) {
        const path = `/projects/${project.id}${write.path}`;
        const result = server.callRoute({ ...write, path, query: {}, token: request.token });
        // A test's route can stall a write, which stalls its batch.
        if (result instanceof Promise) return result;
        appliedCount += 1;
      }
    } catch (error) {
      if (appliedCount === 0 || !(error instanceof HttpError)) throw error;
    }
    return { appliedCount, changeSet: project.getChangeSet(request.query.updatedAfter ?? null) };
  });

  addWriteRoute("PATCH", "", ({ params, body: { editedAt: _, ...values } }) => ({
    kind: "update",
    table: "projects",
    rowId: params.projectId,
    values,
  }));
  addWriteRoute("POST", "/shot-numbers", ({ params, body }) => ({
    kind: "numbers",
    table: "projects",
    rowId: params.projectId,
    action: body.action,
  }));
  addWriteRoute("POST", "/shots/:id/takes", ({ params, body }) => ({
    kind: "takes",
    table: "shots",
    rowId: params.id,
    delta: body.delta,
  }));
  addWriteRoute("POST", "/shots/:id/restore", ({ params }) => ({
    kind: "restore",
    table: "shots",
    rowId: params.id,
  }));
  addWriteRoute("POST", "/shots/:id/images", ({ params, body }) => ({
    kind: "create",
    table: "images",
    rowId: body.id,
    values: { shotId: params.id, width: 1600, height: 900, sortIndex: 0 },
  }));

  for (const [path, table] of Object.entries(TABLES_BY_PATH)) {
    addWriteRoute("POST", `/${path}`, ({ body: { id, afterShotId, ...values } }) => ({
      kind: "create",
      table,
      rowId: id,
      values,
      afterId: afterShotId,
    }));
    addWriteRoute("PATCH", `/${path}/:id`, ({ params, body: { editedAt: _, ...values } }) => ({
      kind: "update",
      table,
      rowId: params.id,
      values,
    }));
    addWriteRoute("DELETE", `/${path}/:id`, ({ params }) => ({
      kind: "delete",
      table,
      rowId: params.id,
    }));
    addWriteRoute("POST", `/${path}/:id/move`, ({ params, body }) => ({
      kind: "move",
      table,
      rowId: params.id,
      afterId: table === "shots" ? body.afterShotId : body.afterId,
      sceneId: body.sceneId,
    }));
  }
}
