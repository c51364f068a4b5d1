import type { BatchResult, ChangeSet } from "@/lib/api/types";
import type { Mutation, Rejection } from "@/lib/sync/mutation";
import type { CachedProject, Cursor } from "@/lib/sync/row-cache-format";
import type { TableRows } from "@/lib/sync/tables";

/** A socket event: a whole ChangeSet, or the cursor alone when the rows exceed the event size limit. */
export type ProjectEvent = ChangeSet | Pick<ChangeSet, "projectId" | "epoch" | "updatedAt">;

/** Each method rejects with an `ApiError` for an HTTP error, and with any other error for a network failure. */
export interface Transport {
  fetchChanges(projectId: string, updatedAfter: string | undefined): Promise<ChangeSet>;
  sendMutation(mutation: Mutation, updatedAfter: string | undefined): Promise<ChangeSet>;
  /** The server applies `mutations`, which share a project, until one fails. It rejects if that is the first. */
  sendBatch(mutations: readonly Mutation[], updatedAfter: string | undefined): Promise<BatchResult>;
}

export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
}

export interface RowCache {
  readCursor(projectId: string): Promise<Cursor | null>;
  read(projectId: string): Promise<CachedProject>;
  /** Stores `rows`, then `cursor`. With `isComplete`, the project's other rows are deleted first. */
  write(
    projectId: string,
    rows: TableRows,
    cursor: Cursor,
    options: { isComplete: boolean },
  ): Promise<void>;
  deleteCursor(projectId: string): Promise<void>;
  clear(projectId: string): Promise<void>;
}

export interface Clock {
  now(): number;
  /** Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
  /** Returns a number in [0, 1) for backoff jitter. */
  random(): number;
}

export type SyncNotice =
  | { kind: "rejected"; rejection: Rejection }
  | { kind: "cache-write-failed" }
  | { kind: "project-removed"; projectId: string };

export interface SyncDependencies {
  userId: string;
  transport: Transport;
  storage: KeyValueStorage;
  rowCache: RowCache;
  clock: Clock;
  createId(): string;
  /** Runs `task` while no other browser tab holds the lock `name`. */
  runExclusive<T>(name: string, task: () => Promise<T>): Promise<T>;
  onNotice(notice: SyncNotice): void;
}
