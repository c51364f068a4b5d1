import { buildListItems } from "./list-items";
import { getDragTarget, getStepAnchor } from "./move-target";

const shots = [
  { id: "a", sceneId: "pier", dialogue: "" },
  { id: "b", sceneId: "pier", dialogue: "" },
  { id: "c", sceneId: "deck", dialogue: "" },
  { id: "d", sceneId: "deck", dialogue: "" },
];

describe("getDragTarget under scene headers", () => {
  // Indexes: 0 pier, 1 a, 2 b, 3 deck, 4 c, 5 d.
  const items = buildListItems(shots, true);

  test.each([
    ["within its scene", 1, 2, { afterShotId: "b", sceneId: "pier" }],
    ["under the next header", 1, 3, { afterShotId: "b", sceneId: "deck" }],
    ["above its own header", 4, 3, { afterShotId: "b", sceneId: "pier" }],
    ["under the first header", 5, 1, { afterShotId: null, sceneId: "pier" }],
    ["above every header", 5, 0, { afterShotId: null, sceneId: "deck" }],
    ["to the end", 1, 5, { afterShotId: "d", sceneId: "deck" }],
  ])("%s", (_name, from, to, expected) => {
    expect(getDragTarget(items, from, to)).toEqual(expected);
  });
});

describe("getDragTarget in the table", () => {
  const items = buildListItems(shots, false);

  test("keeps the scene of a row that moves to the top of it", () => {
    expect(getDragTarget(items, 3, 2)).toEqual({ afterShotId: "b", sceneId: "deck" });
  });

  test("gives a row the scene that it is dropped into", () => {
    expect(getDragTarget(items, 3, 1)).toEqual({ afterShotId: "a", sceneId: "pier" });
  });
});

test.each([
  ["a", -1, undefined],
  ["b", -1, null],
  ["c", -1, "a"],
  ["b", 1, "c"],
  ["c", 1, undefined],
] as const)("getStepAnchor moves %s by %i after %s", (id, step, expected) => {
  expect(getStepAnchor(["a", "b", "c"], id, step)).toBe(expected);
});
