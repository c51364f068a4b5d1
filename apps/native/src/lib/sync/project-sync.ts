import { type ApiError, isRejection } from "@/lib/api/api-error";
import { ChangeReceiver } from "@/lib/sync/change-receiver";
import type { ProjectEvent, SyncDependencies } from "@/lib/sync/dependencies";
import type { Mutation, Operation } from "@/lib/sync/mutation";
import type { MutationQueue } from "@/lib/sync/mutation-queue";
import { ProjectReplica } from "@/lib/sync/project-replica";
import { ProjectView } from "@/lib/sync/project-view";
import { RetryLoop } from "@/lib/sync/retry-loop";
import { sendMutations } from "@/lib/sync/send-mutations";
import { getEditTime } from "@/lib/sync/server-clock";

/** "opening" reads the cache, which is too brief for a skeleton. "loading" waits for the server. */
export type ProjectStatus = "opening" | "loading" | "ready" | "failed" | "removed";

/** Synchronizes one project, with at most one request in flight. */
export class ProjectSync {
  readonly view: ProjectView;
  private readonly replica: ProjectReplica;
  private readonly receiver: ChangeReceiver;
  private readonly loop: RetryLoop;
  private initialLoad?: Promise<void>;
  private isRemoved = false;

  constructor(
    readonly projectId: string,
    readonly queue: MutationQueue,
    private readonly dependencies: SyncDependencies,
    private readonly onChange: () => void,
  ) {
    this.view = new ProjectView(dependencies.userId);
    this.replica = new ProjectReplica(projectId, this.view, dependencies);
    this.receiver = new ChangeReceiver(
      projectId,
      this.replica,
      dependencies,
      () => this.loop.isStopped,
    );
    this.loop = new RetryLoop({
      runStep: async () => {
        // Outside the lock, which another tab can hold for a whole request timeout.
        await this.preload();
        if (this.hasWork) await this.runExclusive(() => this.runStep());
        return this.hasWork;
      },
      onErrorChange: onChange,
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
    if (!this.replica.hasReadCache) return "opening";
    return this.loop.error ? "failed" : "loading";
  }

  /** Shows the cached rows and the queue, and sends no request. */
  async preload(): Promise<void> {
    if (!this.replica.hasReadCache) await (this.initialLoad ??= this.loadStoredState());
  }

  /** Stores `operation`, then shows it. Throws and changes nothing if storage fails. */
  enqueue(operation: Operation): Mutation {
    const mutation = {
      ...operation,
      id: this.dependencies.createId(),
      projectId: this.projectId,
      sequence: this.queue.claimSequence(),
      editedAt: getEditTime(this.dependencies, operation, this.view.tables),
    };
    this.queue.put(mutation);
    this.view.apply([mutation]);
    this.onChange();
    // A timer ends the tap's task first, so that its render never waits for storage or network work.
    this.dependencies.clock.setTimer(() => void this.loop.wake(), 0);
    return mutation;
  }

  discard(mutation: Mutation): void {
    this.queue.discard(mutation);
    this.rebase();
    // The server may have stored the mutation and lost only its response.
    void this.refresh();
  }

  receiveEvent(event: ProjectEvent): void {
    this.receiver.addEvent(event);
    void this.loop.wake();
  }

  /** Sends the queue and fetches now. Resolves when that has finished or failed. */
  refresh(): Promise<void> {
    this.receiver.needsFetch = true;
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

  private get hasWork(): boolean {
    return this.queue.items.length > 0 || this.receiver.hasWork;
  }

  private runExclusive(task: () => Promise<void>): Promise<void> {
    return this.dependencies.runExclusive(`project.${this.projectId}`, task);
  }

  private rebase(): void {
    this.view.rebase(this.queue.items);
    this.onChange();
  }

  private async loadStoredState(): Promise<void> {
    const isOpening = !this.replica.hasReadCache;
    const hasLoadedCache = await this.replica.loadCache();
    const previousItems = this.queue.items;
    this.queue.reload();
    this.removeAcknowledgedMutations();
    if (isOpening || hasLoadedCache || this.queue.items !== previousItems) this.rebase();
  }

  private removeAcknowledgedMutations(): void {
    for (const id of this.replica.cursor?.mutationIds ?? []) {
      if (this.queue.get(id)) this.queue.remove(id);
    }
  }

  private async runStep(): Promise<void> {
    await this.loadStoredState();
    if (this.loop.isStopped || !this.hasWork) return;

    try {
      await (this.queue.items.length > 0 ? this.sendQueue() : this.receiver.receiveChanges());
    } catch (error) {
      if (!isRejection(error) || error.status !== 404 || this.loop.isStopped) throw error;
      await this.removeProject(error);
    }
    this.rebase();
  }

  private async sendQueue(): Promise<void> {
    const { items } = this.queue;
    try {
      const { transport } = this.dependencies;
      const result = await sendMutations(transport, items, this.replica.cursor?.updatedAt);
      const appliedIds = items.slice(0, result.appliedCount).map(({ id }) => id);
      await this.receiver.applyResponse(result.changeSet, appliedIds);
      this.removeAcknowledgedMutations();
    } catch (error) {
      if (!isRejection(error) || error.code === "project_not_found" || this.loop.isStopped)
        throw error;
      this.rejectMutation(items[0], error);
    }
  }

  private rejectMutation(mutation: Mutation, error: ApiError): void {
    // The role or the row may have changed on the server.
    this.receiver.needsFetch = true;
    if (mutation.kind === "delete" && error.status === 404) return this.queue.remove(mutation.id);

    const rejection = this.queue.reject(mutation, error);
    if (rejection) this.dependencies.onNotice({ kind: "rejected", rejection });
  }

  /** The user is no longer a member, or the project is deleted. */
  private async removeProject(error: ApiError): Promise<void> {
    this.receiver.reset();
    await this.replica.clear();
    this.isRemoved = true;
    for (const mutation of this.queue.items) this.queue.reject(mutation, error);
    this.dependencies.onNotice({ kind: "project-removed", projectId: this.projectId });
  }
}
