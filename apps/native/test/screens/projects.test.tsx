import { captureException } from "@sentry/react-native";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Alert } from "react-native";

import {
  advanceTime,
  HttpError,
  pressButton,
  renderApp,
  runOnServer,
  setOnline,
  TestServer,
} from "../render-app";

async function openProject(role, path) {
  const server = new TestServer();
  const project = server.addProject({ role });
  const app = await renderApp({ server, route: `/projects/${project.id}/${path}` });
  return { ...app, project };
}

async function enterTitle(title) {
  await fireEvent.changeText(screen.getByLabelText("Title"), title);
}

describe("Projects", () => {
  test("an edit in an open project does not refetch the list", async () => {
    const server = new TestServer();
    const project = server.addProject({ title: "Night Ferry" });
    await renderApp({ server });
    await pressButton(/^Night Ferry/);
    const countListRequests = () =>
      server.requests.filter(({ path }) => path === "/projects").length;
    const expectedCount = countListRequests();

    await runOnServer(() => project.addRow("shots", { content: "Door opens" }));
    await advanceTime(5000);

    expect(countListRequests()).toBe(expectedCount);
  });

  test("the list shows an open project's edit after Back", async () => {
    const server = new TestServer();
    const project = server.addProject({ title: "Night Ferry" });
    await renderApp({ server });
    await pressButton(/^Night Ferry/);
    await runOnServer(() => project.addRow("shots", { content: "Door opens" }));

    await act(() => router.back());
    await advanceTime();

    expect(screen.getByRole("button", { name: /^Night Ferry.*0\/1 shot/ })).toBeOnTheScreen();
  });

  test("a card states the role and the progress without dropped shots", async () => {
    const server = new TestServer();
    const shots = [{ status: "shot", takes: 1 }, { status: "ready" }, { status: "dropped" }];
    server.addProject({ role: "status", shots });

    await renderApp({ server });

    expect(
      screen.getByRole("button", { name: "Night Ferry, Status only, 1/2 shot" }),
    ).toBeOnTheScreen();
  });

  test("a card without shots says so", async () => {
    const server = new TestServer();
    server.addProject();

    await renderApp({ server });

    expect(screen.getByText("No shots yet")).toBeOnTheScreen();
  });

  test("a card opens the project's Shot List", async () => {
    const server = new TestServer();
    const project = server.addProject();
    const { getPathname } = await renderApp({ server });

    await pressButton(/Night Ferry/);

    expect(getPathname()).toBe(`/projects/${project.id}/shot-list`);
  });

  test("an account without projects is invited to create one", async () => {
    await renderApp();

    expect(screen.getByText("Create your first project")).toBeOnTheScreen();
  });

  test("a skeleton shows while the list loads", async () => {
    const server = new TestServer();
    server.addRoute("GET", "/projects", () => new Promise(() => {}));

    await renderApp({ server });

    expect(screen.getByRole("progressbar", { name: "Loading projects" })).toBeOnTheScreen();
  });

  test("a failed load can be retried", async () => {
    const server = new TestServer();
    server.addRoute("GET", "/projects", () => Promise.reject(new HttpError(500, "error")));
    await renderApp({ server });
    server.addRoute("GET", "/projects", () => []);

    await pressButton("Try again");

    expect(screen.getByText("Create your first project")).toBeOnTheScreen();
  });
});

describe("New project", () => {
  test("a blank title is explained", async () => {
    await renderApp({ route: "/new-project" });

    await pressButton("Create project");

    expect(screen.getByText("Give the project a title.")).toBeOnTheScreen();
  });

  test("an over-long title is kept, counted and not sent", async () => {
    const { server } = await renderApp({ route: "/new-project" });

    await enterTitle("🎬".repeat(81));
    await pressButton("Create project");

    expect(screen.getByText("81/80")).toBeOnTheScreen();
    expect(server.requests.filter(({ method }) => method === "POST")).toEqual([]);
  });

  test("a created project opens without a discard question", async () => {
    const server = new TestServer();
    server.addRoute("POST", "/projects", ({ body }) => ({ id: server.addProject(body).id }));
    const { getPathname } = await renderApp({ server, route: "/new-project" });

    await enterTitle("First Pour");
    await pressButton("Create project");

    expect(getPathname()).toMatch(/shot-list$/);
    expect(Alert.alert).not.toHaveBeenCalled();
  });

  test("the server's limit opens the paywall", async () => {
    const server = new TestServer();
    server.addRoute("POST", "/projects", () => {
      throw new HttpError(409, "project_limit_reached");
    });
    const { getPathname } = await renderApp({ server, route: "/new-project" });

    await enterTitle("First Pour");
    await pressButton("Create project");

    expect(getPathname()).toBe("/paywall");
  });

  test("creating is disabled offline, with the reason", async () => {
    await renderApp({ route: "/new-project" });

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Create project" })).toBeDisabled();
    expect(screen.getByText(/Connect to the internet to create/)).toBeOnTheScreen();
  });
});

describe("project header", () => {
  const EDITOR_ITEMS = ["Comments", "Import", "Export", "Share link", "Shot numbers", "Settings"];
  const READER_ITEMS = ["Comments", "Export", "Settings"];

  test.each([
    ["editor", EDITOR_ITEMS],
    ["status", READER_ITEMS],
    ["viewer", READER_ITEMS],
  ])("the menu of the role %s holds only what it can use", async (role, expectedItems) => {
    await openProject(role, "board");

    await pressButton("Project menu");

    const items = screen.getAllByRole("menuitem");
    expect(items).toHaveLength(expectedItems.length);
    items.forEach((item, index) => expect(item).toHaveAccessibleName(expectedItems[index]));
  });

  test.each([
    ["status", 1],
    ["viewer", 0],
  ])("the role %s has %d On set button", async (role, expectedCount) => {
    await openProject(role, "board");

    expect(screen.queryAllByRole("button", { name: "On set" })).toHaveLength(expectedCount);
  });

  test("Back leaves a project that a link opened", async () => {
    const { getPathname } = await openProject("owner", "board");

    await pressButton("Back");

    expect(getPathname()).toBe("/");
  });
});

describe("project settings", () => {
  test("an editor renames the project and changes its aspect ratio", async () => {
    const { project } = await openProject("editor", "settings");

    await enterTitle("Last Ferry ");
    await pressButton("Save");
    await fireEvent.press(screen.getByRole("radio", { name: /2.39:1/ }));
    await advanceTime();

    expect(project.getRows("projects")).toMatchObject([
      { title: "Last Ferry", aspectRatio: "2.39:1" },
    ]);
  });

  test("an editor cannot delete the project", async () => {
    await openProject("editor", "settings");

    expect(screen.queryByText("Delete project")).toBeNull();
  });

  test("a viewer reads the settings without a field", async () => {
    await openProject("viewer", "settings");

    expect(screen.getByText("16:9")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Title")).toBeNull();
  });
});

test("an unknown link leads back to Projects", async () => {
  const { getPathname } = await renderApp({ route: "/unknown" });

  await pressButton("Open Takeboard");

  expect(getPathname()).toBe("/");
});

test("a render error is reported, and Try again restores the app", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const error = new Error("Render failed");
  const MeAccessory = jest.fn(() => {
    throw error;
  });
  await renderApp({ route: "/me", services: { MeAccessory } });
  expect(captureException).toHaveBeenCalledWith(error);
  MeAccessory.mockImplementation(() => null);

  await pressButton("Try again");

  expect(screen.getByText("App language")).toBeOnTheScreen();
  consoleError.mockRestore();
});
