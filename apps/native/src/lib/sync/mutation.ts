import { z } from "zod";

import { TABLE_NAMES } from "@/lib/sync/tables";

const valuesSchema = z.record(z.string(), z.unknown());
const anchorSchema = z.string().nullable();
const targetSchema = z.object({ table: z.enum(TABLE_NAMES), rowId: z.string() });

const operationSchema = z.discriminatedUnion("kind", [
  targetSchema.extend({
    kind: z.literal("create"),
    values: valuesSchema,
    afterId: anchorSchema.optional(),
  }),
  targetSchema.extend({ kind: z.literal("update"), values: valuesSchema }),
  targetSchema.extend({
    kind: z.literal("move"),
    afterId: anchorSchema,
    sceneId: anchorSchema.optional(),
  }),
  targetSchema.extend({ kind: z.literal("delete") }),
  targetSchema.extend({ kind: z.literal("restore") }),
  targetSchema.extend({ kind: z.literal("takes"), delta: z.int() }),
  targetSchema.extend({
    kind: z.literal("numbers"),
    action: z.enum(["lock", "renumber", "unlock"]),
  }),
]);

export const mutationSchema = operationSchema.and(
  z.object({
    /** Also the request's Idempotency-Key. */
    id: z.string(),
    projectId: z.string(),
    sequence: z.number(),
    /** Epoch milliseconds on the server's clock, as estimated by this device. */
    editedAt: z.number(),
  }),
);

export const rejectionSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  sequence: z.number(),
  /** The rejected mutation, followed by the edits that depended on it. */
  mutations: z.array(mutationSchema).min(1),
  status: z.number(),
  code: z.string(),
});

export type Operation = z.infer<typeof operationSchema>;
export type Mutation = z.infer<typeof mutationSchema>;
export type MutationOf<K extends Mutation["kind"]> = Extract<Mutation, { kind: K }>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type NumberingAction = MutationOf<"numbers">["action"];

/** Returns `mutation` and, for a create, the later edits of the same row. */
export function getDependentMutations(queue: readonly Mutation[], mutation: Mutation): Mutation[] {
  if (mutation.kind !== "create") return [mutation];
  return queue.filter(({ table, rowId }) => table === mutation.table && rowId === mutation.rowId);
}
