import type { ChangeSet } from "@/lib/api/types";
import type { SyncDependencies } from "@/lib/sync/dependencies";
import type { ProjectView } from "@/lib/sync/project-view";
import type { Cursor } from "@/lib/sync/row-cache-format";
import { createTableRows, type TableRows } from "@/lib/sync/tables";

function isSamePosition(a: Cursor, b: Cursor | null): boolean {
  return a.epoch === b?.epoch && a.updatedAt === b.updatedAt && a.mutationId === b.mutationId;
}

/** Keeps one project's confirmed rows and cursor in memory and in the row cache. */
export class ProjectReplica {
  cursor: Cursor | null = null;
  hasReadCache = false;
  /** The last cursor that this instance read from or wrote to the cache. */
  private cachedCursor: Cursor | null = null;
  /** Whether the cache holds exactly the confirmed rows, so that a partial write is safe. */
  private isCacheCurrent = false;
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
        if (!cursor) this.isCacheCurrent = false;
        if (!cursor || isSamePosition(cursor, this.cachedCursor)) return false;
      }
      const { cursor, rows } = await rowCache.read(this.projectId);
      this.view.confirmRows(rows, { isComplete: true });
      this.cursor = this.cachedCursor = cursor;
      this.isCacheCurrent = cursor !== null;
      return true;
    } catch {
      // The server has every confirmed row, so an unreadable cache must not block the queue.
      this.isCacheCurrent = false;
      return false;
    } finally {
      this.hasReadCache = true;
    }
  }

  /** Returns whether `changeSet` is complete, or continues from the cursor without a gap. */
  canApply(changeSet: ChangeSet): boolean {
    if (changeSet.updatedAfter === null) return true;
    return (
      changeSet.epoch === this.cursor?.epoch &&
      Date.parse(changeSet.updatedAfter) === Date.parse(this.cursor.updatedAt)
    );
  }

  /** `mutationId` names the queued mutation that `changeSet` acknowledges. */
  async apply(changeSet: ChangeSet, mutationId: string | null): Promise<void> {
    const cursor = {
      epoch: changeSet.epoch,
      updatedAt: changeSet.updatedAt,
      mutationId,
    };
    const isComplete = changeSet.updatedAfter === null;
    const { rowCache, onNotice } = this.dependencies;
    try {
      await rowCache.write(
        this.projectId,
        isComplete || this.isCacheCurrent ? changeSet : this.mergeRows(changeSet),
        cursor,
        {
          isComplete: isComplete || !this.isCacheCurrent,
        },
      );
      this.cachedCursor = cursor;
      this.isCacheCurrent = true;
      this.hasWriteFailed = false;
    } catch {
      this.isCacheCurrent = false;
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
