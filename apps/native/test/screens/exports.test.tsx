import { fireEvent, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";

import { getAccountData } from "@/lib/sync/account-data";
import { createProjectData } from "@/lib/sync/project-context";

import {
  advanceTime,
  pressAlertButton,
  pressButton,
  renderApp,
  runOnServer,
  setOnline,
  TestServer,
} from "../render-app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock("@/lib/documents/print-fonts", () => ({ embedFonts: async (html) => html }));

async function createTemporaryFile(name) {
  const file = new File(`file:///mock/cache/${name}`);
  file.create({ overwrite: true, intermediates: true });
  await file.write("content");
  return file.uri;
}

async function openExport({ shotCount = 2, ...options } = {}) {
  const server = new TestServer();
  const shots = Array.from({ length: shotCount }, (_, index) => ({
    content: `Frame ${index + 1}`,
  }));
  const project = server.addProject({ role: "viewer", shots, ...options });
  await renderApp({ server, route: `/projects/${project.id}/export` });
  return project;
}

const selectFormat = (name) => fireEvent.press(screen.getByRole("radio", { name }));
const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

async function layOutCanvas() {
  const canvas = screen.getByTestId("long-image-canvas", { includeHiddenElements: true });
  await fireEvent(canvas, "layout", { nativeEvent: { layout: { height: 1500 } } });
  await advanceTime();
}

beforeEach(() => {
  jest
    .mocked(printToFileAsync)
    .mockImplementation(async () => ({ uri: await createTemporaryFile("print.pdf") }));
  jest.mocked(captureRef).mockImplementation(async () => {
    const uri = await createTemporaryFile("capture.jpg");
    return process.env.EXPO_OS === "ios" ? uri.replace("file://", "") : uri;
  });
});

test("an empty project has nothing to export", async () => {
  await openExport({ shotCount: 0 });

  expect(screen.getByText("Nothing to export yet")).toBeOnTheScreen();
});

test("the CSV opens in the share sheet", async () => {
  await openExport();
  await selectFormat("CSV table");

  await pressButton("Export CSV");

  expect(await getSharedFile().text()).toContain("Frame 2");
});

test("an editor's first PDF offers to lock the numbers, then prints", async () => {
  const project = await openExport({ role: "editor" });

  await pressButton("Export PDF");
  await pressAlertButton("Lock numbers");

  expect(project.getRows("projects")[0].numbersLockedAt).not.toBeNull();
  expect(jest.mocked(printToFileAsync).mock.lastCall[0].html).toContain("Frame 2");
});

test("a failed export says so", async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error("Printing failed"));
  await openExport();

  await pressButton("Export PDF");

  expect(screen.getByText("The export didn’t finish. Try again.")).toBeOnTheScreen();
});

test("a long image in two parts lists both for sharing", async () => {
  await openExport({ shotCount: 20 });
  await selectFormat("Long image");
  await pressButton("Export long image");
  await layOutCanvas();
  await layOutCanvas();

  await pressButton(/Part 2 of 2/);

  expect(decodeURIComponent(getSharedFile().uri)).toMatch(/Night Ferry\.2\.jpg$/);
});

test("Cancel stops a long image before anything is shared", async () => {
  await openExport();
  await selectFormat("Long image");
  await pressButton("Export long image");

  await pressButton("Cancel");

  expect(screen.getByRole("button", { name: "Export long image" })).toBeEnabled();
  expect(shareAsync).not.toHaveBeenCalled();
});

test("offline, an export that needs an unuploaded image is disabled with its reason", async () => {
  const project = await openExport({ role: "editor" });
  await setOnline(false);
  const { actions } = createProjectData(getAccountData(), project.id);
  const asset = { uri: await createTemporaryFile("photo.jpg"), width: 1600, height: 900 };

  await runOnServer(() => actions.addImages(project.getRows("shots")[0].id, [asset]));

  expect(screen.getByRole("button", { name: "Export PDF" })).toBeDisabled();
  expect(screen.getByText(/Some images haven’t uploaded yet/)).toBeOnTheScreen();
});
