import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Dimensions, Platform, Share } from "react-native";

import {
  getToastTitles,
  HttpError,
  pressAlertButton,
  pressButton,
  renderApp,
  runOnServer,
  selectMenuItem,
  setOnline,
  TestServer,
} from "../render-app";

const INVITE_URL = "https://takeboard.test/invite/token-1";
const DAY_MS = 86_400_000;

function createInvite(values = {}) {
  return {
    id: "invite-1",
    email: "sam@example.test",
    role: "status",
    token: "token-1",
    url: INVITE_URL,
    status: "pending",
    expiresAt: new Date(Date.now() + 6 * DAY_MS).toISOString(),
    ...values,
  };
}

async function openMembers({ role = "owner", invites = [] } = {}) {
  const server = new TestServer();
  const project = server.addProject({ role });
  const jun = server.addUser({ displayName: "Jun Wei", email: "jun@example.test" });
  project.setRole(jun, "editor");
  const getUser = ({ id }) => server.usersByToken.get(project.tables.memberships.get(id).userId);

  server.addRoute("PATCH", "/projects/:projectId/members/:id", ({ params, body }) =>
    project.setRole(getUser(params), body.role),
  );
  server.addRoute("DELETE", "/projects/:projectId/members/:id", ({ params }) =>
    project.setRole(getUser(params), null),
  );
  server.addRoute("GET", "/projects/:projectId/invites", () => invites);
  server.addRoute("DELETE", "/projects/:projectId/invites/:id", () => void invites.pop());
  server.addRoute("POST", "/projects/:projectId/invites", ({ body }) => {
    if (body.email !== jun.email) return (invites[0] = createInvite(body));
    project.setRole(jun, body.role);
    return createInvite({ ...body, status: "accepted" });
  });

  const app = await renderApp({ server, route: `/projects/${project.id}/members` });
  return { ...app, project, jun, invites };
}

async function fillInviteForm(email) {
  await pressButton("Invite");
  await fireEvent.changeText(screen.getByLabelText("E-mail"), email);
  await fireEvent.press(screen.getByRole("radio", { name: /View only/ }));
}

describe("member list", () => {
  test.each(["editor", "status", "viewer"])("gives the %s role no management", async (role) => {
    await openMembers({ role });

    expect(screen.getByText("Jun Wei")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Invite|Change role/ })).toBeNull();
  });

  test("lets the owner change a role", async () => {
    const { project, jun } = await openMembers();

    await selectMenuItem(/Jun Wei/, "Status only");

    expect(project.getRole(jun.id)).toBe("status");
    expect(screen.getByRole("button", { name: /Jun Wei, Status only/ })).toBeOnTheScreen();
  });

  test("puts the role below the name with large text on a small phone", async () => {
    const { jun } = await openMembers();
    const window = Dimensions.get("window");

    await act(() => Dimensions.set({ window: { ...window, width: 360, fontScale: 1.6 } }));
    const textColumn = within(screen.getByText(jun.email).parent);
    const roleMenu = textColumn.queryByRole("button", { name: /Jun Wei/ });
    await act(() => Dimensions.set({ window }));

    expect(roleMenu).not.toBeNull();
  });

  test("keeps the old role and reports a refused change", async () => {
    const { server } = await openMembers();
    server.addRoute("PATCH", "/projects/:projectId/members/:id", () => {
      throw new HttpError(500, "error");
    });

    await selectMenuItem(/Jun Wei/, "Status only");

    expect(screen.getByRole("button", { name: /Jun Wei, Can edit/ })).toBeOnTheScreen();
    expect(getToastTitles()).toHaveLength(1);
  });

  test("removes a member after a confirmation", async () => {
    await openMembers();
    await selectMenuItem(/Jun Wei/, "Remove from project");
    expect(screen.getByText("Jun Wei")).toBeOnTheScreen();

    await pressAlertButton("Remove");

    expect(screen.queryByText("Jun Wei")).toBeNull();
  });

  test("lets a member leave", async () => {
    const { server, project, getPathname } = await openMembers({ role: "viewer" });

    await pressButton("Leave project");
    await pressAlertButton("Leave");

    expect(project.getRole(server.user.id)).toBeUndefined();
    expect(getPathname()).toBe("/");
  });

  test("does not let the owner leave", async () => {
    await openMembers();

    expect(screen.queryByText("Leave project")).toBeNull();
  });

  test("follows a change of the user's own role", async () => {
    const { server, project } = await openMembers({ role: "editor" });
    expect(screen.getByText("Clients")).toBeOnTheScreen();

    await runOnServer(() => project.setRole(server.user, "viewer"));

    expect(screen.queryByText("Clients")).toBeNull();
  });

  test("disables invites and role changes offline, with the reason", async () => {
    await openMembers();

    await setOnline(false);
    await pressButton(/Jun Wei/);

    expect(screen.getByText("Changes to the crew need a connection.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Invite" })).toBeDisabled();
    expect(screen.getByRole("menuitem", { name: "View only" })).toBeDisabled();
  });
});

describe("invite sheet", () => {
  test("sends the address and the role", async () => {
    const { invites } = await openMembers();
    await fillInviteForm(" sam＠example.test ");

    await pressButton("Send invite");

    expect(invites).toMatchObject([{ email: "sam@example.test", role: "viewer" }]);
  });

  test("hands the link to the system's share sheet", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await openMembers();
    await fillInviteForm("sam@example.test");
    await pressButton("Send invite");

    await pressButton("Share invite link");

    expect(share).toHaveBeenCalledWith({ [Platform.OS === "ios" ? "url" : "message"]: INVITE_URL });
  });

  test("refuses a malformed address", async () => {
    const { invites } = await openMembers();
    await fillInviteForm("sam");

    await pressButton("Send invite");

    expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(invites).toEqual([]);
  });

  test("updates the role of an existing member", async () => {
    await openMembers();
    await fillInviteForm("jun@example.test");

    await pressButton("Update role");

    expect(screen.getByRole("button", { name: /Jun Wei, View only/ })).toBeOnTheScreen();
  });

  test("names the member limit and keeps the address", async () => {
    const { server } = await openMembers();
    server.addRoute("POST", "/projects/:projectId/invites", () => {
      throw new HttpError(409, "member_limit_reached");
    });
    await fillInviteForm("sam@example.test");

    await pressButton("Send invite");

    expect(screen.getByText(/up to 200 members/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("sam@example.test")).toBeOnTheScreen();
  });
});

describe("pending invite", () => {
  test("has a link to copy", async () => {
    await openMembers({ invites: [createInvite()] });

    await pressButton("Copy invite link");

    expect(setStringAsync).toHaveBeenCalledWith(INVITE_URL);
  });

  test("can be revoked", async () => {
    await openMembers({ invites: [createInvite()] });

    await selectMenuItem(/Manage the invite/, "Revoke invite");
    await pressAlertButton("Revoke");

    expect(screen.queryByText("sam@example.test")).toBeNull();
  });

  test("can be sent again once expired", async () => {
    await openMembers({ invites: [createInvite({ status: "expired" })] });

    await pressButton("Send again");

    expect(screen.getByText("Expires in 6 days")).toBeOnTheScreen();
  });
});

function createInvitedServer(values = {}) {
  const server = new TestServer();
  const project = server.addProject({ owner: server.addUser(), role: "viewer" });
  project.setRole(server.user, null);
  const invite = { role: "status", projectTitle: "Night Ferry", inviterName: "Theo Marsh" };
  const invites = [{ ...invite, token: "token-1" }];

  server.addRoute(
    "GET",
    "/invites/token-1",
    ({ user }) => ({
      ...invite,
      status: "pending",
      maskedEmail: "l•••@takeboard.test",
      isAddressee: user === server.user,
      joinedProjectId: null,
      ...values,
    }),
    { isPublic: true },
  );
  server.addRoute("GET", "/invites", () => invites);
  server.addRoute("POST", "/invites/token-1/decline", () => void invites.pop());
  server.addRoute("POST", "/invites/token-1/accept", () => {
    project.setRole(server.user, "status");
    return { projectId: project.id };
  });
  return { server, route: "/invite/token-1", projectPath: `/projects/${project.id}/shot-list` };
}

describe("invite link", () => {
  test("joins its addressee to the project", async () => {
    const { server, route, projectPath } = createInvitedServer();
    const app = await renderApp({ server, route });

    await pressButton("Join project");

    expect(app.getPathname()).toBe(projectPath);
  });

  test("reopens after the sign-in, also when the app restarted in between", async () => {
    const { server, route } = createInvitedServer();
    const signedOutApp = await renderApp({ server, route, user: null });
    await pressButton("Sign in to join");
    expect(signedOutApp.getPathname()).toBe("/sign-in");

    await renderApp({ server });

    expect(screen.getByRole("button", { name: "Join project" })).toBeOnTheScreen();
  });

  test("offers another account to switch", async () => {
    const { server, route } = createInvitedServer();
    const app = await renderApp({ server, route, user: server.addUser() });
    expect(screen.getByText(/It was sent to l•••@takeboard.test/)).toBeOnTheScreen();

    await pressButton("Switch account");

    expect(app.getPathname()).toBe("/sign-in");
  });

  test.each([
    [{ status: "expired" }, "This invite has expired"],
    [{ status: "revoked" }, "This invite was revoked"],
    [{ status: "accepted" }, "This invite was already used"],
    [{ status: "accepted", joinedProjectId: "project-1" }, "You’re already on this crew"],
  ])("explains the state %j", async (values, expectedTitle) => {
    await renderApp(createInvitedServer(values));

    expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
  });

  test("explains an unknown token", async () => {
    await renderApp({ route: "/invite/unknown" });

    expect(screen.getByText("This link is no longer available")).toBeOnTheScreen();
  });
});

describe("invite on Projects", () => {
  test("can be joined", async () => {
    const { server, projectPath } = createInvitedServer();
    const app = await renderApp({ server });

    await pressButton("Join Night Ferry");

    expect(app.getPathname()).toBe(projectPath);
  });

  test("disappears once accepted, without waiting for the server's list", async () => {
    const { server } = createInvitedServer();
    await renderApp({ server });
    server.addRoute("GET", "/invites", () => new Promise(() => {}));

    await pressButton("Join Night Ferry");

    expect(screen.queryByLabelText("Join Night Ferry", { includeHiddenElements: true })).toBeNull();
  });

  test("can be declined", async () => {
    await renderApp({ server: createInvitedServer().server });

    await pressButton("Decline the invite to Night Ferry");
    await pressAlertButton("Decline");

    expect(screen.queryByText("Night Ferry")).toBeNull();
  });
});
