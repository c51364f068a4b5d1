import { fireEvent, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";

import { createSheetProject, pickDateTime, PIER } from "../call-sheet-fixture";
import {
  advanceTime,
  getToastTitles,
  pressAlertButton,
  pressButton,
  renderApp,
  runOnServer,
  selectMenuItem,
  setOnline,
  TestServer,
} from "../render-app";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("@/lib/documents/font-url", () => ({ getFontUrl: async () => "data:font/ttf;base64," }));

const CREW = [
  { name: "Lena", role: "Director", phone: "07700 900101", callTime: "17:00" },
  { name: "Theo", role: "Camera", callTime: "23:45" },
];

const getCallTimes = (project) => project.getRows("crewCalls").map(({ callTime }) => callTime);

describe("list", () => {
  async function openList(role) {
    const server = new TestServer();
    const project = server.addProject({ role });
    await renderApp({ server, route: `/projects/${project.id}/call-sheets` });
    return project;
  }

  test("the empty state creates a day with its sheet", async () => {
    const project = await openList("editor");

    await pressButton("Create call sheet");

    expect(project.getRows("callSheets")[0].id).toBe(project.getRows("shootDays")[0].id);
    expect(screen.getByTestId("call-sheet")).toBeOnTheScreen();
  });

  test("a viewer's empty state has no action", async () => {
    await openList("viewer");

    expect(screen.getByText("No call sheets yet")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Create call sheet" })).toBeNull();
  });

  test("a sheet created after a deleted one starts empty", async () => {
    const { server, project, getSheet } = createSheetProject({ sheet: PIER, crew: CREW });
    await renderApp({ server, route: `/projects/${project.id}/call-sheets` });
    await pressButton(/Pier 4/);

    await pressButton("Delete call sheet");
    await pressAlertButton("Delete");
    await pressButton("Create call sheet");

    expect(getSheet()).toMatchObject({ placeName: "", lat: null, weatherSummary: "" });
    expect(project.getRows("crewCalls")).toEqual([]);
  });
});

describe("editor", () => {
  test("the date picker sets the day's date", async () => {
    const { project, openSheet } = createSheetProject();
    await openSheet();

    await pickDateTime("Date", "2031-06-02T12:00:00Z");

    expect(project.getRows("shootDays")[0].date).toBe("2031-06-02");
  });

  test("an offline edit is sent after reconnecting", async () => {
    const { getSheet, openSheet } = createSheetProject();
    await openSheet();
    await setOnline(false);

    await pickDateTime("General call", "2000-01-01T06:15:00Z");
    expect(getSheet().generalCall).toBe("17:30");
    await setOnline(true);

    expect(getSheet().generalCall).toBe("06:15");
  });

  test("scenes are chosen from the plan", async () => {
    const { project, dayId, openSheet } = createSheetProject();
    project.addRow("scenes", { number: "1", name: "The Pier" });
    await openSheet();

    await pressButton("From plan");
    await fireEvent.press(screen.getByRole("checkbox", { name: /The Pier/ }));
    await advanceTime();

    expect(project.getRows("scenes")[0].shootDayId).toBe(dayId);
  });

  test.each(["editor", "viewer"])("the %s role opens directions in the map app", async (role) => {
    const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await createSheetProject({ role, sheet: PIER }).openSheet();

    await pressButton("Directions");

    expect(openURL).toHaveBeenLastCalledWith(
      Platform.select({
        ios: "https://maps.apple.com/?daddr=50.8,-1.1",
        android: "geo:50.8,-1.1?q=50.8,-1.1",
      }),
    );
  });

  test("a viewer is not asked to set the location", async () => {
    await createSheetProject({ role: "viewer" }).openSheet();

    expect(screen.getByText("No weather for this sheet")).toBeOnTheScreen();
    expect(screen.queryByText(/Set a date and a location/)).toBeNull();
  });

  test("the location editor loses its Save button when the sheet is deleted", async () => {
    const { project, dayId, openSheet } = createSheetProject();
    await openSheet();
    await pressButton("Set location");

    await runOnServer(() => project.deleteRow("callSheets", dayId));

    expect(screen.getByText("This day has no call sheet")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  });

  test.each(["status", "viewer"])("the %s role reads the sheet without controls", async (role) => {
    await createSheetProject({
      role,
      sheet: { ...PIER, notes: "North gate" },
      crew: CREW,
    }).openSheet();

    expect(screen.getByText("North gate")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Directions" })).toBeOnTheScreen();
    const editingControls = /Date|General call|Call time|Change|Add|Edit|From plan|Delete/;
    expect(screen.queryByRole("button", { name: editingControls })).toBeNull();
  });
});

describe("crew", () => {
  test("a new person defaults to the general call", async () => {
    const { project, openSheet } = createSheetProject();
    await openSheet();

    await selectMenuItem("Add crew", "Add a person");
    await fireEvent.changeText(screen.getByLabelText("Name"), "Sam");
    await pressButton("Add");

    expect(project.getRows("crewCalls")).toMatchObject([{ name: "Sam", callTime: "17:30" }]);
  });

  test("members who are not on the sheet are added", async () => {
    const { server, project, openSheet } = createSheetProject({ role: "owner", crew: CREW });
    project.setRole(server.addUser({ displayName: "Lena" }), "viewer");
    await openSheet();

    await selectMenuItem("Add crew", "Project members (1)");

    const names = project.getRows("crewCalls").map(({ name }) => name);
    expect(names).toEqual(["Lena", "Theo", server.user.displayName]);
  });

  test("the previous sheet's crew is copied with roles and phones", async () => {
    const { server, project } = createSheetProject({ crew: CREW });
    const dayId = project.addRow("shootDays");
    project.addRow("callSheets", { shootDayId: dayId, generalCall: "06:00" });
    await renderApp({ server, route: `/projects/${project.id}/call-sheet/${dayId}` });

    await selectMenuItem("Add crew", "Crew of Day 1 (2)");

    const copies = project.getRows("crewCalls").filter(({ callSheetId }) => callSheetId === dayId);
    expect(copies).toMatchObject(CREW.map((values) => ({ ...values, callTime: "06:00" })));
  });

  test.each([
    ["Move", ["17:45", "00:30"]],
    ["Keep the crew’s calls", ["17:00", "23:45"]],
  ])("after a later general call, %s gives %j", async (buttonName, expected) => {
    const { project, openSheet } = createSheetProject({ crew: CREW });
    await openSheet();

    await pickDateTime("General call", "2000-01-01T18:15:00Z");
    await pressButton(buttonName);

    expect(getCallTimes(project)).toEqual(expected);
  });

  test("Undo brings back a removed person", async () => {
    const { project, openSheet } = createSheetProject({ crew: [CREW[0]] });
    await openSheet();

    await pressButton(/^Lena/);
    await pressButton("Remove from sheet");
    expect(project.getRows("crewCalls")).toEqual([]);
    await pressButton("Undo");

    expect(project.getRows("crewCalls")).toMatchObject([CREW[0]]);
  });
});

describe("export", () => {
  beforeEach(() => {
    jest.mocked(printToFileAsync).mockImplementation(async () => {
      const file = new File("file:///cache/printed.pdf");
      file.create({ overwrite: true, intermediates: true });
      return { uri: file.uri, numberOfPages: 1 };
    });
  });

  test("one tap prints A4 and opens the share sheet with a named file", async () => {
    await createSheetProject({ sheet: PIER }).openSheet();

    await pressButton("Export PDF");

    const [options] = jest.mocked(printToFileAsync).mock.lastCall;
    const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
    expect(options).toMatchObject({
      width: 595,
      height: 842,
      html: expect.stringContaining("12–18°C"),
    });
    expect(decodeURI(uri)).toMatch(/\/Day 1 call sheet - Night Ferry\.pdf$/);
    expect(mimeType).toBe("application/pdf");
  });

  test("the PDF has notes that are still being typed", async () => {
    await createSheetProject().openSheet();

    await fireEvent.changeText(screen.getByLabelText("Notes"), "Hot meal at 20:45");
    await pressButton("Export PDF");

    expect(jest.mocked(printToFileAsync).mock.lastCall[0].html).toContain("Hot meal at 20:45");
  });

  test("a failure is reported", async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(new Error("The disk is full."));
    await createSheetProject().openSheet();

    await pressButton("Export PDF");

    expect(getToastTitles()).toEqual(["The PDF couldn’t be made. Try again."]);
  });
});
