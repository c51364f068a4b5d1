import { isRejection } from "@/lib/api/api-error";
import type { BatchResult } from "@/lib/api/types";
import type { Transport } from "@/lib/sync/dependencies";
import type { Mutation } from "@/lib/sync/mutation";

// The server's limit.
const MAX_BATCH_COUNT = 50;
// In characters of JSON, so that a weak connection uploads a batch within the request timeout.
const MAX_BATCH_LENGTH = 32_000;

/**
 * The limits are constant, so a retry contains every mutation of the request that it repeats. With
 * fewer, the response could show a take that the server has stored and that is also still queued.
 */
function selectBatch(queue: readonly Mutation[]): Mutation[] {
  let totalLength = 0;
  return queue.slice(0, MAX_BATCH_COUNT).filter((mutation) => {
    totalLength += JSON.stringify(mutation).length;
    return totalLength <= MAX_BATCH_LENGTH;
  });
}

/** Sends the leading mutations of a non-empty `queue`. A rejection is always that of the first one. */
export async function sendMutations(
  transport: Transport,
  queue: readonly Mutation[],
  updatedAfter: string | undefined,
): Promise<BatchResult> {
  const batch = selectBatch(queue);
  try {
    if (batch.length > 1) return await transport.sendBatch(batch, updatedAfter);
  } catch (error) {
    // The refusal may concern the batch itself, such as a later mutation that is not valid Unicode.
    if (!isRejection(error)) throw error;
  }
  return { appliedCount: 1, changeSet: await transport.sendMutation(queue[0], updatedAfter) };
}
