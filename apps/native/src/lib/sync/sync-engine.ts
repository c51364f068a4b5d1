import type { ProjectEvent, SyncDependencies } from "@/lib/sync/dependencies";
import { type Mutation, type Rejection, rejectionSchema } from "@/lib/sync/mutation";
import { getQueuedProjectIds, MutationQueue } from "@/lib/sync/mutation-queue";
import { ProjectSync } from "@/lib/sync/project-sync";
import { StoredQueue } from "@/lib/sync/stored-queue";

/** Synchronizes one account's projects. `onChange` is called after each change of its state. */
export class SyncEngine {
  readonly rejections: StoredQueue<Rejection>;
  private readonly projects = new Map<string, ProjectSync>();
  private isStopped = false;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly onChange: () => void,
  ) {
    this.rejections = new StoredQueue(dependencies.storage, "rejections", rejectionSchema);
  }

  /** The project loads on its first `preload`, `refresh`, event or mutation. */
  getProject(projectId: string): ProjectSync {
    let project = this.projects.get(projectId);
    if (!project) {
      const queue = new MutationQueue(this.dependencies.storage, projectId, this.rejections);
      project = new ProjectSync(projectId, queue, this.dependencies, this.onChange);
      if (this.isStopped) project.stop();
      this.projects.set(projectId, project);
    }
    return project;
  }

  /** Returns undefined for a project that `getProject` has not created. */
  findProject(projectId: string): ProjectSync | undefined {
    return this.projects.get(projectId);
  }

  getProjects(): ProjectSync[] {
    return [...this.projects.values()];
  }

  getPendingMutations(): Mutation[] {
    return this.getProjects().flatMap((project) => project.queue.items);
  }

  /** Events of projects that are not loaded are dropped, because opening a project fetches. */
  receiveEvent(event: ProjectEvent): void {
    this.projects.get(event.projectId)?.receiveEvent(event);
  }

  /** Sends every stored queue and fetches every loaded project, without waiting for a backoff. */
  async refresh(): Promise<void> {
    this.addQueuedProjects();
    await Promise.all(this.getProjects().map((project) => project.refresh()));
  }

  /** Adopts what another browser tab has stored. */
  async reload(): Promise<void> {
    this.rejections.reload();
    this.addQueuedProjects();
    await Promise.all(this.getProjects().map((project) => project.reload()));
  }

  dismissRejection(id: string): void {
    this.rejections.remove(id);
    this.onChange();
  }

  /** Permanent. Responses that arrive later are dropped, and the stored queues are kept. */
  stop(): void {
    this.isStopped = true;
    for (const project of this.projects.values()) project.stop();
  }

  private addQueuedProjects(): void {
    for (const projectId of getQueuedProjectIds(this.dependencies.storage.getAllKeys()))
      this.getProject(projectId);
    this.onChange();
  }
}
