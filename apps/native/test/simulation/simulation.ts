import { setImmediate } from "node:timers/promises";

import type { Role } from "@/lib/api/types";
import type { ProjectEvent } from "@/lib/sync/dependencies";

import { TestServer } from "../server/test-server";
import { SimulatedClient, SimulatedDevice } from "./simulated-client";
import { copyJson, SimulatedNetwork } from "./simulated-network";

const MAX_SETTLE_ROUND_COUNT = 2000;

/** One project, its server and its clients, on a virtual clock. Nothing moves unless the test moves it. */
export class Simulation {
  now = Date.UTC(2027, 0, 1);
  readonly server = new TestServer(() => this.now);
  readonly project = this.server.addProject();
  readonly network = new SimulatedNetwork(this.server);
  readonly clients: SimulatedClient[] = [];
  private readonly timers = new Set<{ dueAt: number; callback: () => void }>();
  private idCount = 0;

  constructor() {
    this.server.eventListeners.add((_name, payload, userId) => {
      for (const client of this.clients) {
        if (client.device.user.id === userId) client.events.push(copyJson(payload as ProjectEvent));
      }
    });
  }

  /** Adds a member with a device of their own. */
  addClient(role: Role = "editor"): SimulatedClient {
    const user = this.server.addUser();
    this.project.setRole(user, role);
    return this.addTab(new SimulatedDevice(user));
  }

  addTab(device: SimulatedDevice): SimulatedClient {
    const client = new SimulatedClient(this, device);
    this.clients.push(client);
    return client;
  }

  createId(): string {
    return `id-${String(++this.idCount).padStart(6, "0")}`;
  }

  setTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueAt: this.now + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Runs the clients until each waits for the network or a timer that is not due. */
  async flush(): Promise<void> {
    for (const timer of this.timers) {
      if (timer.dueAt <= this.now && this.timers.delete(timer)) timer.callback();
    }
    await setImmediate();
  }

  async advanceTime(durationMs: number): Promise<void> {
    this.now += durationMs;
    await this.flush();
  }

  /** Resolves the oldest packet in transit with each of `outcomes`, in order. */
  async resolvePackets(
    ...outcomes: Parameters<SimulatedNetwork["resolvePacket"]>[1][]
  ): Promise<void> {
    for (const outcome of outcomes) {
      await this.flush();
      this.network.resolvePacket(0, outcome);
    }
    await this.flush();
  }

  /** Delivers every packet and event, and runs every timer, until nothing is left. */
  async settle(): Promise<void> {
    for (let round = 0; round < MAX_SETTLE_ROUND_COUNT; round += 1) {
      await this.advanceTime(1);
      if (this.network.packets.length > 0) {
        while (this.network.packets.length > 0) this.network.resolvePacket(0, "deliver");
      } else if (this.clients.some((client) => client.events.length > 0)) {
        for (const client of this.clients) {
          for (const event of client.events.splice(0)) client.engine.receiveEvent(event);
        }
      } else if (this.timers.size > 0) {
        await this.advanceTime(30_000);
      } else {
        return;
      }
    }
    throw new Error(`The simulation did not settle in ${MAX_SETTLE_ROUND_COUNT} rounds.`);
  }
}
