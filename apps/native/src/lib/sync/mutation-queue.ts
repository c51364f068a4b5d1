import type { ApiError } from "@/lib/api/api-error";
import type { KeyValueStorage } from "@/lib/sync/dependencies";
import {
  getDependentMutations,
  type Mutation,
  mutationSchema,
  type Rejection,
} from "@/lib/sync/mutation";
import { QUEUE_KEY_PREFIX, StoredQueue } from "@/lib/sync/stored-queue";

/** Returns the ids of the projects that have a stored mutation. */
export function getQueuedProjectIds(storageKeys: string[]): Set<string> {
  const prefix = `${QUEUE_KEY_PREFIX}mutations.`;
  return new Set(
    storageKeys
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length).split(".")[0]),
  );
}

/** One project's pending mutations. */
export class MutationQueue extends StoredQueue<Mutation> {
  constructor(
    storage: KeyValueStorage,
    projectId: string,
    private readonly rejections: StoredQueue<Rejection>,
  ) {
    super(storage, `mutations.${projectId}`, mutationSchema);
  }

  /** Removes `mutation` and the edits that depend on it. */
  discard(mutation: Mutation): void {
    // In reverse, so that a crash never leaves an edit without its create.
    for (const { id } of getDependentMutations(this.items, mutation).reverse()) this.remove(id);
  }

  /** Discards `mutation` after storing it as a rejection, where its text stays readable. */
  reject(mutation: Mutation, { status, code }: ApiError): Rejection | null {
    if (!this.get(mutation.id)) return null;
    const rejection = this.rejections.get(mutation.id) ?? {
      id: mutation.id,
      projectId: mutation.projectId,
      sequence: this.rejections.claimSequence(),
      mutations: getDependentMutations(this.items, mutation),
      status,
      code,
    };
    this.rejections.put(rejection);
    this.discard(mutation);
    return rejection;
  }
}
