import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { renderApp, TestServer } from "../render-app";

async function openTable({ width = 820 } = {}) {
  await act(() => Dimensions.set({ window: { width, height: 1180, scale: 2, fontScale: 1 } }));
  const server = new TestServer();
  const project = server.addProject({ role: "editor" });
  const sceneId = project.addRow("scenes", { number: "12A", name: "The Pier" });
  project.addRow("shots", { sceneId, content: "Harbour", status: "shot", takes: 2 });
  await renderApp({ server, route: `/projects/${project.id}/shot-list` });
}

test.each(["Dialogue of shot 01, empty", "Shot, Takes 2"])(
  "a cell without visible text has the name %j",
  async (name) => {
    await openTable();

    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  },
);

test("a tablet shows no hint for the keys that only a browser reports", async () => {
  await openTable();

  expect(screen.getByText("saves and starts the next shot")).toBeOnTheScreen();
  expect(screen.queryByText("edits the rows above")).toBeNull();
});

test.each([
  [820, 0],
  [1180, 1],
])("at a width of %i, the entry row shows the scene's name %i times", async (width, expected) => {
  await openTable({ width });

  expect(screen.queryAllByText("12A The Pier")).toHaveLength(expected);
});
