import { fireEvent, screen, within } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";

import { toWallClockDate } from "@/lib/format/date";

import {
  advanceTime,
  pressButton,
  renderApp,
  runOnServer,
  selectRadio,
  setOnline,
  TestServer,
} from "../render-app";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock("expo-keep-awake");

const SHOTS = [
  { content: "Door opens", status: "shot", takes: 1 },
  { content: "She turns", shotSize: "CU", focalLengthMm: 85 },
  { content: "Ferry leaves" },
];

function createProject(options = {}) {
  const server = new TestServer();
  const project = server.addProject({ role: "status", shots: SHOTS, ...options });
  return { server, project, shotIds: project.getRows("shots").map((shot) => shot.id) };
}

async function openOnSet(context = createProject()) {
  const app = await renderApp({
    server: context.server,
    route: `/projects/${context.project.id}/on-set`,
  });
  return { ...app, ...context };
}

/** Schedules "Ferry leaves" for today and "She turns" for another day. */
function createScheduledProject() {
  const context = createProject();
  const { project, shotIds } = context;
  [
    { date: toWallClockDate(new Date()), name: "Deck", shotId: shotIds[2] },
    { date: "2020-01-01", name: "Pier", shotId: shotIds[1] },
  ].forEach(({ date, name, shotId }, index) => {
    const shootDayId = project.addRow("shootDays", { date });
    const sceneId = project.addRow("scenes", { number: String(index + 1), name, shootDayId });
    project.updateRow("shots", shotId, { sceneId });
  });
  return context;
}

function expectOpenShot(content) {
  expect(screen.getByRole("heading", { name: content })).toBeOnTheScreen();
}

function expectStatus(name) {
  expect(screen.getByRole("status", { name })).toBeOnTheScreen();
}

describe("opening", () => {
  test("shows the first remaining shot and the remaining count", async () => {
    await openOnSet();

    expectOpenShot("She turns");
    expectStatus("2 remaining");
  });

  test("keeps the screen awake", async () => {
    await openOnSet();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test("a viewer gets an explanation and no buttons", async () => {
    await openOnSet(createProject({ role: "viewer" }));

    expect(screen.getByText("You can’t track takes here")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "+ take" })).toBeNull();
  });

  test("an empty project links to the Shot List", async () => {
    const { project, getPathname } = await openOnSet(createProject({ shots: [] }));

    await pressButton("Open Shot List");

    expect(getPathname()).toBe(`/projects/${project.id}/shot-list`);
  });

  test("an empty project opens its first shot when one arrives", async () => {
    const { project } = await openOnSet(createProject({ shots: [] }));
    expect(screen.getByText("Nothing to shoot yet")).toBeOnTheScreen();

    await runOnServer(() => project.addRow("shots", { content: "Pickup" }));

    expectOpenShot("Pickup");
  });
});

describe("takes", () => {
  test("+ take stores a take with a medium haptic", async () => {
    const { project } = await openOnSet();

    await pressButton("+ take");

    expect(project.getRows("shots")[1].takes).toBe(1);
    expect(Haptics.impactAsync).toHaveBeenCalledWith(Haptics.ImpactFeedbackStyle.Medium);
  });

  test("takes count offline", async () => {
    await openOnSet();
    await setOnline(false);

    await pressButton("+ take");
    await pressButton("+ take");
    await pressButton("− take");

    expectStatus("Takes: 1");
    expect(screen.getByText("Offline – changes will sync")).toBeOnTheScreen();
  });

  test("Mark shot counts the first take and stays on the page", async () => {
    await openOnSet();

    await pressButton("Mark shot");

    expectOpenShot("She turns");
    expectStatus("Takes: 1");
    expectStatus("1 remaining");
  });

  test("− take is disabled at one take of a marked shot", async () => {
    await openOnSet();

    await pressButton("Mark shot");

    expect(screen.getByRole("button", { name: "− take" })).toBeDisabled();
  });

  test("unmarking keeps the takes", async () => {
    const { project } = await openOnSet();
    await pressButton("Mark shot");

    await pressButton(/Marked shot/);

    expect(project.getRows("shots")[1]).toMatchObject({ status: "ready", takes: 1 });
  });
});

describe("another member's edit", () => {
  test.each(["shot", "dropped"])("status %s keeps the page", async (status) => {
    const { project, shotIds } = await openOnSet();

    await runOnServer(() => project.updateRow("shots", shotIds[1], { status }));

    expectOpenShot("She turns");
    expectStatus("1 remaining");
  });

  test("deleting an earlier shot keeps the page", async () => {
    const { project, shotIds } = await openOnSet();

    await runOnServer(() => project.deleteRow("shots", shotIds[0]));

    expectOpenShot("She turns");
  });

  test("deleting the open shot removes its buttons", async () => {
    const { project, shotIds } = await openOnSet();

    await runOnServer(() => project.deleteRow("shots", shotIds[1]));

    expect(screen.getByText("This shot was deleted")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "+ take" })).toBeNull();
  });
});

describe("navigation", () => {
  test("the hint opens the next remaining shot", async () => {
    await openOnSet();

    await pressButton(/Next · 03/);
    await advanceTime(500);

    expectOpenShot("Ferry leaves");
  });

  test("the jump grid opens a completed shot", async () => {
    await openOnSet();
    await pressButton("Jump to shot");

    await fireEvent.press(within(screen.getByTestId("jump-grid")).getByLabelText(/Shot 01/));
    await advanceTime();

    expectOpenShot("Door opens");
  });

  test("the day filter starts on today's day", async () => {
    await openOnSet(createScheduledProject());

    expectOpenShot("Ferry leaves");
    expectStatus("1 remaining Day 1");
  });

  test("a scene filter opens that scene's first remaining shot", async () => {
    await openOnSet(createScheduledProject());
    await pressButton("Jump to shot");

    await selectRadio("All days");
    await selectRadio("2 Pier");
    await pressButton("Close");

    expectOpenShot("She turns");
    expectStatus("1 remaining Scene 2");
  });
});

describe("offer to lock shot numbers", () => {
  test("leaves the take buttons usable", async () => {
    await openOnSet(createProject({ role: "editor" }));

    await pressButton("+ take");

    expectStatus("Takes: 1");
    expect(screen.getByText("Lock shot numbers?")).toBeOnTheScreen();
  });

  test("locks the numbers when accepted", async () => {
    const { project } = await openOnSet(createProject({ role: "editor" }));

    await pressButton("Lock numbers");

    expect(project.getRows("shots").map((shot) => shot.number)).toEqual(["01", "02", "03"]);
  });

  test("does not return after Not now", async () => {
    const context = await openOnSet(createProject({ role: "editor" }));
    await pressButton("Not now");

    await openOnSet(context);

    expect(screen.queryByText("Lock shot numbers?")).toBeNull();
  });
});
