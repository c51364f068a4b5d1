import { buildProgressTicks, findInitialShotId, findNextShotId, getPageIds } from "./pages";

function createShots(statuses) {
  return statuses.map((status, index) => ({ id: `shot-${index}`, sceneId: null, status }));
}

test.each([
  [["shot", "dropped", "draft", "ready"], "shot-2"],
  [["dropped", "shot", "shot"], "shot-1"],
  [["dropped"], undefined],
])("statuses %j open on %s", (statuses, expected) => {
  expect(findInitialShotId(createShots(statuses))).toBe(expected);
});

test("only the open one of the dropped shots has a page", () => {
  const shots = createShots(["dropped", "ready", "dropped"]);

  expect(getPageIds(shots, { shotId: "shot-2", index: 2 })).toEqual(["shot-1", "shot-2"]);
});

test("an open shot that left the run keeps its position", () => {
  const shots = createShots(["ready", "ready"]);

  expect(getPageIds(shots, { shotId: "deleted", index: 1 })).toEqual([
    "shot-0",
    "deleted",
    "shot-1",
  ]);
});

test.each([
  [["a", "d"], "d"],
  [["a", "b"], "a"],
  [["b"], undefined],
])("with %j remaining, the shot after b is %s", (remainingIds, expected) => {
  expect(findNextShotId(["a", "b", "c", "d"], 1, new Set(remainingIds))).toBe(expected);
});

test("ticks mark the completed shots and the open one", () => {
  expect(buildProgressTicks(createShots(["shot", "dropped", "ready"]), "shot-2", 10)).toEqual([
    { isCompleted: true, isCurrent: false },
    { isCompleted: false, isCurrent: true },
  ]);
});

test("5,000 shots merge into maxCount ticks", () => {
  const shots = createShots(Array(5000).fill("ready"));

  expect(buildProgressTicks(shots, "shot-0", 40)).toHaveLength(40);
});
