import { buildPageRows, getPageColumnCount } from "./page-rows";

function describeRows(sceneIds, columnCount) {
  const scenes = [{ id: "pier" }, { id: "deck" }];
  const shots = sceneIds.map((sceneId, index) => ({ id: String(index), sceneId }));
  return buildPageRows({ scenes, shots }, columnCount).map((row) =>
    row.type === "heading" ? row.scene?.id : row.shots.map((shot) => shot.id),
  );
}

test("an intercut scene gets a heading each time it returns", () => {
  expect(describeRows(["pier", "deck", "pier"], 4)).toEqual([
    "pier",
    ["0"],
    "deck",
    ["1"],
    "pier",
    ["2"],
  ]);
});

test("a storyboard without scenes has only rows of columnCount cards", () => {
  expect(describeRows([null, null, null], 2)).toEqual([["0", "1"], ["2"]]);
});

test.each([
  [390, "16:9", 1],
  [390, "9:16", 2],
  [820, "16:9", 3],
  [1440, "16:9", 4],
])("a %d pt page of %s frames has %d columns", (width, aspectRatio, expected) => {
  expect(getPageColumnCount(width, aspectRatio)).toBe(expected);
});
