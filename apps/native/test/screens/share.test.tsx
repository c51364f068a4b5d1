import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";

import { queryClient } from "@/lib/query-client";

import {
  HttpError,
  pressAlertButton,
  pressButton,
  renderApp,
  setOnline,
  TestServer,
} from "../render-app";

const LINK_ROUTE = "/projects/:projectId/share-link";
const LINK_URL = "https://takeboard.test/share/token";
const STORYBOARD = {
  title: "Night Ferry",
  aspectRatio: "16:9",
  sharedBy: "Lena Okafor",
  scenes: [{ id: "pier", number: "1", name: "The Pier", locationNote: "", timeOfDay: "dusk" }],
  shots: [
    {
      id: "door",
      number: "04A",
      sceneId: "pier",
      content: "Door opens",
      shotSize: "MS",
      movement: "static",
      focalLengthMm: null,
      dialogue: "Come in.",
      durationSec: 4.5,
      status: "ready",
      imageId: null,
    },
  ],
};

function createFailingHandler(status) {
  return () => {
    throw new HttpError(status, "error");
  };
}

describe("share link sheet", () => {
  async function openProject({ url = null, role = "editor", path = "share-link" } = {}) {
    const server = new TestServer();
    const link = { url };
    server.addRoute("GET", LINK_ROUTE, () => link);
    server.addRoute("POST", LINK_ROUTE, () => Object.assign(link, { url: LINK_URL }));
    server.addRoute("DELETE", LINK_ROUTE, () => Object.assign(link, { url: null }));
    await renderApp({ server, route: `/projects/${server.addProject({ role }).id}/${path}` });
    return { server, link };
  }

  test("a created link can be copied", async () => {
    await openProject();
    await pressButton("Create link");

    await pressButton("Copy link");

    expect(setStringAsync).toHaveBeenCalledWith(LINK_URL);
  });

  test("Share opens the system share sheet", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await openProject({ url: LINK_URL });

    await pressButton("Share");

    expect(share).toHaveBeenCalledWith({ [Platform.OS === "ios" ? "url" : "message"]: LINK_URL });
  });

  test("revoking waits for a confirmation", async () => {
    const { link } = await openProject({ url: LINK_URL });
    await pressButton("Revoke link");
    expect(link.url).toBe(LINK_URL);

    await pressAlertButton("Revoke link");

    expect(link.url).toBeNull();
    expect(screen.getByRole("button", { name: "Create link" })).toBeOnTheScreen();
  });

  test("a failed revocation shows an error and keeps the link", async () => {
    const { server } = await openProject({ url: LINK_URL });
    server.addRoute("DELETE", LINK_ROUTE, createFailingHandler(500));

    await pressButton("Revoke link");
    await pressAlertButton("Revoke link");

    expect(screen.getByRole("alert")).toBeOnTheScreen();
    expect(screen.getByText(LINK_URL)).toBeOnTheScreen();
  });

  test("creating is disabled offline, with the reason", async () => {
    await openProject();

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Create link" })).toBeDisabled();
    expect(screen.getByText("Share links need a connection.")).toBeOnTheScreen();
  });

  test("a status updater does not see the link", async () => {
    await openProject({ url: LINK_URL, role: "status" });

    expect(
      screen.getByText("Only the owner and editors can share this project."),
    ).toBeOnTheScreen();
    expect(screen.queryByText(LINK_URL)).toBeNull();
  });

  test("the Members tab says that the link is on", async () => {
    await openProject({ url: LINK_URL, path: "members" });

    expect(screen.getByRole("button", { name: /Share link is on/ })).toBeOnTheScreen();
  });
});

describe("client page", () => {
  // Only ending a session clears the query cache, and these tests have none.
  beforeEach(() => queryClient.clear());

  async function openPage(handler) {
    const server = new TestServer();
    server.addRoute("GET", "/share-links/:token", handler, { isPublic: true });
    await renderApp({ server, user: null, route: "/share/token" });
  }

  test("shows the storyboard signed out", async () => {
    await openPage(() => STORYBOARD);

    for (const text of ["Shared by Lena Okafor", "The Pier", "04A", "Door opens", "0:04.5"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("plays the storyboard", async () => {
    await openPage(() => STORYBOARD);

    await pressButton("Play storyboard");

    expect(screen.getByTestId("caption")).toHaveTextContent("Come in.");
  });

  test("says when there are no shots", async () => {
    await openPage(() => ({ ...STORYBOARD, scenes: [], shots: [] }));

    expect(screen.getByText("No shots yet")).toBeOnTheScreen();
  });

  test("a 404 says that the link is no longer available", async () => {
    await openPage(createFailingHandler(404));

    expect(screen.getByText("This link is no longer available")).toBeOnTheScreen();
  });

  test("a server error can be retried", async () => {
    const handler = jest.fn(createFailingHandler(500));
    await openPage(handler);
    handler.mockReturnValue(STORYBOARD);

    await pressButton("Try again");

    expect(screen.getByText("Door opens")).toBeOnTheScreen();
  });
});
