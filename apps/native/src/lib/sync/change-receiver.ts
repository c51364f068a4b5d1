import type { ChangeSet } from "@/lib/api/types";
import type { ProjectEvent, SyncDependencies } from "@/lib/sync/dependencies";
import type { ProjectReplica } from "@/lib/sync/project-replica";
import { recordServerTime } from "@/lib/sync/server-clock";
import { createTableRows, type Row } from "@/lib/sync/tables";

type Position = Pick<ChangeSet, "epoch" | "updatedAt">;

function isAfter(event: Position, position: Position | null): boolean {
  return (
    event.epoch !== position?.epoch || Date.parse(event.updatedAt) > Date.parse(position.updatedAt)
  );
}

function startsAt({ epoch, updatedAfter }: ChangeSet, position: Position | null): boolean {
  if (updatedAfter === null || epoch !== position?.epoch) return false;
  return Date.parse(updatedAfter) === Date.parse(position.updatedAt);
}

/** Returns the `events` after `cursor` as one ChangeSet, or null if they leave a gap or lack their rows. */
function mergeEvents(events: ProjectEvent[], cursor: Position | null): ChangeSet | null {
  const changeSets: ChangeSet[] = [];
  for (const event of events) {
    const position = changeSets.at(-1) ?? cursor;
    if (!isAfter(event, position)) continue;
    if (!("shots" in event && startsAt(event, position))) return null;
    changeSets.push(event);
  }
  return {
    ...changeSets[changeSets.length - 1],
    ...createTableRows((name) => changeSets.flatMap<Row>((changeSet) => changeSet[name])),
    updatedAfter: changeSets[0].updatedAfter,
  };
}

/** Brings one project's replica up to date from responses, socket events and fetches. */
export class ChangeReceiver {
  needsFetch = true;
  private events: ProjectEvent[] = [];

  constructor(
    private readonly projectId: string,
    private readonly replica: ProjectReplica,
    private readonly dependencies: SyncDependencies,
    private readonly getIsStopped: () => boolean,
  ) {}

  get hasWork(): boolean {
    return this.needsFetch || this.events.some((event) => isAfter(event, this.replica.cursor));
  }

  addEvent(event: ProjectEvent): void {
    this.events.push(event);
  }

  reset(): void {
    this.needsFetch = false;
    this.events = [];
  }

  /** Applies the waiting events in one cache write, or else fetches. Requires `hasWork`. */
  async receiveChanges(): Promise<void> {
    const changeSet = this.needsFetch ? null : mergeEvents(this.events, this.replica.cursor);
    this.reset();
    if (changeSet) return this.replica.apply(changeSet, []);

    try {
      await this.applyResponse(await this.fetchChanges(this.replica.cursor?.updatedAt), []);
    } catch (error) {
      this.needsFetch = true;
      throw error;
    }
  }

  /** `mutationIds` names the queued mutations that `response` acknowledges. */
  async applyResponse(response: ChangeSet, mutationIds: string[]): Promise<void> {
    // After a database restore the epoch differs. Without a cursor, a write returns only its own rows.
    const isUsable = response.updatedAfter === null || startsAt(response, this.replica.cursor);
    const changeSet = isUsable ? response : await this.fetchChanges(undefined);
    if (this.getIsStopped()) return;

    recordServerTime(this.dependencies, changeSet.serverTime);
    await this.replica.apply(changeSet, mutationIds);
    this.events = this.events.filter((event) => isAfter(event, changeSet));
  }

  private fetchChanges(updatedAfter: string | undefined): Promise<ChangeSet> {
    return this.dependencies.transport.fetchChanges(this.projectId, updatedAfter);
  }
}
