import { fireEvent, screen, within } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { router } from "expo-router";
import { Linking, Platform } from "react-native";

import { unavailablePush } from "@/lib/push/unavailable-push";
import { signOut, startSession } from "@/lib/session";
import { getAccountStorage } from "@/lib/storage";
import sync from "@/locales/en/sync";

import {
  advanceTime,
  getToastTitles,
  HttpError,
  pressAlertButton,
  pressButton,
  renderApp,
  runOnServer,
  setAppState,
  setOnline,
} from "../render-app";
import { createInboxServer } from "../server/test-inbox";

const createResponse = (data) => ({ notification: { request: { content: { data } } } });
const getBadgeCount = () => jest.mocked(Notifications.setBadgeCountAsync).mock.lastCall[0];
const getRegistrations = (server) =>
  server.requests.filter(({ path }) => path === "/me/device-token");
const signIn = (user) => runOnServer(() => startSession({ token: user.id, user }));

function tapPush(data) {
  const [listener] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock
    .lastCall;
  return runOnServer(() => listener(createResponse(data)));
}

/** A provider's Push. `promptResult` is the permission after the system prompt. */
function createPush({ permission = "granted", promptResult = "granted" } = {}) {
  const push = {
    ...unavailablePush,
    permission,
    getPermission: async () => push.permission,
    requestPermission: jest.fn(async () => (push.permission = promptResult)),
    register: async () => "device-token",
    unregister: jest.fn(async () => {}),
  };
  return push;
}

afterEach(() => setAppState("active"));

describe("Inbox", () => {
  test("explains itself when it is empty", async () => {
    await renderApp({ route: "/inbox" });

    expect(screen.getByText("No mentions yet")).toBeOnTheScreen();
  });

  test("shows a skeleton while it loads", async () => {
    const { server } = createInboxServer();
    server.addRoute("GET", "/notifications", () => new Promise(() => {}));

    await renderApp({ server, route: "/inbox" });

    expect(screen.getAllByRole("progressbar", { name: "Loading" })).not.toHaveLength(0);
  });

  test("offers a retry when it fails to load", async () => {
    const { server } = createInboxServer();
    server.addRoute("GET", "/notifications", () => {
      throw new HttpError(500, "error");
    });
    await renderApp({ server, route: "/inbox" });
    server.addRoute("GET", "/notifications", () => ({
      results: [],
      nextCursor: null,
      unreadCount: 0,
    }));

    await pressButton("Try again");

    expect(screen.getByText("No mentions yet")).toBeOnTheScreen();
  });

  test("shows a new mention live, without a push provider", async () => {
    const { server, addMention } = createInboxServer();
    await renderApp({ server, route: "/inbox" });

    await runOnServer(addMention);

    const name = "Unread, Theo Marsh, check framing, Night Ferry · Shot 01, Now";
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
    expect(getBadgeCount()).toBe(1);
  });

  test.each([
    [{ shot: null }, "Night Ferry · Deleted shot"],
    [{ shot: null, shotId: null }, "Night Ferry · Comments"],
  ])("labels a mention with %j as %j", async (values, expectedLabel) => {
    const { server, addMention } = createInboxServer();
    addMention(values);

    await renderApp({ server, route: "/inbox" });

    expect(screen.getByRole("button", { name: new RegExp(expectedLabel) })).toBeOnTheScreen();
  });

  test("shows a mention's current age after its tab was hidden", async () => {
    const { server, addMention } = createInboxServer();
    addMention();
    await renderApp({ server, route: "/inbox" });
    await runOnServer(() => router.navigate("/me"));
    await advanceTime(10 * 60_000);

    await runOnServer(() => router.navigate("/inbox"));

    expect(screen.getByRole("button", { name: /^Unread.*10 min$/ })).toBeOnTheScreen();
  });

  test("opens a mention at its comment and marks it read", async () => {
    const { server, addMention, notifications } = createInboxServer();
    addMention();
    await renderApp({ server, route: "/inbox" });

    await pressButton(/^Unread/);

    expect(screen.getByTestId("linked-comment")).toHaveTextContent(/check framing/);
    expect(notifications).toMatchObject([{ isRead: true }]);
  });

  test("clears the badge at once on Mark all read, also offline", async () => {
    const { server, addMention } = createInboxServer();
    addMention();
    await renderApp({ server, route: "/inbox" });
    await setOnline(false);

    await pressButton("Mark all read");

    expect(getBadgeCount()).toBe(0);
  });

  test("keeps an offline read across a restart, and sends it on reconnect", async () => {
    const { server, addMention, notifications } = createInboxServer();
    addMention();
    await renderApp({ server, route: "/inbox" });
    await setOnline(false);
    await pressButton("Mark all read");
    await advanceTime(2000);

    await renderApp({ server, route: "/inbox" });
    await setOnline(true);
    await advanceTime(2000);

    expect(notifications).toMatchObject([{ isRead: true }]);
    expect(getBadgeCount()).toBe(0);
  });

  test("opens and sends a read when the device's storage is full", async () => {
    const { server, addMention, notifications } = createInboxServer();
    addMention();
    jest.spyOn(getAccountStorage(server.user.id), "set").mockImplementation(() => {
      throw new Error("No space left on device");
    });
    await renderApp({ server, route: "/inbox" });

    await pressButton("Mark all read");

    expect(notifications).toMatchObject([{ isRead: true }]);
  });

  test("does not resend a read that the server has answered", async () => {
    const { server, addMention } = createInboxServer();
    addMention();
    await renderApp({ server, route: "/inbox" });
    await pressButton("Mark all read");

    await renderApp({ server, route: "/inbox" });

    expect(server.requests.filter(({ path }) => path === "/notifications/read")).toHaveLength(1);
  });

  test("follows a read on another device", async () => {
    const { server, addMention, markRead } = createInboxServer();
    addMention();
    await renderApp({ server, route: "/inbox" });

    await runOnServer(markRead);

    expect(screen.getByText("Earlier")).toBeOnTheScreen();
    expect(getBadgeCount()).toBe(0);
  });

  test("keeps a mention unread while its thread is open in the background", async () => {
    const { server, project, shotId, addMention, notifications } = createInboxServer();
    await renderApp({ server, route: `/projects/${project.id}/comments?shotId=${shotId}` });
    await setAppState("background");

    await runOnServer(addMention);
    expect(notifications).toMatchObject([{ isRead: false }]);
    await setAppState("active");

    expect(notifications).toMatchObject([{ isRead: true }]);
  });
});

describe("a tapped push", () => {
  const expectLinkedComment = () =>
    expect(screen.getByTestId("linked-comment")).toHaveTextContent(/check framing/);

  test("opens its comment from the foreground", async () => {
    const { server, addMention } = createInboxServer();
    await renderApp({ server });

    await tapPush(addMention());

    expectLinkedComment();
  });

  test("opens a comment that the app missed in the background", async () => {
    const { server, project, addMention } = createInboxServer();
    await renderApp({ server, route: `/projects/${project.id}/comments` });
    await setAppState("background");
    server.eventListeners.clear();

    await tapPush(addMention());

    expectLinkedComment();
  });

  test("opens its comment from a cold start, once", async () => {
    const { server, addMention } = createInboxServer();
    jest
      .mocked(Notifications.getLastNotificationResponse)
      .mockReturnValueOnce(createResponse(addMention()));

    await renderApp({ server });

    expectLinkedComment();
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test("closes another project's sheet first", async () => {
    const { server, addMention } = createInboxServer();
    const otherProjectPath = `/projects/${server.addProject().id}`;
    const app = await renderApp({ server, route: `${otherProjectPath}/members` });
    await pressButton("Invite");

    await tapPush(addMention());
    expectLinkedComment();
    await runOnServer(router.back);

    expect(app.getPathname()).toBe(`${otherProjectPath}/members`);
  });

  test("closes a sheet over a sheet first", async () => {
    const { server, addMention } = createInboxServer();
    const app = await renderApp({ server, route: "/new-project" });
    await runOnServer(() => router.push("/paywall"));

    await tapPush(addMention());
    expectLinkedComment();
    await runOnServer(router.back);

    expect(app.getPathname()).toBe("/");
  });

  test("asks before it closes a sheet with unsaved text", async () => {
    const { server, addMention } = createInboxServer();
    const app = await renderApp({ server, route: "/new-project" });
    await fireEvent.changeText(screen.getByLabelText("Title"), "First Pour");

    await tapPush(addMention());
    expect(app.getPathname()).toBe("/new-project");
    await pressAlertButton("Discard");

    expectLinkedComment();
  });

  test("waits for the sign-in", async () => {
    const { server, addMention } = createInboxServer();
    const app = await renderApp({ server, user: null });

    await tapPush(addMention());
    expect(app.getPathname()).toBe("/sign-in");
    await signIn(server.user);
    await advanceTime();

    expectLinkedComment();
  });

  test("says so when it is for another account", async () => {
    const { server, addMention } = createInboxServer();
    const app = await renderApp({ server, user: server.addUser() });

    await tapPush(addMention());

    expect(getToastTitles()).toEqual(["That notification is for another account."]);
    expect(app.getPathname()).toBe("/");
  });

  test("is ignored when its data is malformed", async () => {
    const { server, addMention } = createInboxServer();
    const app = await renderApp({ server });

    await tapPush({ ...addMention(), projectId: "../me" });

    expect(app.getPathname()).toBe("/");
  });

  test("explains a deleted shot", async () => {
    const { server, project, shotId, addMention } = createInboxServer();
    const data = addMention();
    project.deleteRow("shots", shotId);
    await renderApp({ server });

    await tapPush(data);

    expect(screen.getByText("This shot was deleted")).toBeOnTheScreen();
  });

  test("does not call a shot deleted when it is only newer than the offline cache", async () => {
    const { server, project, addMention } = createInboxServer();
    await renderApp({ server, route: `/projects/${project.id}/comments` });
    await setOnline(false);

    await tapPush({ ...addMention(), shotId: project.addRow("shots") });

    expect(screen.getByText("This shot isn’t on this device")).toBeOnTheScreen();
  });

  test("explains a deleted comment", async () => {
    const { server, project, addMention } = createInboxServer();
    const data = addMention();
    project.deleteRow("comments", data.commentId);
    await renderApp({ server });

    await tapPush(data);

    expect(screen.getByText("That comment was deleted.")).toBeOnTheScreen();
  });

  test("explains a lost membership", async () => {
    const { server, project, addMention } = createInboxServer();
    const data = addMention();
    project.setRole(server.user, null);
    await renderApp({ server });

    await tapPush(data);

    expect(screen.getByText(sync.project.removedMessage)).toBeOnTheScreen();
  });
});

describe("device token", () => {
  test("is registered at sign-in, without a permission prompt", async () => {
    const { server } = createInboxServer();
    const push = createPush({ permission: "undetermined" });
    await renderApp({ server, user: null, services: { push } });

    await signIn(server.user);

    expect(getRegistrations(server)).toMatchObject([
      { body: { token: "device-token", platform: Platform.OS } },
    ]);
    expect(push.requestPermission).not.toHaveBeenCalled();
  });

  test("is registered again for the next account", async () => {
    const { server } = createInboxServer();
    const nextUser = server.addUser();
    await renderApp({ server, services: { push: createPush() } });

    await runOnServer(signOut);
    await signIn(nextUser);

    expect(getRegistrations(server).map(({ token }) => token)).toEqual([
      server.user.id,
      nextUser.id,
    ]);
  });

  test("is registered on reconnect after a failure", async () => {
    const { server } = createInboxServer();
    await renderApp({ server, user: null, services: { push: createPush() } });
    await setOnline(false);
    await signIn(server.user);

    await setOnline(true);

    expect(getRegistrations(server)).toHaveLength(1);
  });

  test("is invalidated at an offline sign-out, which also clears the badge", async () => {
    const { server, addMention } = createInboxServer();
    const push = createPush();
    addMention();
    await renderApp({ server, services: { push } });
    await setOnline(false);

    await runOnServer(signOut);

    expect(push.unregister).toHaveBeenCalledTimes(1);
    expect(getBadgeCount()).toBe(0);
  });

  test("is not sent without a provider", async () => {
    const { server } = await renderApp();

    expect(getRegistrations(server)).toEqual([]);
  });
});

describe("permission", () => {
  const renderWithPush = (push, route = "/inbox") =>
    renderApp({ server: createInboxServer().server, route, services: { push } });
  // Native tabs also mount Me, which has the same buttons.
  const pressPromptButton = async (name) => {
    await fireEvent.press(
      within(screen.getByTestId("permission-prompt")).getByRole("button", { name }),
    );
    await advanceTime();
  };

  test("is requested from the Inbox prompt, which then disappears", async () => {
    const push = createPush({ permission: "undetermined" });
    await renderWithPush(push);

    await pressPromptButton("Turn on");

    expect(push.requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.queryByText("Know when the crew needs you")).toBeNull();
  });

  test("is offered in a thread only after the user comments", async () => {
    const { server, project } = createInboxServer();
    const services = { push: createPush({ permission: "undetermined" }) };
    await renderApp({ server, services, route: `/projects/${project.id}/comments` });
    expect(screen.queryByText("Know when the crew needs you")).toBeNull();

    await fireEvent.changeText(screen.getByLabelText("Comment"), "Thoughts?");
    await pressButton("Send comment");

    expect(screen.getByText("Know when the crew needs you")).toBeOnTheScreen();
  });

  test("a refusal leads to the system settings", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    await renderWithPush(createPush({ permission: "undetermined", promptResult: "denied" }));

    await pressPromptButton("Turn on");
    await pressPromptButton("Open Settings");

    expect(openSettings).toHaveBeenCalled();
  });

  test("is read again on return from the system settings", async () => {
    const push = createPush({ permission: "denied" });
    await renderWithPush(push, "/me");
    await setAppState("background");

    push.permission = "granted";
    await setAppState("active");

    expect(screen.getByText("You get a notification when someone mentions you.")).toBeOnTheScreen();
  });

  test("a dismissed prompt stays dismissed after a restart", async () => {
    const push = createPush({ permission: "undetermined" });
    await renderWithPush(push);

    await pressButton("Close");
    await renderWithPush(push);

    expect(screen.queryByText("Know when the crew needs you")).toBeNull();
  });

  test("Me says that a build without a provider has the Inbox only", async () => {
    await renderApp({ route: "/me" });

    expect(screen.getByText(/Push notifications aren’t available/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Turn on" })).toBeNull();
  });
});
