import { fireEvent, screen } from "@testing-library/react-native";

import { setPendingImportText } from "@/lib/imports/pending-import-text";
import { DEFAULT_SHOT_VALUES } from "@/lib/shots/fields";

import {
  HttpError,
  pressButton,
  renderApp,
  selectMenuItem,
  setOnline,
  TestServer,
} from "../render-app";

const PREVIEW_ROUTE = "/projects/:projectId/imports/preview";
const PREVIEW = {
  columns: [{ header: "Audio", field: "labeledNotes", sample: "Hello" }],
  scenes: [],
  shots: [
    {
      ...DEFAULT_SHOT_VALUES,
      row: 2,
      sceneIndex: null,
      number: "1",
      content: "Door opens",
      status: "draft",
      takes: 0,
    },
  ],
  warnings: [{ shotIndex: 0, row: 2, code: "unknown_value", value: "OTS" }],
  skippedRows: [],
  conflictingNumber: "1",
};

async function openImport({ role = "editor", respond = () => PREVIEW } = {}) {
  const server = new TestServer();
  const project = server.addProject({ role });
  server.addRoute("POST", PREVIEW_ROUTE, respond);
  await renderApp({ server, route: `/projects/${project.id}/import` });
  return server;
}

async function previewText() {
  await fireEvent.changeText(screen.getByLabelText("Your shot list"), "Door opens");
  await pressButton("Preview");
}

test("a viewer cannot import", async () => {
  await openImport({ role: "viewer" });

  expect(screen.getByText("Only the owner and editors can add shots.")).toBeOnTheScreen();
});

test("offline, importing is disabled with its reason", async () => {
  await openImport();

  await setOnline(false);

  expect(screen.getByRole("button", { name: "Choose a file" })).toBeDisabled();
  expect(screen.getByText("Importing needs a connection.")).toBeOnTheScreen();
});

test("text pasted into the entry row is previewed at once", async () => {
  setPendingImportText("Door opens\nKeys");

  await openImport();

  expect(screen.getByText("1 shot found")).toBeOnTheScreen();
});

test("a warning names its row and value", async () => {
  await openImport();

  await previewText();

  expect(screen.getByText(/Row 2: “OTS” doesn’t fit its column/)).toBeOnTheScreen();
});

test("changing a column's field asks for a new preview", async () => {
  const server = await openImport();
  await previewText();

  await selectMenuItem("Audio: Keep in notes", "Dialogue");

  expect(server.requests.at(-1).body).toEqual({ text: "Door opens", mapping: "dialogue" });
});

test("numbers that would repeat cannot be kept", async () => {
  await openImport();

  await previewText();

  expect(screen.getByText("Not possible: two shots would be number 1.")).toBeOnTheScreen();
});

test("a refused list keeps its text and names the cause", async () => {
  await openImport({
    respond: () => {
      throw new HttpError(413, "import_too_many_rows");
    },
  });

  await previewText();

  expect(screen.getByText(/more than 5,000 rows/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Door opens")).toBeOnTheScreen();
});

test("a retry after a lost response repeats the idempotency key", async () => {
  const server = await openImport();
  const idempotencyKeys = [];
  server.addRoute("POST", "/projects/:projectId/imports", ({ idempotencyKey }) => {
    idempotencyKeys.push(idempotencyKey);
    throw new HttpError(503, "server_busy");
  });
  await previewText();

  await pressButton("Add 1 shot");
  await pressButton("Add 1 shot");

  expect(idempotencyKeys).toEqual([expect.any(String), idempotencyKeys[0]]);
});
