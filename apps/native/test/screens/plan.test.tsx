import { fireEvent, screen, within } from "@testing-library/react-native";

import {
  advanceTime,
  pressAlertButton,
  pressButton,
  renderApp,
  runOnServer,
  selectMenuItem,
  TestServer,
} from "../render-app";

async function openPlan({ role = "editor" } = {}) {
  const server = new TestServer();
  const project = server.addProject({ role });
  const dayId = project.addRow("shootDays", { date: "2031-05-14" });
  const scene = { locationNote: "Pier 4", timeOfDay: "dusk", shootDayId: dayId } as const;
  const sceneId = project.addRow("scenes", { ...scene, number: "1", name: "The Pier" });
  project.addRow("scenes", { ...scene, number: "2", name: "Boarding" });
  project.addRow("scenes", { number: "3", name: "Arrival" });
  const shotId = project.addRow("shots", { sceneId, content: "Harbour", durationSec: 6 });
  project.addRow("shots", { sceneId, content: "Mara runs", durationSec: 4.5, status: "shot" });
  project.addRow("shots", { sceneId, content: "Rope", durationSec: 2, status: "dropped" });
  await renderApp({ server, route: `/projects/${project.id}/plan` });
  const getSceneNames = () => project.getRows("scenes").map(({ name }) => name);
  return { project, dayId, shotId, getSceneNames };
}

const getSceneCard = (number) => within(screen.getByTestId(`scene-${number}`));

test("an empty project offers to add a scene", async () => {
  const server = new TestServer();
  const project = server.addProject({ role: "editor" });

  await renderApp({ server, route: `/projects/${project.id}/plan` });

  expect(screen.getByText("Plan your shoot")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add scene" })).toBeOnTheScreen();
});

test("a scene shows its location, time of day and totals without dropped shots", async () => {
  await openPlan();

  for (const text of ["Pier 4", "Dusk", "2 shots · 10.5s", "1 shot · 1 left"]) {
    expect(getSceneCard(1).getByText(text)).toBeOnTheScreen();
  }
});

test("the counts follow another member's progress", async () => {
  const { project, shotId } = await openPlan();

  await runOnServer(() => project.updateRow("shots", shotId, { status: "shot" }));

  expect(getSceneCard(1).getByText("2 shot · 0 left")).toBeOnTheScreen();
});

test("an unscheduled scene is assigned from its menu", async () => {
  const { project, dayId } = await openPlan();

  await selectMenuItem("Assign Arrival to a day", /^Day 1/);

  expect(project.getRows("scenes")[2].shootDayId).toBe(dayId);
});

test("a new scene takes the next number", async () => {
  const { project } = await openPlan();

  await pressButton("Add scene");
  await fireEvent.changeText(screen.getByLabelText("Name"), " The Crossing ");
  await pressButton("Add scene");

  expect(project.getRows("scenes")[3]).toMatchObject({ number: "4", name: "The Crossing" });
});

test("a scene without a number is not saved", async () => {
  const { project } = await openPlan();

  await pressButton(/The Pier/);
  await fireEvent.changeText(screen.getByLabelText("Number"), " ");
  await pressButton("Save");

  expect(screen.getByText("Required")).toBeOnTheScreen();
  expect(project.getRows("scenes")[0].number).toBe("1");
});

test("saving a scene keeps another member's edit of another field", async () => {
  const { project } = await openPlan();
  const [{ id }] = project.getRows("scenes");

  await pressButton(/The Pier/);
  await fireEvent.changeText(screen.getByLabelText("Name"), "The Jetty");
  await runOnServer(() => project.updateRow("scenes", id, { locationNote: "Pier 5" }));
  await pressButton("Save");

  expect(project.getRows("scenes")[0]).toMatchObject({ name: "The Jetty", locationNote: "Pier 5" });
});

test("a scene moves earlier in its day", async () => {
  const { getSceneNames } = await openPlan();

  await pressButton(/Boarding/);
  await selectMenuItem("More", "Move earlier");

  expect(getSceneNames()).toEqual(["Boarding", "The Pier", "Arrival"]);
});

test("dropping a scene under a day schedules it at that position", async () => {
  const { project, dayId, getSceneNames } = await openPlan();

  await fireEvent(screen.getByTestId("plan-list"), "reorder", { from: 4, to: 1 });
  await advanceTime();

  expect(getSceneNames()).toEqual(["Arrival", "The Pier", "Boarding"]);
  expect(project.getRows("scenes")[0].shootDayId).toBe(dayId);
});

test("the shots of a deleted scene move to No scene", async () => {
  await openPlan();

  await pressButton(/The Pier/);
  await selectMenuItem("More", "Delete scene");
  await pressAlertButton("Delete");

  expect(screen.getByRole("button", { name: /No scene.*2 shots/ })).toBeOnTheScreen();
});

test("a new day follows the last one", async () => {
  const { project } = await openPlan();

  await pressButton("Add day");
  await pressButton("Add day");

  expect(project.getRows("shootDays").map(({ date }) => date)).toEqual([
    "2031-05-14",
    "2031-05-15",
  ]);
});

test("the scenes of a deleted day become unscheduled", async () => {
  await openPlan();

  await pressButton(/^Day 1/);
  await selectMenuItem("More", "Delete day");
  await pressAlertButton("Delete");

  expect(screen.getByText("3 scenes")).toBeOnTheScreen();
});

test("a viewer's scene sheet does not truncate the location", async () => {
  await openPlan({ role: "viewer" });

  await pressButton(/The Pier/);

  expect(screen.getAllByText("Pier 4").at(-1)).not.toHaveProp("numberOfLines");
});

test.each(["status", "viewer"])("the %s role gets no editing control", async (role) => {
  await openPlan({ role });

  expect(screen.queryByRole("button", { name: /Add|Assign|Create|^Day 1/ })).toBeNull();
  await pressButton(/The Pier/);
  expect(screen.getByRole("heading", { name: "Scene 1" })).toBeOnTheScreen();
  expect(screen.queryByLabelText("Name")).toBeNull();
});
