import type { User } from "@/lib/api/types";
import type { ProjectEvent, SyncDependencies, SyncNotice } from "@/lib/sync/dependencies";
import { createKeyValueRowCache } from "@/lib/sync/key-value-row-cache";
import type { ProjectSync } from "@/lib/sync/project-sync";
import { SyncEngine } from "@/lib/sync/sync-engine";

import { MemoryStorage } from "./memory-storage";
import type { Simulation } from "./simulation";

/** What the tabs of one browser share, and what a phone keeps across restarts. */
export class SimulatedDevice {
  readonly accountValues = new Map<string, string>();
  readonly rowValues = new Map<string, string>();
  clockOffsetMs = 0;
  private readonly lockTails = new Map<string, Promise<unknown>>();

  constructor(readonly user: User) {}

  runExclusive<T>(name: string, task: () => Promise<T>): Promise<T> {
    const result = (this.lockTails.get(name) ?? Promise.resolve()).then(task);
    this.lockTails.set(
      name,
      result.catch(() => {}),
    );
    return result;
  }
}

/** One app process or browser tab, running the real engine. */
export class SimulatedClient {
  engine!: SyncEngine;
  dependencies!: SyncDependencies;
  readonly notices: SyncNotice[] = [];
  /** Socket events in transit to this client. */
  events: ProjectEvent[] = [];
  hasMissedEvent = false;
  /** The number of storage writes that succeed before the process is killed. */
  writesUntilKill = Infinity;
  isQueueStorageFull = false;
  isCacheStorageFull = false;
  onChange = (): void => {};

  constructor(
    private readonly simulation: Simulation,
    readonly device: SimulatedDevice,
  ) {
    this.start();
  }

  get project(): ProjectSync {
    return this.engine.getProject(this.simulation.project.id);
  }

  restart(): void {
    this.engine.stop();
    this.simulation.network.failCalls(this.dependencies.storage);
    this.start();
  }

  private start(): void {
    const { simulation, device } = this;
    const createStorage = (values: Map<string, string>, isFull: () => boolean) =>
      new MemoryStorage(values, (kind) => {
        if (this.dependencies.storage !== storage || --this.writesUntilKill < 0)
          throw new Error("The process is killed.");
        if (kind === "set" && isFull()) throw new Error("The disk is full.");
      });
    const storage: MemoryStorage = createStorage(
      device.accountValues,
      () => this.isQueueStorageFull,
    );
    const rowStorage = createStorage(device.rowValues, () => this.isCacheStorageFull);

    this.dependencies = {
      userId: device.user.id,
      transport: simulation.network.createTransport(device.user.id, storage),
      storage,
      rowCache: createKeyValueRowCache(() => rowStorage),
      clock: {
        now: () => simulation.now + device.clockOffsetMs,
        setTimer: (callback, delayMs) => simulation.setTimer(callback, delayMs),
        random: () => 0.5,
      },
      createId: () => simulation.createId(),
      runExclusive: (name, task) => device.runExclusive(name, task),
      onNotice: (notice) => this.notices.push(notice),
    };
    this.events = [];
    this.writesUntilKill = Infinity;
    this.engine = new SyncEngine(this.dependencies, () => this.onChange());
    void this.project.refresh();
  }
}
