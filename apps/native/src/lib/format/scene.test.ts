import { formatSceneName, formatSceneTitle } from "./scene";

test.each([
  [{ number: "1", name: "The Pier" }, "Scene 1 · The Pier"],
  [{ number: "1", name: "" }, "Scene 1"],
  [null, "No scene"],
])("formats the title of %j", (scene, expected) => {
  expect(formatSceneTitle(scene, "en")).toBe(expected);
});

test.each([
  [{ number: "1", name: "The Pier" }, "The Pier"],
  [{ number: "1", name: "" }, "Scene 1"],
  [null, "No scene"],
])("formats the name of %j", (scene, expected) => {
  expect(formatSceneName(scene, "en")).toBe(expected);
});
