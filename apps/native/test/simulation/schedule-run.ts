import type { Operation } from "@/lib/sync/mutation";

import { createRandomOperation, RESERVED_ID_PREFIX } from "./random-operation";
import type { Schedule, Step } from "./schedule-steps";
import type { SimulatedClient } from "./simulated-client";
import { Simulation } from "./simulation";

/** Client `n` is the only writer of field `n` of the shared shot. */
const OWN_FIELDS = ["content", "dialogue", "notes"] as const;
export const SHARED_SHOT_ID = `${RESERVED_ID_PREFIX}-shared`;

/** Client `clientIndex` is the only one that adds takes to this shot. */
export function getOwnShotId(clientIndex: number): string {
  return `${RESERVED_ID_PREFIX}-${clientIndex}`;
}

/** Runs a schedule on three devices, the first of which has two tabs, and records what the users did. */
export class ScheduleRun {
  readonly simulation = new Simulation();
  /** The mutations that `enqueue` accepted, and the ones that the server applied. */
  readonly acceptedIds: string[] = [];
  readonly appliedIds: string[] = [];
  readonly takeCounts = [0, 0, 0, 0];
  readonly lastOwnValues = { content: "", dialogue: "", notes: "" };
  /** Steps after which a client showed more takes than it had added. */
  readonly doubledTakeSteps: Step[] = [];
  private restoreBackup = (): void => {};

  async run({ clockOffsetsMs, steps }: Schedule): Promise<void> {
    await this.setUp(clockOffsetsMs);
    for (const step of steps) {
      this.runStep(step);
      await this.simulation.advanceTime(step.kind === "wait" ? step.durationMs : 0);
      this.restartKilledClients();
      if (this.isTakeDoubled()) this.doubledTakeSteps.push(step);
    }

    for (const client of this.simulation.clients) {
      Object.assign(client, { writesUntilKill: Infinity, isCacheStorageFull: false });
      // Only a client whose socket dropped reconnects. The others must converge by events and retries.
      if (client.hasMissedEvent) void client.engine.refresh();
    }
    await this.simulation.settle();
  }

  private async setUp(clockOffsetsMs: number[]): Promise<void> {
    const { simulation } = this;
    const { project } = simulation;
    for (const id of ["a", "b", "c", SHARED_SHOT_ID, ...[0, 1, 2, 3].map(getOwnShotId)])
      project.addRow("shots", { id });
    for (const clockOffsetMs of clockOffsetsMs)
      simulation.addClient().device.clockOffsetMs = clockOffsetMs;
    simulation.addTab(simulation.clients[0].device);
    await simulation.settle();

    this.restoreBackup = project.createBackup();
    const write = project.write.bind(project);
    project.write = (mutation, userId) => {
      this.appliedIds.push(mutation.id);
      write(mutation, userId);
    };
  }

  private runStep(step: Step): void {
    const { clients, network, project } = this.simulation;
    const clientIndex = step.client % clients.length;
    const client = clients[clientIndex];

    switch (step.kind) {
      case "edit":
        return void this.enqueue(
          client,
          createRandomOperation(step, client.project.view.tables, this.simulation.createId()),
        );
      case "own-take":
        return this.addOwnTake(clientIndex);
      case "own-field":
        return this.editOwnField(step.client % OWN_FIELDS.length);
      case "packet":
        return network.resolvePacket(step.packet, step.outcome);
      case "event":
        return this.resolveEvent(client, step);
      case "reconnect":
        return void client.engine.refresh();
      case "storage-event":
        return void client.engine.reload().catch(() => {});
      case "restart":
        return client.restart();
      case "kill":
        return void (client.writesUntilKill = step.writeCount);
      case "set-clock":
        return void (client.device.clockOffsetMs = step.offsetMs);
      case "fill-disk":
        return void (client.isCacheStorageFull = step.isFull);
      case "backup":
        return void (this.restoreBackup = project.createBackup());
      case "restore-backup":
        for (const other of clients) other.hasMissedEvent = true;
        return this.restoreBackup();
    }
  }

  private enqueue(client: SimulatedClient, operation: Operation | null): boolean {
    // The screens offer no edit until the project has loaded.
    if (!operation || client.project.status !== "ready") return false;
    try {
      this.acceptedIds.push(client.project.enqueue(operation).id);
      return true;
    } catch (error) {
      if (client.writesUntilKill >= 0) throw error;
      return false;
    }
  }

  private addOwnTake(clientIndex: number): void {
    const operation = {
      kind: "takes",
      table: "shots",
      rowId: getOwnShotId(clientIndex),
      delta: 1,
    } as const;
    if (this.enqueue(this.simulation.clients[clientIndex], operation))
      this.takeCounts[clientIndex] += 1;
  }

  private editOwnField(clientIndex: number): void {
    const values = { [OWN_FIELDS[clientIndex]]: this.simulation.createId() };
    const operation = { kind: "update", table: "shots", rowId: SHARED_SHOT_ID, values } as const;
    if (this.enqueue(this.simulation.clients[clientIndex], operation))
      Object.assign(this.lastOwnValues, values);
  }

  private resolveEvent(
    client: SimulatedClient,
    { event: index, outcome }: Extract<Step, { kind: "event" }>,
  ): void {
    const event = client.events[index % client.events.length];
    if (!event) return;
    if (outcome !== "duplicate") client.events = client.events.filter((other) => other !== event);
    if (outcome === "miss") client.hasMissedEvent = true;
    else client.engine.receiveEvent(event);
  }

  private restartKilledClients(): void {
    for (const client of this.simulation.clients) if (client.writesUntilKill < 0) client.restart();
  }

  private isTakeDoubled(): boolean {
    return this.simulation.clients.some(({ project }) =>
      this.takeCounts.some(
        (takeCount, index) =>
          (project.view.tables.shots.get(getOwnShotId(index))?.takes ?? 0) > takeCount,
      ),
    );
  }
}
