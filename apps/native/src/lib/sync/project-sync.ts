import { type ApiError, isRejection } from "@/lib/api/api-error";
import type { ChangeSet } from "@/lib/api/types";
import type { ProjectEvent, SyncDependencies } from "@/lib/sync/dependencies";
import type { Mutation, Operation } from "@/lib/sync/mutation";
import type { MutationQueue } from "@/lib/sync/mutation-queue";
import { ProjectReplica } from "@/lib/sync/project-replica";
import { ProjectView } from "@/lib/sync/project-view";
import { RetryLoop } from "@/lib/sync/retry-loop";
import { getServerNow, recordServerTime } from "@/lib/sync/server-clock";

// A rebase replays the whole queue, so a long queue is rebased once per this many responses.
const REBASE_INTERVAL = 25;
// Drawing the pending count costs as much as sending an edit, so it falls in steps of this size.
const PROGRESS_INTERVAL = 5;

export type ProjectStatus = "loading" | "ready" | "failed" | "removed";

/** Synchronizes one project, with at most one request in flight. */
export class ProjectSync {
  readonly view: ProjectView;
  private readonly replica: ProjectReplica;
  private readonly loop: RetryLoop;
  private events: ProjectEvent[] = [];
  private needsFetch = true;
  private isRemoved = false;
  private isRebaseDeferred = false;

  constructor(
    readonly projectId: string,
    readonly queue: MutationQueue,
    private readonly dependencies: SyncDependencies,
    private readonly onChange: () => void,
  ) {
    this.view = new ProjectView(dependencies.userId);
    this.replica = new ProjectReplica(projectId, this.view, dependencies);
    this.loop = new RetryLoop({
      runStep: async () => {
        // Outside the lock, which another tab can hold for a whole request timeout.
        if (!this.replica.hasReadCache) await this.loadStoredState();
        return this.runExclusive(() => this.runStep());
      },
      onSettled: () => (this.isRebaseDeferred ? this.rebase() : this.onChange()),
      clock: dependencies.clock,
    });
  }

  /** Why the last request failed, while it waits for a retry. */
  get error(): unknown {
    return this.loop.error;
  }

  get status(): ProjectStatus {
    if (this.view.tables.projects.get(this.projectId)) return "ready";
    if (this.isRemoved) return "removed";
    return this.loop.error ? "failed" : "loading";
  }

  /** Stores `operation`, then shows it. Throws and changes nothing if storage fails. */
  enqueue(operation: Operation): Mutation {
    const mutation = {
      ...operation,
      id: this.dependencies.createId(),
      projectId: this.projectId,
      sequence: this.queue.claimSequence(),
      editedAt: this.getEditedAt(operation),
    };
    this.queue.put(mutation);
    this.view.apply([mutation]);
    this.onChange();
    void this.loop.wake();
    return mutation;
  }

  discard(mutation: Mutation): void {
    this.queue.discard(mutation);
    this.rebase();
    // The server may have stored the mutation and lost only its response.
    void this.refresh();
  }

  receiveEvent(event: ProjectEvent): void {
    this.events.push(event);
    void this.loop.wake();
  }

  /** Sends the queue and fetches now. Resolves when that has finished or failed. */
  refresh(): Promise<void> {
    this.needsFetch = true;
    return this.loop.resume();
  }

  /** Adopts what another browser tab has stored. */
  async reload(): Promise<void> {
    await this.runExclusive(() => this.loadStoredState());
    await this.loop.wake();
  }

  stop(): void {
    this.loop.stop();
  }

  private runExclusive<T>(task: () => Promise<T>): Promise<T> {
    return this.dependencies.runExclusive(`project.${this.projectId}`, task);
  }

  /** An edit must outrank the value that the user saw, even on a slow device clock. */
  private getEditedAt(operation: Operation): number {
    const serverNow = getServerNow(this.dependencies);
    const row = this.view.tables[operation.table].get(operation.rowId);
    if (operation.kind !== "update" || !row || !("fieldEditedAt" in row)) return serverNow;
    return Math.max(
      serverNow,
      ...Object.keys(operation.values).map((field) => (row.fieldEditedAt[field] ?? 0) + 1),
    );
  }

  private rebase(): void {
    this.isRebaseDeferred = false;
    this.view.rebase(this.queue.items);
    this.onChange();
  }

  private async loadStoredState(): Promise<void> {
    const hasLoadedCache = await this.replica.loadCache();
    const hasQueueChanged = this.queue.reload();
    const acknowledgedId = this.replica.cursor?.mutationId;
    const isAcknowledgedQueued = acknowledgedId && this.queue.get(acknowledgedId);
    if (isAcknowledgedQueued) this.queue.remove(acknowledgedId);
    if (hasLoadedCache || hasQueueChanged || isAcknowledgedQueued) this.rebase();
  }

  private async runStep(): Promise<boolean> {
    await this.loadStoredState();
    if (this.loop.isStopped) return false;

    const mutation = this.queue.items.at(0);
    if (mutation) await this.send(mutation);
    else if (this.needsFetch) await this.fetch();
    else if (this.events.length > 0) await this.applyNextEvent();
    else return false;

    const { length } = this.queue.items;
    this.isRebaseDeferred = length > REBASE_INTERVAL && length % REBASE_INTERVAL !== 0;
    if (!this.isRebaseDeferred) this.rebase();
    else if (length % PROGRESS_INTERVAL === 0) this.onChange();
    return true;
  }

  private async send(mutation: Mutation): Promise<void> {
    try {
      const updatedAfter = this.replica.cursor?.updatedAt;
      await this.applyResponse(
        await this.dependencies.transport.sendMutation(mutation, updatedAfter),
        mutation.id,
      );
    } catch (error) {
      if (!isRejection(error) || this.loop.isStopped) throw error;
      if (error.code === "project_not_found") return this.remove(error);
      this.reject(mutation, error);
    }
  }

  private async fetch(): Promise<void> {
    this.needsFetch = false;
    this.events = [];
    try {
      const updatedAfter = this.replica.cursor?.updatedAt;
      await this.applyResponse(
        await this.dependencies.transport.fetchChanges(this.projectId, updatedAfter),
        null,
      );
    } catch (error) {
      if (isRejection(error) && error.status === 404 && !this.loop.isStopped)
        return this.remove(error);
      this.needsFetch = true;
      throw error;
    }
  }

  private async applyResponse(response: ChangeSet, mutationId: string | null): Promise<void> {
    const { transport } = this.dependencies;
    // After a database restore the epoch differs. Without a cursor, a write returns only its own rows.
    const isUsable =
      this.replica.canApply(response) && (mutationId === null || this.replica.cursor !== null);
    const changeSet = isUsable ? response : await transport.fetchChanges(this.projectId, undefined);
    if (this.loop.isStopped) return;

    recordServerTime(this.dependencies, changeSet.serverTime);
    await this.replica.apply(changeSet, mutationId);
    this.isRemoved = false;
    if (mutationId) this.queue.remove(mutationId);
  }

  private async applyNextEvent(): Promise<void> {
    const event = this.events.shift() as ProjectEvent;
    const { cursor } = this.replica;
    if (
      event.epoch === cursor?.epoch &&
      Date.parse(event.updatedAt) <= Date.parse(cursor.updatedAt)
    )
      return;

    if ("shots" in event && event.updatedAfter !== null && this.replica.canApply(event)) {
      await this.replica.apply(event, null);
    } else {
      this.needsFetch = true;
    }
  }

  private reject(mutation: Mutation, error: ApiError): void {
    // The role or the row may have changed on the server.
    this.needsFetch = true;
    if (mutation.kind === "delete" && error.status === 404) return this.queue.remove(mutation.id);

    const rejection = this.queue.reject(mutation, error);
    this.rebase();
    if (rejection) this.dependencies.onNotice({ kind: "rejected", rejection });
  }

  /** The user is no longer a member, or the project is deleted. */
  private async remove(error: ApiError): Promise<void> {
    this.needsFetch = false;
    this.events = [];
    await this.replica.clear();
    this.isRemoved = true;
    for (const mutation of this.queue.items) this.queue.reject(mutation, error);
    this.dependencies.onNotice({ kind: "project-removed", projectId: this.projectId });
  }
}
