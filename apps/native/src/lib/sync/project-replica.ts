import type { ChangeSet } from "@/lib/api/types";
import type { SyncDependencies } from "@/lib/sync/dependencies";
import type { ProjectView } from "@/lib/sync/project-view";
import type { Cursor } from "@/lib/sync/row-cache-format";
import { createTableRows, type TableRows } from "@/lib/sync/tables";
import { isDeepEqual } from "@/utils/is-equal";

/** Keeps one project's confirmed rows and cursor in memory and in the row cache. */
export class ProjectReplica {
  cursor: Cursor | null = null;
  hasReadCache = false;
  /** The last cursor that this instance read from or wrote to the cache. */
  private cachedCursor: Cursor | null = null;
  /** False while the cache differs from the confirmed rows or needs compaction. */
  private canWritePartially = false;
  private hasWriteFailed = false;

  constructor(
    private readonly projectId: string,
    private readonly view: ProjectView,
    private readonly dependencies: SyncDependencies,
  ) {}

  /** Reads the cache at startup and after another tab has written it. Returns whether it did. */
  async loadCache(): Promise<boolean> {
    const { rowCache } = this.dependencies;
    try {
      if (this.hasReadCache) {
        const cursor = await rowCache.readCursor(this.projectId);
        if (!cursor) this.canWritePartially = false;
        if (!cursor || isDeepEqual(cursor, this.cachedCursor)) return false;
      }
      const { cursor, rows, needsCompaction } = await rowCache.read(this.projectId);
      this.view.confirmRows(rows, { isComplete: true });
      this.cursor = this.cachedCursor = cursor;
      this.canWritePartially = cursor !== null && !needsCompaction;
      return true;
    } catch {
      // The server has every confirmed row, so an unreadable cache must not block the queue.
      this.canWritePartially = false;
      return false;
    } finally {
      this.hasReadCache = true;
    }
  }

  /** `mutationIds` names the queued mutations that `changeSet` acknowledges. */
  async apply(changeSet: ChangeSet, mutationIds: string[]): Promise<void> {
    const cursor = { epoch: changeSet.epoch, updatedAt: changeSet.updatedAt, mutationIds };
    const isComplete = changeSet.updatedAfter === null;
    const { rowCache, onNotice } = this.dependencies;
    try {
      await rowCache.write(
        this.projectId,
        isComplete || this.canWritePartially ? changeSet : this.mergeRows(changeSet),
        cursor,
        { isComplete: isComplete || !this.canWritePartially },
      );
      this.cachedCursor = cursor;
      this.canWritePartially = true;
      this.hasWriteFailed = false;
    } catch {
      this.canWritePartially = false;
      if (!this.hasWriteFailed) onNotice({ kind: "cache-write-failed" });
      this.hasWriteFailed = true;
      // If this fails too, the old cursor remains, and a fetch from it repairs the rows.
      await rowCache.deleteCursor(this.projectId).catch(() => {});
    }
    this.view.confirmRows(changeSet, { isComplete });
    this.cursor = cursor;
  }

  async clear(): Promise<void> {
    await this.dependencies.rowCache.clear(this.projectId);
    this.view.confirmRows(createTableRows(), { isComplete: true });
    this.cursor = this.cachedCursor = null;
  }

  /** Lists the changed rows last, so that they overwrite their previous versions in the cache. */
  private mergeRows(changeSet: ChangeSet): TableRows {
    return createTableRows((name) => [
      ...this.view.confirmedRows[name].values(),
      ...changeSet[name],
    ]);
  }
}
