import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";
import { Keyboard } from "react-native";

import { PlanSceneRow } from "@/components/plan/plan-scene-row";
import { ShotRow } from "@/components/shot-list/shot-row";

import {
  advanceTime,
  pressAlertButton,
  pressButton,
  renderApp,
  runOnServer,
  setOnline,
} from "../render-app";
import { openShotList, PHONE_WINDOW } from "../shot-list-fixture";

// The real components, wrapped so that their calls count their renders.
jest.mock("@/components/shot-list/shot-row", () => ({
  ShotRow: jest.fn(jest.requireActual("@/components/shot-list/shot-row").ShotRow),
}));
jest.mock("@/components/plan/plan-scene-row", () => ({
  PlanSceneRow: jest.fn(jest.requireActual("@/components/plan/plan-scene-row").PlanSceneRow),
}));

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: "file:///photo.jpg" }] })),
}));

// The native tabs also mount the Board, which shows the same shots.
const getListText = (text) => within(screen.getByTestId("shot-list")).getByText(text);
const getEntryInput = () => screen.getByLabelText("New shot");

async function typeContent(text) {
  await fireEvent(getEntryInput(), "focus");
  await fireEvent.changeText(getEntryInput(), text);
}

async function pressEnter() {
  await fireEvent(getEntryInput(), "submitEditing");
  await advanceTime();
}

async function enterShot(text) {
  await typeContent(text);
  await pressEnter();
}

async function attachImage() {
  await pressButton("Add image");
  await pressButton("Choose photos");
}

async function runRowAction(number, action) {
  await pressButton(`Actions for shot ${number}`);
  await pressButton(action);
}

describe("entry row", () => {
  test("Enter saves the shot and clears the same input", async () => {
    const { getContents } = await openShotList({ contents: [] });
    const input = getEntryInput();

    await enterShot("Door opens");

    expect(getContents()).toEqual(["Door opens"]);
    expect(screen.getByText(/Shot 01 saved/)).toBeOnTheScreen();
    expect(getEntryInput()).toBe(input);
    expect(input).toHaveDisplayValue("");
    expect(input).toHaveProp("submitBehavior", "submit");
  });

  test("the next shot inherits the size but not the movement", async () => {
    const { project } = await openShotList({ contents: [] });
    await typeContent("Door opens");
    await fireEvent.press(screen.getByRole("radio", { name: "Close-up" }));
    await pressButton(/^Movement/);
    await fireEvent.press(screen.getByRole("radio", { name: "Dolly" }));
    await pressEnter();

    await enterShot("She steps in");

    expect(project.getRows("shots")).toMatchObject([
      { shotSize: "CU", movement: "dolly" },
      { shotSize: "CU", movement: "static" },
    ]);
  });

  test("Enter on an untouched row saves nothing", async () => {
    const { getContents } = await openShotList({ contents: [] });

    await enterShot(" ");

    expect(getContents()).toEqual([]);
  });

  test("a key that arrives before the input is cleared starts the next shot", async () => {
    await openShotList();
    await enterShot("Door opens");

    await typeContent("Door opensS");

    expect(getEntryInput()).toHaveDisplayValue("S");
  });

  test("over-long content shows its count and is kept", async () => {
    const { getContents } = await openShotList({ contents: [] });

    await enterShot("x".repeat(501));

    expect(screen.getByText("Too long: 501 of 500 characters")).toBeOnTheScreen();
    expect(getEntryInput()).toHaveDisplayValue("x".repeat(501));
    expect(getContents()).toEqual([]);
  });

  test("Enter opens the field whose number is invalid", async () => {
    await openShotList();
    await typeContent("Horn");
    await pressButton("Focal");
    await fireEvent.changeText(screen.getByLabelText("Focal length"), "900");
    await pressButton("Focal, 900");

    await pressEnter();

    expect(screen.getByLabelText("Focal length")).toHaveDisplayValue("900");
    expect(screen.getByText(/whole number from 8 to 800/)).toBeOnTheScreen();
  });

  test("a half-typed row survives a restart", async () => {
    const { server, route } = await openShotList();
    await typeContent("She steps on");

    await renderApp({ server, route });

    expect(getEntryInput()).toHaveDisplayValue("She steps on");
  });

  test("an attached image survives a restart and is uploaded with its shot", async () => {
    const { server, route, project } = await openShotList({ contents: [] });
    await typeContent("Door opens");
    await attachImage();
    await renderApp({ server, route });

    await pressEnter();

    expect(project.getRows("images")).toMatchObject([{ shotId: project.getRows("shots")[0].id }]);
  });

  test("the next shot does not get the previous shot's image", async () => {
    const { project } = await openShotList({ contents: [] });
    await typeContent("Door opens");
    await attachImage();
    await pressEnter();

    await enterShot("She steps in");

    expect(project.getRows("images")).toMatchObject([{ shotId: project.getRows("shots")[0].id }]);
  });

  test("a removed image is not uploaded", async () => {
    const { project } = await openShotList({ contents: [] });
    await typeContent("Door opens");
    await attachImage();
    await pressButton("Add image");
    await pressButton("Remove image");

    await pressEnter();

    expect(project.getRows("images")).toEqual([]);
  });

  test("a shot entered offline is listed at once", async () => {
    const { getContents } = await openShotList({ contents: [] });
    await setOnline(false);

    await enterShot("Door opens");

    expect(getListText("Door opens")).toBeOnTheScreen();
    expect(getContents()).toEqual([]);
  });

  test("a new scene takes the following shots", async () => {
    const { project } = await openShotList({ contents: [] });
    await typeContent("Door opens");
    await pressButton("Scene");
    await pressButton("New scene");
    await fireEvent.changeText(screen.getByLabelText("Scene name"), "Hallway");
    await pressButton("Create");
    await pressEnter();

    await enterShot("She steps in");

    const [{ id: sceneId }] = project.getRows("scenes");
    expect(project.getRows("shots")).toMatchObject([{ sceneId }, { sceneId }]);
    expect(getListText("Hallway")).toBeOnTheScreen();
  });

  test("pasting several lines offers the import", async () => {
    const { server, project, getPathname } = await openShotList();

    await typeContent("One\nTwo");
    await pressAlertButton("Import");

    expect(getPathname()).toBe(`/projects/${project.id}/import`);
    expect(server.requests.map(({ path }) => path)).toContain(
      `/projects/${project.id}/imports/preview`,
    );
  });

  test("declining the import keeps the lines as one shot", async () => {
    await openShotList();

    await typeContent("One\nTwo");
    await pressAlertButton("Cancel");

    expect(getEntryInput()).toHaveDisplayValue("One Two");
  });

  test("the toolbar collapses when the system hides the keyboard", async () => {
    const addListener = jest.spyOn(Keyboard, "addListener");
    await openShotList();
    await typeContent("Horn");

    await act(() => addListener.mock.calls.findLast(([name]) => name === "keyboardDidHide")[1]());

    expect(screen.queryByRole("button", { name: "Save shot" })).toBeNull();
    expect(getEntryInput()).toHaveDisplayValue("Horn");
  });
});

describe("row actions", () => {
  test("inserted shots follow each other below the chosen one", async () => {
    const { getContents } = await openShotList();
    await runRowAction("01", "Insert");

    await enterShot("Gulls");
    await enterShot("Rope");

    expect(getContents()).toEqual(["Harbour", "Gulls", "Rope", "Pier", "Ticket"]);
  });

  test("Done returns an insertion to the end of the list", async () => {
    const { getContents } = await openShotList();
    await runRowAction("01", "Insert");
    await enterShot("Gulls");
    await pressButton("Done");

    await enterShot("Wake");

    expect(getContents().at(-1)).toBe("Wake");
  });

  test("a duplicate copies the fields but not the progress", async () => {
    const { project } = await openShotList();
    await runOnServer(() =>
      project.updateRow("shots", project.getRows("shots")[0].id, {
        status: "shot",
        movement: "crane",
      }),
    );

    await runRowAction("01", "Duplicate");

    expect(project.getRows("shots")[1]).toMatchObject({
      content: "Harbour",
      movement: "crane",
      status: "ready",
      takes: 0,
    });
  });

  test("a shot moves several times without a gesture", async () => {
    const { getContents } = await openShotList();

    await runRowAction("03", "Move up");
    await pressButton("Move up");

    expect(getContents()).toEqual(["Ticket", "Harbour", "Pier"]);
    expect(screen.getByRole("button", { name: "Move up" })).toBeDisabled();
  });

  test("a dropped shot leaves the totals", async () => {
    await openShotList();

    await runRowAction("02", "Drop");
    await pressButton("Done");

    expect(screen.getByTestId("shot-totals")).toHaveTextContent("Total 0:06.02 shots · 1 dropped");
  });

  test("Restore makes a dropped shot ready", async () => {
    const { project } = await openShotList();
    await runRowAction("02", "Drop");

    await pressButton("Restore");

    expect(project.getRows("shots")[1].status).toBe("ready");
  });

  test("Undo returns a deleted shot to its position", async () => {
    const { getContents } = await openShotList();
    await runRowAction("02", "Delete");
    expect(getContents()).toEqual(["Harbour", "Ticket"]);

    await pressButton("Undo");

    expect(getContents()).toEqual(["Harbour", "Pier", "Ticket"]);
  });
});

describe("roles", () => {
  test.each(["status", "viewer"])(
    "the %s role sees the rows and totals but no controls",
    async (role) => {
      await openShotList({ role });

      expect(getListText("Harbour")).toBeOnTheScreen();
      expect(screen.getByTestId("shot-totals")).toHaveTextContent(/0:09.0/);
      expect(screen.queryByLabelText("New shot")).toBeNull();
      expect(screen.queryByRole("button", { name: /Actions for shot/ })).toBeNull();
    },
  );

  test("an editor's empty list links to the import", async () => {
    const { project, getPathname } = await openShotList({ contents: [] });

    await pressButton("Import a shot list");

    expect(getPathname()).toBe(`/projects/${project.id}/import`);
  });

  test("a viewer's empty list offers no import", async () => {
    await openShotList({ role: "viewer", contents: [] });

    expect(screen.getByText("No shots yet")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Import a shot list" })).toBeNull();
  });
});

describe("render counts", () => {
  test("a keystroke in the entry row renders no shot row", async () => {
    await openShotList();
    await typeContent("D");
    jest.mocked(ShotRow).mockClear();

    await fireEvent.changeText(getEntryInput(), "Do");

    expect(ShotRow).toHaveBeenCalledTimes(0);
  });

  test("Enter renders only the new shot row", async () => {
    await openShotList();
    await typeContent("Door opens");
    // The server's confirmation would render the new row once more.
    await setOnline(false);
    jest.mocked(ShotRow).mockClear();

    await pressEnter();

    expect(ShotRow).toHaveBeenCalledTimes(1);
  });

  test("a take renders one shot row", async () => {
    const { project } = await openShotList();
    jest.mocked(ShotRow).mockClear();

    await runOnServer(() =>
      project.applyOperation({
        kind: "takes",
        table: "shots",
        rowId: project.getRows("shots")[1].id,
        delta: 1,
      }),
    );

    expect(ShotRow).toHaveBeenCalledTimes(1);
  });

  test("a take renders no scene row of the hidden Plan", async () => {
    const { project } = await openShotList();
    const [{ id: rowId }] = project.getRows("shots");
    await runOnServer(() => {
      project.updateRow("shots", rowId, { sceneId: project.addRow("scenes", { number: "1" }) });
    });
    jest.mocked(PlanSceneRow).mockClear();

    await runOnServer(() =>
      project.applyOperation({ kind: "takes", table: "shots", rowId, delta: 1 }),
    );

    expect(PlanSceneRow).toHaveBeenCalledTimes(0);
  });

  test("the hidden Board renders a new shot only once it is opened", async () => {
    const { project } = await openShotList();
    const queryCard = () =>
      within(screen.getByTestId("board-grid", { includeHiddenElements: true })).queryByText(
        "Door opens",
        { includeHiddenElements: true },
      );

    await enterShot("Door opens");
    expect(queryCard()).toBeNull();

    await act(() => router.navigate(`/projects/${project.id}/board`));
    await advanceTime();
    expect(queryCard()).not.toBeNull();
  });
});

test("a tablet edits a table cell in place", async () => {
  const { getContents } = await openShotList({
    window: { ...PHONE_WINDOW, width: 820, height: 1180 },
  });
  await fireEvent.press(getListText("Pier"));
  const input = screen.getByLabelText("Frame content, shot 02");

  await fireEvent.changeText(input, "Pier at night");
  await fireEvent(input, "submitEditing");
  await advanceTime();

  expect(getContents()).toEqual(["Harbour", "Pier at night", "Ticket"]);
});
