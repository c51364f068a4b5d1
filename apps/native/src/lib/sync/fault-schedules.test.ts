import * as fc from "fast-check";

import { createTableRows } from "@/lib/sync/tables";

import { getOwnShotId, ScheduleRun, SHARED_SHOT_ID } from "../../../test/simulation/schedule-run";
import {
  networkFaultSchedule,
  restoreSchedule,
  storageFaultSchedule,
} from "../../../test/simulation/schedule-steps";

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 1);

jest.setTimeout(120_000 + SCHEDULE_COUNT * 200);

function checkSchedules(arbitrary, checkRun) {
  const property = fc.asyncProperty(arbitrary, async (schedule) => {
    const run = new ScheduleRun();
    await run.run(schedule);
    await checkRun(run);
  });
  return fc.assert(property, { numRuns: SCHEDULE_COUNT, seed: SEED });
}

function getAllRows(tables) {
  return createTableRows((name) => tables[name].getAll());
}

function expectConvergence({ simulation }) {
  const expected = getAllRows(simulation.project.tables);
  for (const client of simulation.clients) {
    expect(client.engine.getPendingMutations()).toEqual([]);
    expect(getAllRows(client.project.view.tables)).toEqual(expected);
  }
}

async function expectCachesToMatchServer(run) {
  for (const client of run.simulation.clients) client.restart();
  await run.simulation.flush();
  // No packet is delivered, so the rows come from each device's cache alone.
  expectConvergence(run);
}

function expectEachMutationAppliedOnce({ simulation, acceptedIds, appliedIds, takeCounts }) {
  expect([...appliedIds].sort()).toEqual([...acceptedIds].sort());
  const storedTakes = takeCounts.map(
    (_, index) => simulation.project.tables.shots.get(getOwnShotId(index)).takes,
  );
  expect(storedTakes).toEqual(takeCounts);
}

test("network faults, kills and clock errors lose and double nothing", () =>
  checkSchedules(networkFaultSchedule, async (run) => {
    expectConvergence(run);
    expectEachMutationAppliedOnce(run);
    expect(run.simulation.project.tables.shots.get(SHARED_SHOT_ID)).toMatchObject(
      run.lastOwnValues,
    );
    expect(run.doubledTakeSteps).toEqual([]);
    await expectCachesToMatchServer(run);
  }));

test("failed cache writes lose and double nothing", () =>
  checkSchedules(storageFaultSchedule, (run) => {
    expectConvergence(run);
    expectEachMutationAppliedOnce(run);
  }));

test("every client converges after a database restore", () =>
  checkSchedules(restoreSchedule, async (run) => {
    expectConvergence(run);
    await expectCachesToMatchServer(run);
  }));
