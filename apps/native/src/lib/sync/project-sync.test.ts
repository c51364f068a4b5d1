import { setImmediate } from "node:timers/promises";

import { SyncEngine } from "@/lib/sync/sync-engine";

import { HttpError } from "../../../test/server/http-error";
import {
  addTake,
  createScenario,
  createShot,
  getVisibleShot,
  updateShot,
} from "../../../test/simulation/create-scenario";

const HOUR_MS = 3_600_000;

function failShotEdits(server, status, code) {
  server.addRoute("PATCH", "/projects/:projectId/shots/:id", () => {
    throw new HttpError(status, code);
  });
}

describe("local writes", () => {
  test("an edit shows before any request", async () => {
    const { server, client } = await createScenario();

    client.project.enqueue(updateShot("a", { content: "Door slams" }));

    expect(getVisibleShot(client, "a").content).toBe("Door slams");
    expect(server.requests).toEqual([]);
  });

  test("an edit starts no request in the task of its tap", async () => {
    const { simulation, client } = await createScenario();

    client.project.enqueue(addTake("a"));
    await setImmediate();

    expect(simulation.network.packets).toEqual([]);
  });

  test("an edit that cannot be stored throws and is not shown", async () => {
    const { client } = await createScenario();
    client.isQueueStorageFull = true;

    expect(() => client.project.enqueue(addTake("a"))).toThrow("The disk is full.");
    expect(getVisibleShot(client, "a").takes).toBe(0);
  });

  test("pending edits show after a restart without a connection", async () => {
    const { simulation, client } = await createScenario();
    client.project.enqueue(createShot("c", { content: "Ferry leaves" }));
    client.project.enqueue(addTake("c"));

    client.restart();
    await simulation.flush();

    expect(getVisibleShot(client, "c")).toMatchObject({ content: "Ferry leaves", takes: 1 });
  });

  test("a second tab's edit queues behind the first tab's, whatever the clock says", async () => {
    const { simulation, client } = await createScenario();
    const otherTab = simulation.addTab(client.device);
    await simulation.settle();

    const firstMutation = client.project.enqueue(addTake("a"));
    client.device.clockOffsetMs = -HOUR_MS;
    const secondMutation = otherTab.project.enqueue(addTake("b"));

    expect(secondMutation.sequence).toBeGreaterThan(firstMutation.sequence);
  });

  test("a failing cache is reported once", async () => {
    const { simulation, client } = await createScenario();
    client.isCacheStorageFull = true;

    client.project.enqueue(addTake("a"));
    client.project.enqueue(addTake("a"));
    await simulation.settle();

    expect(client.notices).toEqual([{ kind: "cache-write-failed" }]);
  });

  test("the cache is complete again after a failed write", async () => {
    const { simulation, client } = await createScenario();
    client.isCacheStorageFull = true;
    client.project.enqueue(addTake("a"));
    await simulation.settle();
    client.isCacheStorageFull = false;
    client.project.enqueue(addTake("b"));
    await simulation.settle();

    client.restart();
    await simulation.flush();

    expect([getVisibleShot(client, "a").takes, getVisibleShot(client, "b").takes]).toEqual([1, 1]);
  });

  test("a cache with a key for each row and no snapshot opens without a connection", async () => {
    const { simulation, project, client } = await createScenario();
    client.device.rowValues.delete("v1.snapshot");
    client.device.rowValues.set("v1.shots.a", JSON.stringify(project.tables.shots.get("a")));

    client.restart();
    await simulation.flush();

    expect(getVisibleShot(client, "a").content).toBe("Door opens");
  });

  test("a cache with many changed rows is compacted after the next start", async () => {
    const { simulation, project, client } = await createScenario();
    for (let count = 0; count < 250; count += 1) project.addRow("shots");
    await simulation.settle();

    client.restart();
    await simulation.settle();

    const { rows } = await client.dependencies.rowCache.read(project.id);
    expect(rows.shots).toHaveLength(252);
    expect([...client.device.rowValues.keys()]).toEqual(["v1.snapshot", "v1.cursor"]);
  });

  test.each(["v1.snapshot", "v1.shots.a"])("a corrupt %s is fetched again", async (key) => {
    const { simulation, client } = await createScenario();
    client.device.rowValues.set(key, "{");

    client.restart();
    await simulation.settle();

    expect(getVisibleShot(client, "a").content).toBe("Door opens");
  });
});

describe("requests", () => {
  test("a preload shows the cached rows and sends nothing", async () => {
    const { simulation, project, client } = await createScenario();
    const sync = new SyncEngine(client.dependencies, () => {}).getProject(project.id);

    await sync.preload();
    await simulation.flush();

    expect([sync.status, simulation.network.packets]).toEqual(["ready", []]);
  });

  test("a take whose response is lost counts once", async () => {
    const { simulation, project, client } = await createScenario();
    client.project.enqueue(addTake("a"));

    await simulation.resolvePackets("deliver", "drop");
    await simulation.settle();

    expect([project.tables.shots.get("a").takes, getVisibleShot(client, "a").takes]).toEqual([
      1, 1,
    ]);
  });

  test("one request is in flight at a time", async () => {
    const { simulation, client } = await createScenario();

    client.project.enqueue(addTake("a"));
    client.project.enqueue(addTake("b"));
    void client.project.refresh();
    await simulation.flush();

    expect(simulation.network.packets).toHaveLength(1);
  });

  test("the retry delay doubles", async () => {
    const { simulation, client } = await createScenario();
    client.project.enqueue(addTake("a"));
    await simulation.resolvePackets("drop");
    await simulation.advanceTime(750);
    await simulation.resolvePackets("drop");

    await simulation.advanceTime(1499);
    expect(simulation.network.packets).toHaveLength(0);
    await simulation.advanceTime(1);
    expect(simulation.network.packets).toHaveLength(1);
  });

  test.each([
    [500, "error"],
    [429, "rate_limited"],
    [404, "unexpected_response"],
  ])("HTTP %i %s keeps the edit queued", async (status, code) => {
    const { simulation, server, client } = await createScenario();
    failShotEdits(server, status, code);
    client.project.enqueue(updateShot("a", { content: "Door slams" }));

    await simulation.resolvePackets("deliver", "deliver");

    expect(client.engine.getPendingMutations()).toHaveLength(1);
  });

  test("a 401 pauses the queue", async () => {
    const { simulation, server, client } = await createScenario();
    server.usersByToken.clear();
    client.project.enqueue(addTake("a"));

    await simulation.settle();

    expect(server.requests).toHaveLength(1);
    expect(client.engine.getPendingMutations()).toHaveLength(1);
  });

  test("an event that continues the cursor needs no request", async () => {
    const { simulation, server, project, client } = await createScenario();

    project.updateRow("shots", "a", { content: "Door slams" });
    await simulation.settle();

    expect(getVisibleShot(client, "a").content).toBe("Door slams");
    expect(server.requests).toEqual([]);
  });

  test("events that arrive together change the screen once", async () => {
    const { simulation, project, client } = await createScenario();
    client.onChange = jest.fn();

    for (const content of ["Door slams", "Door slams shut"])
      project.updateRow("shots", "a", { content });
    await simulation.settle();

    expect(getVisibleShot(client, "a").content).toBe("Door slams shut");
    expect(client.onChange).toHaveBeenCalledTimes(1);
  });

  test("an edit and its own event take the lock once", async () => {
    const { simulation, client } = await createScenario();
    const runExclusive = jest.spyOn(client.device, "runExclusive");

    client.project.enqueue(addTake("a"));
    await simulation.settle();

    expect(runExclusive).toHaveBeenCalledTimes(1);
  });

  test("an event without rows causes a fetch", async () => {
    const { simulation, project, client } = await createScenario();
    project.updateRow("shots", "a", { content: "Door slams" });

    client.events = [{ projectId: project.id, epoch: project.epoch, updatedAt: project.updatedAt }];
    await simulation.settle();

    expect(getVisibleShot(client, "a").content).toBe("Door slams");
  });
});

describe("batches", () => {
  function enqueueTakes(client, count) {
    for (let index = 0; index < count; index += 1) client.project.enqueue(addTake("a"));
  }

  function getBatchSizes(server) {
    return server.requests.map(({ body }) => body?.writes?.length ?? 1);
  }

  test("a queue is sent 50 mutations at a time", async () => {
    const { simulation, server, project, client } = await createScenario();
    enqueueTakes(client, 70);

    await simulation.settle();

    expect(getBatchSizes(server)).toEqual([50, 20]);
    expect(project.tables.shots.get("a").takes).toBe(70);
  });

  test("long text makes a batch shorter", async () => {
    const { simulation, server, client } = await createScenario();
    for (let index = 0; index < 20; index += 1)
      client.project.enqueue(updateShot("a", { notes: "x".repeat(2000) }));

    await simulation.settle();

    expect(getBatchSizes(server)).toEqual([14, 6]);
  });

  test("a long queue that stalls shows the changes received so far", async () => {
    const { simulation, project, client } = await createScenario();
    enqueueTakes(client, 70);
    project.updateRow("shots", "b", { content: "She looks away" });

    await simulation.resolvePackets("deliver", "deliver", "drop");

    expect(getVisibleShot(client, "a").takes).toBe(70);
    expect(getVisibleShot(client, "b").content).toBe("She looks away");
  });

  test("a mutation that fails with a server error blocks only those behind it", async () => {
    const { simulation, server, client } = await createScenario();
    failShotEdits(server, 500, "error");
    client.project.enqueue(addTake("a"));
    const failingMutation = client.project.enqueue(updateShot("a", { content: "Door slams" }));
    const blockedMutation = client.project.enqueue(addTake("b"));

    await simulation.resolvePackets("deliver", "deliver", "deliver", "deliver");

    expect(client.project.queue.items).toEqual([failingMutation, blockedMutation]);
  });

  test("a refusal of the batch itself rejects no mutation", async () => {
    const { simulation, server, project, client } = await createScenario();
    server.addRoute("POST", "/projects/:projectId/batch", () => {
      throw new HttpError(400, "parse_error");
    });
    enqueueTakes(client, 3);

    await simulation.settle();

    expect(project.tables.shots.get("a").takes).toBe(3);
  });

  test("a cursor that was stored with one mutation still acknowledges it", async () => {
    const { simulation, project, client } = await createScenario();
    const { id: mutationId } = client.project.enqueue(addTake("a"));
    const { epoch, updatedAt } = project;
    client.device.rowValues.set("v1.cursor", JSON.stringify({ epoch, updatedAt, mutationId }));

    client.restart();
    await simulation.flush();

    expect(client.project.queue.items).toEqual([]);
  });
});

describe("rejections", () => {
  test("a 403 rolls back that edit and the queue continues", async () => {
    const { simulation, client } = await createScenario("status");
    client.project.enqueue(updateShot("a", { content: "Door slams" }));
    client.project.enqueue(addTake("a"));

    await simulation.settle();

    expect(getVisibleShot(client, "a")).toMatchObject({ content: "Door opens", takes: 1 });
  });

  test("a rejected edit keeps its text across a restart", async () => {
    const { simulation, client } = await createScenario("viewer");
    client.project.enqueue(updateShot("a", { content: "Door slams" }));
    await simulation.settle();

    client.restart();

    expect(client.engine.rejections.items).toMatchObject([
      { status: 403, mutations: [{ values: { content: "Door slams" } }] },
    ]);
  });

  test("a rejected create takes only its own row's edits with it", async () => {
    const { simulation, project, client } = await createScenario("status");
    client.project.enqueue(createShot("c"));
    client.project.enqueue(addTake("a"));
    client.project.enqueue(addTake("c"));

    await simulation.settle();

    expect(client.engine.rejections.items).toMatchObject([
      { mutations: [{ rowId: "c" }, { rowId: "c" }] },
    ]);
    expect(project.tables.shots.get("a").takes).toBe(1);
  });

  test("a removed member's rows are cleared and their pending text is kept", async () => {
    const { simulation, project, client } = await createScenario();
    client.project.enqueue(updateShot("a", { content: "Door slams" }));

    project.setRole(client.device.user, null);
    await simulation.settle();

    expect(client.project.status).toBe("removed");
    expect(client.device.rowValues.size).toBe(0);
    expect(client.engine.rejections.items).toMatchObject([{ code: "project_not_found" }]);
  });

  test("a member who is invited again loads the project", async () => {
    const { simulation, project, client } = await createScenario();
    project.setRole(client.device.user, null);
    await simulation.settle();

    project.setRole(client.device.user, "viewer");
    await simulation.settle();

    expect(getVisibleShot(client, "a").content).toBe("Door opens");
  });
});

describe("conflicts", () => {
  test("the later edit of a field wins, although it arrives first", async () => {
    const { simulation, project, client } = await createScenario();
    client.project.enqueue(updateShot("a", { content: "Earlier" }));
    await simulation.resolvePackets("drop");
    await simulation.advanceTime(100);

    project.updateRow("shots", "a", { content: "Later" });
    await simulation.settle();

    expect(getVisibleShot(client, "a").content).toBe("Later");
  });

  test("an edit on a slow clock replaces the value that the user saw", async () => {
    const { simulation, project, client } = await createScenario();
    project.updateRow("shots", "a", { content: "Seen" });
    await simulation.settle();
    client.device.clockOffsetMs = -HOUR_MS;

    client.project.enqueue(updateShot("a", { content: "Typed" }));
    await simulation.settle();

    expect(project.tables.shots.get("a").content).toBe("Typed");
  });

  test("60 inserts into one gap and an offline move end in one order", async () => {
    const { simulation, project, client } = await createScenario();
    const otherClient = simulation.addClient();
    await simulation.settle();
    const insertedIds = Array.from({ length: 60 }, (_, index) => `inserted-${index}`);

    for (const id of insertedIds) client.project.enqueue(createShot(id, {}, "a"));
    otherClient.project.enqueue({ kind: "move", table: "shots", rowId: "b", afterId: null });
    await simulation.settle();

    for (const tables of [
      project.tables,
      client.project.view.tables,
      otherClient.project.view.tables,
    ]) {
      expect(tables.shots.getLive().map(({ id }) => id)).toEqual([
        "b",
        "a",
        ...insertedIds.toReversed(),
      ]);
    }
  });

  test("after a database restore the client drops lost rows and keeps its queue", async () => {
    const { simulation, project, client } = await createScenario();
    const restoreBackup = project.createBackup();
    project.addRow("shots", { id: "lost" });
    await simulation.settle();

    restoreBackup();
    client.project.enqueue(addTake("a"));
    await simulation.settle();

    expect(client.project.view.tables.shots.getLive()).toMatchObject([
      { id: "a", takes: 1 },
      { id: "b" },
    ]);
  });
});
