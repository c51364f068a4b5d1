import { fireEvent, screen, within } from "@testing-library/react-native";

import { colors } from "@/lib/theme";

import {
  advanceTime,
  pressButton,
  renderApp,
  runOnServer,
  setAppState,
  TestServer,
} from "../render-app";

const SHOTS = [
  { content: "Door opens", durationSec: 4.5 },
  { content: "Rope slips", durationSec: 1, status: "dropped" },
  { content: "She turns", durationSec: 2, dialogue: "Not this time." },
];

async function openProject(path, options = {}) {
  const server = new TestServer();
  const project = server.addProject({ shots: SHOTS, ...options });
  const app = await renderApp({ server, route: `/projects/${project.id}/${path}` });
  return { ...app, project, shotIds: project.getRows("shots").map((shot) => shot.id) };
}

function getCard(number) {
  const name = new RegExp(`^Shot ${number},`);
  return within(screen.getByTestId("board-grid")).getByRole("button", { name });
}

describe("Board", () => {
  test("a card shows its status and duration", async () => {
    await openProject("board");

    expect(within(getCard("01")).getByText("Ready")).toBeOnTheScreen();
    expect(within(getCard("01")).getByText("4.5s")).toBeOnTheScreen();
  });

  test("the runtime excludes dropped shots", async () => {
    await openProject("board");

    expect(screen.getByTestId("board-runtime")).toHaveTextContent("0:06.5");
  });

  test("a card's color follows another member's status change", async () => {
    const { project, shotIds } = await openProject("board");

    await runOnServer(() => project.updateRow("shots", shotIds[0], { status: "shot" }));

    expect(within(getCard("01")).getByTestId("status-bar")).toHaveStyle({
      backgroundColor: colors.status.shot,
    });
  });

  test("a card counts its comments", async () => {
    const { project, shotIds } = await openProject("board");

    await runOnServer(() => project.addRow("comments", { shotId: shotIds[0], body: "Tighter" }));

    expect(getCard("01")).toHaveAccessibleName(/1 comment$/);
  });

  test("a card opens its shot", async () => {
    const { project, shotIds, getPathname } = await openProject("board");

    await fireEvent.press(getCard("03"));

    expect(getPathname()).toBe(`/projects/${project.id}/shots/${shotIds[2]}`);
  });

  test.each([
    ["editor", 1],
    ["viewer", 0],
  ])("the empty state gives role %s %d Add shots buttons", async (role, expectedCount) => {
    await openProject("board", { role, shots: [] });

    expect(screen.getByText("Your storyboard starts here")).toBeOnTheScreen();
    expect(screen.queryAllByRole("button", { name: "Add shots" })).toHaveLength(expectedCount);
  });
});

describe("playback", () => {
  function expectShownShot(content) {
    expect(within(screen.getByTestId("player-header")).getByText(content)).toBeOnTheScreen();
  }

  test("the play button starts at the first shot", async () => {
    await openProject("board");

    await pressButton("Play storyboard");

    expectShownShot("Door opens");
  });

  test("cuts after the shot's duration, past a dropped shot, to the next caption", async () => {
    await openProject("playback");
    await advanceTime(4300);
    expectShownShot("Door opens");

    await advanceTime(200);

    expect(screen.getByTestId("caption")).toHaveTextContent("Not this time.");
  });

  test("a stalled timer does not delay the position", async () => {
    await openProject("playback");
    const nowSpy = jest.spyOn(performance, "now").mockReturnValue(performance.now() + 5000);

    await advanceTime(100);

    expect(screen.getByTestId("playback-position")).toHaveTextContent("0:05.0");
    nowSpy.mockRestore();
  });

  test("Pause holds the shot", async () => {
    await openProject("playback");

    await pressButton("Pause");
    await advanceTime(5000);

    expectShownShot("Door opens");
  });

  test("pauses in the background", async () => {
    await openProject("playback");

    await setAppState("background");

    expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
  });

  test("restarts after the end", async () => {
    await openProject("playback");
    await advanceTime(7000);

    await pressButton("Play again");

    expectShownShot("Door opens");
  });

  test("a screen reader steps through the timeline", async () => {
    await openProject("playback");

    await fireEvent(screen.getByLabelText("Timeline"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });

    expectShownShot("She turns");
  });

  test("says when every shot is dropped", async () => {
    await openProject("playback", { shots: [SHOTS[1]] });

    expect(screen.getByText("Nothing to play")).toBeOnTheScreen();
  });
});
