import { act, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import { getDefaultStore } from "jotai";

import { getSession } from "@/lib/session";
import { getAccountStorage } from "@/lib/storage";
import { getAccountData } from "@/lib/sync/account-data";
import { createProjectData } from "@/lib/sync/project-context";
import { syncStatusAtom } from "@/lib/sync/sync-status";

import {
  advanceTime,
  getToastTitles,
  HttpError,
  pressAlertButton,
  pressButton,
  renderApp,
  runOnServer,
  setOnline,
  TestServer,
} from "../render-app";

async function openProject() {
  const server = new TestServer();
  const project = server.addProject({ role: "editor", shots: [{ content: "Door opens" }] });
  const route = `/projects/${project.id}/settings`;
  await renderApp({ server, route });
  const shotId = project.getRows("shots")[0].id;
  const { actions } = createProjectData(getAccountData(), project.id);
  const editShot = (content) => act(async () => void actions.updateShot(shotId, { content }));
  return { server, project, route, shotId, actions, editShot };
}

describe("offline banner", () => {
  test("is absent while everything is synced", async () => {
    await openProject();

    expect(screen.getByDisplayValue("Night Ferry")).toBeOnTheScreen();
    expect(screen.queryByText("Offline – changes will sync")).toBeNull();
  });

  test("counts the pending changes", async () => {
    const { editShot } = await openProject();
    await setOnline(false);

    await editShot("Door slams");
    await editShot("Door slams shut");

    expect(
      screen.getByRole("button", { name: "Offline – changes will sync, 2 changes" }),
    ).toBeOnTheScreen();
  });

  test("disappears after a reconnect has sent the queue", async () => {
    const { project, editShot } = await openProject();
    await setOnline(false);
    await editShot("Door slams");

    await setOnline(true);

    expect(screen.queryByText("Offline – changes will sync")).toBeNull();
    expect(project.getRows("shots")[0].content).toBe("Door slams");
  });

  test("does not change for an edit that syncs promptly", async () => {
    const { editShot } = await openProject();
    const onStatusChange = jest.fn();
    const unsubscribe = getDefaultStore().sub(syncStatusAtom, onStatusChange);

    await editShot("Door slams");
    await advanceTime(3000);
    unsubscribe();

    expect(onStatusChange).not.toHaveBeenCalled();
  });

  test("shows progress while a write is slow", async () => {
    const { server, editShot } = await openProject();
    server.addRoute("PATCH", "/projects/:projectId/shots/:id", () => new Promise(() => {}));

    await editShot("Door slams");
    await advanceTime(3000);

    expect(screen.getByRole("button", { name: "Syncing changes…, 1 change" })).toBeOnTheScreen();
  });
});

describe("project loading", () => {
  test("an opened project starts offline from its cache", async () => {
    const { server, route } = await openProject();
    await setOnline(false);

    await renderApp({ server, route });

    expect(screen.getByDisplayValue("Night Ferry")).toBeOnTheScreen();
  });

  test("an uncached project shows an error offline, and loads after a reconnect", async () => {
    const server = new TestServer();
    server.isOnline = false;
    await renderApp({ server, route: `/projects/${server.addProject().id}/settings` });
    expect(screen.getByText("Couldn’t open this project")).toBeOnTheScreen();

    await setOnline(true);

    expect(screen.getByDisplayValue("Night Ferry")).toBeOnTheScreen();
  });

  test("a project opens although the account's storage is full", async () => {
    const { server } = await renderApp();
    const setSpy = jest.spyOn(getAccountStorage(server.user.id), "set").mockImplementation(() => {
      throw new Error("The disk is full.");
    });

    await runOnServer(() => router.navigate(`/projects/${server.addProject().id}/settings`));
    setSpy.mockRestore();

    expect(screen.getByDisplayValue("Night Ferry")).toBeOnTheScreen();
  });

  test("a removed member sees that the project is unavailable", async () => {
    const { server, project } = await openProject();

    await runOnServer(() => project.setRole(server.user, null));

    expect(screen.getByText("Project unavailable")).toBeOnTheScreen();
  });

  test("an expired session returns to sign-in", async () => {
    const { server, editShot } = await openProject();
    server.usersByToken.delete(server.user.id);

    await editShot("Door slams");
    await advanceTime();

    expect(getSession()).toBeNull();
    expect(getToastTitles()).toEqual(["Session expired. Sign in again to sync."]);
  });
});

describe("Unsynced changes", () => {
  async function openRejectedEdits(...contents) {
    const { server, project, editShot } = await openProject();
    await setOnline(false);
    for (const content of contents) await editShot(content);
    project.setRole(server.user, "viewer");
    await setOnline(true);
    await pressButton(/Some changes didn’t sync/);
  }

  test("says when there is nothing to sync", async () => {
    await renderApp({ route: "/unsynced-changes" });

    expect(screen.getByText("Everything is synced")).toBeOnTheScreen();
  });

  test("names the shot of a pending take after a restart", async () => {
    const { server, shotId, actions } = await openProject();
    await setOnline(false);
    await act(async () => void actions.addTakes(shotId, 1));

    await renderApp({ server, route: "/unsynced-changes" });

    expect(screen.getByText("Door opens · Night Ferry")).toBeOnTheScreen();
  });

  test("a rejected edit is announced as not permitted", async () => {
    await openRejectedEdits("Door slams");

    expect(getToastTitles()).toEqual(["This change is not permitted."]);
  });

  test("the text of a rejected edit can be copied", async () => {
    await openRejectedEdits("Door slams");

    await pressButton("Copy text");

    expect(setStringAsync).toHaveBeenCalledWith("Door slams");
  });

  test("long text is collapsed until the user expands it", async () => {
    const content = "Door slams. ".repeat(30).trim();
    await openRejectedEdits(content);
    expect(screen.getByText(content)).toHaveProp("numberOfLines", 3);

    await pressButton("Show all");

    expect(screen.getByText(content)).not.toHaveProp("numberOfLines", 3);
  });

  test("a rejected edit stays until it is dismissed", async () => {
    await openRejectedEdits("Door slams");
    expect(screen.getByText("Door slams")).toBeOnTheScreen();

    await pressButton("Dismiss");

    expect(screen.getByText("Everything is synced")).toBeOnTheScreen();
  });

  test("a run of rejected edits shows one toast", async () => {
    await openRejectedEdits("Door slams", "Door slams shut");

    expect(getToastTitles()).toHaveLength(1);
  });

  test("all rejected edits can be dismissed at once", async () => {
    await openRejectedEdits("Door slams", "Door slams shut");

    await pressButton("Dismiss all");
    await pressAlertButton("Dismiss all");

    expect(screen.getByText("Everything is synced")).toBeOnTheScreen();
  });

  test("discarding a change that keeps failing unblocks the queue", async () => {
    const { server, project, shotId, actions, editShot } = await openProject();
    server.addRoute("PATCH", "/projects/:projectId/shots/:id", () => {
      throw new HttpError(500, "error");
    });
    await editShot("Door slams");
    await act(async () => void actions.addTakes(shotId, 1));
    await advanceTime(3000);
    await pressButton(/Syncing changes/);

    await pressButton("Discard");
    await pressAlertButton("Discard");

    expect(project.getRows("shots")[0]).toMatchObject({ content: "Door opens", takes: 1 });
  });

  test("a failed upload can be retried", async () => {
    const { server, project, shotId, actions } = await openProject();
    await setOnline(false);
    await act(() => actions.addImages(shotId, [{ uri: "file:///photo.jpg" }]));
    project.setRole(server.user, "viewer");
    await setOnline(true);
    await pressButton(/Some changes didn’t sync/);
    await runOnServer(() => project.setRole(server.user, "editor"));

    await pressButton("Retry");

    expect(project.getRows("images")).toHaveLength(1);
    expect(screen.getByText("Everything is synced")).toBeOnTheScreen();
  });
});
