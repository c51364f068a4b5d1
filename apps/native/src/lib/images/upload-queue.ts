import { z } from "zod";

import { isRejection } from "@/lib/api/api-error";
import type { ChangeSet } from "@/lib/api/types";
import type { SyncDependencies } from "@/lib/sync/dependencies";
import { RetryLoop } from "@/lib/sync/retry-loop";
import { StoredQueue } from "@/lib/sync/stored-queue";
import type { SyncEngine } from "@/lib/sync/sync-engine";

const uploadSchema = z.object({
  /** The image's id, and the request's Idempotency-Key. */
  id: z.string(),
  sequence: z.number(),
  projectId: z.string(),
  shotId: z.string(),
  width: z.number(),
  height: z.number(),
  /** Set after a permanent failure. */
  failure: z.object({ status: z.number(), code: z.string() }).nullable(),
});

export type Upload = z.infer<typeof uploadSchema>;

type UploadDependencies = Pick<SyncDependencies, "storage" | "clock" | "runExclusive"> & {
  sendUpload(upload: Upload): Promise<ChangeSet>;
};

/** Uploads stored image files in order. It is separate from the mutation queues, so it never blocks an edit. */
export class UploadQueue {
  private readonly queue: StoredQueue<Upload>;
  private readonly loop: RetryLoop;
  /** Uploads that the server has accepted. They stay queued, and so visible, until their row arrives. */
  private readonly sentIds = new Set<string>();

  constructor(
    private readonly engine: SyncEngine,
    private readonly dependencies: UploadDependencies,
    private readonly onChange: () => void,
  ) {
    this.queue = new StoredQueue(dependencies.storage, "uploads", uploadSchema);
    this.loop = new RetryLoop({
      runStep: () => dependencies.runExclusive("uploads", () => this.runStep()),
      clock: dependencies.clock,
    });
  }

  get items(): readonly Upload[] {
    return this.queue.items;
  }

  /** Throws and changes nothing if storage fails. */
  add(image: Omit<Upload, "sequence" | "failure">): void {
    this.put({
      ...image,
      sequence: this.queue.claimSequence(),
      failure: null,
    });
    this.wake();
  }

  retry(id: string): void {
    const upload = this.queue.get(id);
    if (upload) this.put({ ...upload, failure: null });
    void this.resume();
  }

  remove(id: string): void {
    this.queue.remove(id);
    this.sentIds.delete(id);
    this.onChange();
  }

  /** Call when a project changes: an upload may be waiting for its shot or its row. */
  wake(): void {
    if (this.items.length > 0) void this.loop.wake();
  }

  resume(): Promise<void> {
    return this.loop.resume();
  }

  /** Adopts what another browser tab has stored. */
  reload(): void {
    if (this.queue.reload()) this.onChange();
  }

  stop(): void {
    this.loop.stop();
  }

  private put(upload: Upload): void {
    this.queue.put(upload);
    this.onChange();
  }

  private isSendable({ id, projectId, shotId, failure }: Upload): boolean {
    if (failure || this.sentIds.has(id)) return false;
    return !this.engine
      .getProject(projectId)
      .queue.items.some(({ kind, rowId }) => kind === "create" && rowId === shotId);
  }

  private async runStep(): Promise<boolean> {
    this.reload();
    for (const { id, projectId } of this.items) {
      if (this.engine.getProject(projectId).view.tables.images.get(id)) this.remove(id);
    }

    const upload = this.items.find((item) => this.isSendable(item));
    if (upload && !this.loop.isStopped) await this.send(upload);
    return upload !== undefined;
  }

  private async send(upload: Upload): Promise<void> {
    const project = this.engine.getProject(upload.projectId);
    try {
      const changeSet = await this.dependencies.sendUpload(upload);
      if (this.loop.isStopped) return;
      this.reload();
      this.sentIds.add(upload.id);
      project.receiveEvent(changeSet);
      // The user removed the image while it was in flight.
      if (!this.queue.get(upload.id))
        project.enqueue({ kind: "delete", table: "images", rowId: upload.id });
    } catch (error) {
      if (!isRejection(error) || this.loop.isStopped) throw error;
      if (this.queue.get(upload.id))
        this.put({ ...upload, failure: { status: error.status, code: error.code } });
    }
  }
}
