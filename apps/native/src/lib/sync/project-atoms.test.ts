import { getDefaultStore } from "jotai";

import { getAccountStorage, getStorage } from "@/lib/storage";

import { getToastTitles } from "../../../test/get-toast-titles";
import { flushRequests, openProject } from "../../../test/open-project";
import { TestServer } from "../../../test/server/test-server";

const store = getDefaultStore();

async function openShots() {
  const server = new TestServer();
  const project = server.addProject({ shots: ["a", "b", "c"].map((id) => ({ id, content: id })) });
  return { server, project, ...(await openProject(server, project.id)) };
}

function watchAtom(atom) {
  const listener = jest.fn();
  store.sub(atom, listener);
  return listener;
}

test("a take notifies only its own row", async () => {
  const { atoms, actions } = await openShots();
  const rowListener = watchAtom(atoms.tables.shots.getRow("a"));
  const otherListeners = [
    atoms.tables.shots.getRow("b"),
    atoms.shotIds,
    atoms.totals,
    atoms.getShotNumber("a"),
    atoms.project,
  ].map(watchAtom);

  actions.addTakes("a", 1);
  await flushRequests();

  expect(rowListener).toHaveBeenCalled();
  for (const listener of otherListeners) expect(listener).not.toHaveBeenCalled();
});

test("a pending row keeps its identity while another edit is confirmed", async () => {
  const { server, atoms, actions } = await openShots();
  server.addRoute("PATCH", "/projects/:projectId/shots/:id", () => new Promise(() => {}));
  actions.addTakes("a", 1);
  actions.updateShot("b", { content: "Pending" });
  const pendingShot = store.get(atoms.tables.shots.getRow("b"));

  await flushRequests();

  expect(store.get(atoms.tables.shots.getRow("b"))).toBe(pendingShot);
});

test("a confirmed take stores only its own row", async () => {
  const { server, project, actions } = await openShots();
  const setSpy = jest.spyOn(getStorage(`rows.${server.user.id}.${project.id}`), "set");

  actions.addTakes("a", 1);
  await flushRequests();

  expect(setSpy.mock.calls.map(([key]) => key)).toEqual(["journal", "v1.shots.a", "v1.cursor"]);
});

test("an update sends only the changed fields", async () => {
  const { server, actions } = await openShots();

  actions.updateShot("a", { content: "a", dialogue: "Wait!" });
  await flushRequests();

  expect(server.requests.at(-1).body).toEqual({ dialogue: "Wait!", editedAt: expect.any(Number) });
});

test("a shot of a deleted scene has no scene", async () => {
  const { atoms, actions } = await openShots();
  const sceneId = actions.createRow("scenes", { name: "The Pier" });
  actions.updateShot("a", { sceneId });

  actions.deleteRow("scenes", sceneId);

  expect(store.get(atoms.tables.shots.getRow("a")).sceneId).toBeNull();
  expect(store.get(atoms.getSceneTotals(null)).shotCount).toBe(3);
});

test("a shot inserted after locking takes the announced letter", async () => {
  const { atoms, actions } = await openShots();
  actions.setShotNumbers("lock");
  expect(store.get(atoms.getNextShotNumber("a"))).toBe("01A");

  actions.createShot({}, { afterShotId: "a" });

  expect(actions.getSnapshot().shots.map(({ number }) => number)).toEqual([
    "01",
    "01A",
    "02",
    "03",
  ]);
});

test("a failed local write is shown to the user", async () => {
  const { actions } = await openShots();
  jest.spyOn(getAccountStorage(), "set").mockImplementation(() => {
    throw new Error("The disk is full.");
  });

  expect(actions.createShot({ content: "Door opens" })).toBeNull();
  expect(getToastTitles()).toEqual(["Not saved. Free up storage and try again."]);
});

test("the 501st scene is refused with its limit", async () => {
  const { actions } = await openShots();
  for (let count = 0; count < 500; count += 1) actions.createRow("scenes", {});

  expect(actions.createRow("scenes", {})).toBeNull();
  expect(getToastTitles()).toEqual(["A project holds up to 500 scenes."]);
});
