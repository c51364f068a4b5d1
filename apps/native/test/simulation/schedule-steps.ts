import * as fc from "fast-check";

const HOUR_MS = 3_600_000;

// Indexes wrap around whatever exists when the step runs.
const index = fc.nat(11);

function createStep<K extends string, T extends object>(
  weight: number,
  kind: K,
  fields: { [F in keyof T]: fc.Arbitrary<T[F]> },
) {
  return {
    weight,
    arbitrary: fc.record({ kind: fc.constant(kind), client: index, ...fields }) as fc.Arbitrary<
      { kind: K; client: number } & T
    >,
  };
}

const clockOffset = fc.constantFrom(-HOUR_MS, 0, HOUR_MS);

const EDIT_KINDS = [
  "create",
  "content",
  "status",
  "takes",
  "move",
  "delete",
  "restore",
  "scene",
  "comment",
  "lock",
  "unlock",
] as const;

const networkSteps = [
  createStep(10, "edit", { edit: fc.constantFrom(...EDIT_KINDS), row: index, anchor: index }),
  createStep(4, "own-take", {}),
  createStep(3, "own-field", {}),
  createStep(22, "packet", { packet: index, outcome: fc.constant("deliver" as const) }),
  createStep(6, "packet", {
    packet: index,
    outcome: fc.constantFrom("drop", "timeout", "server-error"),
  }),
  createStep(8, "event", {
    event: index,
    outcome: fc.constantFrom("deliver", "deliver", "duplicate", "miss"),
  }),
  createStep(5, "wait", { durationMs: fc.constantFrom(1, 1000, 30_000) }),
  createStep(2, "reconnect", {}),
  createStep(2, "storage-event", {}),
  createStep(1, "restart", {}),
  createStep(2, "kill", { writeCount: fc.nat(8) }),
  createStep(1, "set-clock", { offsetMs: clockOffset }),
] as const;

const storageSteps = [createStep(2, "fill-disk", { isFull: fc.boolean() })] as const;
const restoreSteps = [createStep(1, "backup", {}), createStep(1, "restore-backup", {})] as const;

type StepOf<T> = T extends { arbitrary: fc.Arbitrary<infer S> } ? S : never;

export type Step = StepOf<
  (typeof networkSteps | typeof storageSteps | typeof restoreSteps)[number]
>;
export type Schedule = { clockOffsetsMs: number[]; steps: Step[] };

function createSchedule(
  steps: readonly { weight: number; arbitrary: fc.Arbitrary<Step> }[],
): fc.Arbitrary<Schedule> {
  return fc.record({
    clockOffsetsMs: fc.array(clockOffset, { minLength: 3, maxLength: 3 }),
    steps: fc.array(fc.oneof(...steps), { maxLength: 200, size: "max" }),
  });
}

export const networkFaultSchedule = createSchedule(networkSteps);
export const storageFaultSchedule = createSchedule([...networkSteps, ...storageSteps]);
export const restoreSchedule = createSchedule([...networkSteps, ...restoreSteps]);
