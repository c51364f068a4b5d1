import type { Role, Shot } from "@/lib/api/types";
import type { Operation } from "@/lib/sync/mutation";

import type { SimulatedClient } from "./simulated-client";
import { Simulation } from "./simulation";

/** Returns a project with the shots "a" and "b", and one client that has loaded it. */
export async function createScenario(role: Role = "editor") {
  const simulation = new Simulation();
  const { project, server } = simulation;
  project.addRow("shots", { id: "a", content: "Door opens" });
  project.addRow("shots", { id: "b", content: "She looks up" });
  const client = simulation.addClient(role);
  await simulation.settle();
  server.requests.length = 0;
  return { simulation, server, project, client };
}

export function getVisibleShot(client: SimulatedClient, id: string): Shot | undefined {
  return client.project.view.tables.shots.get(id);
}

export function createShot(rowId: string, values: Partial<Shot> = {}, afterId?: string): Operation {
  return { kind: "create", table: "shots", rowId, values, afterId };
}

export function updateShot(rowId: string, values: Partial<Shot>): Operation {
  return { kind: "update", table: "shots", rowId, values };
}

export function addTake(rowId: string): Operation {
  return { kind: "takes", table: "shots", rowId, delta: 1 };
}
