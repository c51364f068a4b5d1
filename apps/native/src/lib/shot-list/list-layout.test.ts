import {
  buildItemLayouts,
  findIndexAt,
  getMountedIndexes,
  getRevealOffset,
  getShiftedOffset,
} from "./list-layout";

const LAYOUTS = buildItemLayouts([40, 60, 80, 60, 60]);

test("buildItemLayouts stacks the rows", () => {
  expect(LAYOUTS.map(({ offset }) => offset)).toEqual([0, 40, 100, 180, 240]);
});

test.each([
  [-50, 0],
  [39, 0],
  [40, 1],
  [299, 4],
  [900, 4],
])("findIndexAt maps offset %d to row %d", (offset, expected) => {
  expect(findIndexAt(LAYOUTS, offset)).toBe(expected);
});

test.each([
  ["returns the rows in the viewport", -1, [1, 2]],
  ["adds a pinned row above it", 0, [0, 1, 2]],
  ["adds a pinned row below it", 4, [1, 2, 4]],
  ["lists a visible pinned row once", 2, [1, 2]],
])("getMountedIndexes %s", (_name, pinnedIndex, expected) => {
  expect(getMountedIndexes(LAYOUTS, { offset: 50, height: 100 }, pinnedIndex)).toEqual(expected);
});

test("getMountedIndexes returns nothing for an empty list", () => {
  expect(getMountedIndexes([], { offset: 0, height: 100 }, -1)).toEqual([]);
});

test.each([
  ["down", { from: 1, to: 3 }, [0, 180, 40, 120, 240]],
  ["up", { from: 2, to: 0 }, [80, 120, 0, 180, 240]],
])("getShiftedOffset makes room for a row dragged %s", (_name, move, expected) => {
  expect(LAYOUTS.map((_layout, index) => getShiftedOffset(LAYOUTS, index, move))).toEqual(expected);
});

test.each([
  ["aligns a row below the viewport with its bottom", 480, 138],
  ["aligns a row above the viewport with its top", 90, 90],
  ["leaves a visible row where it is", 200, null],
])("getRevealOffset %s", (_name, offset, expected) => {
  expect(getRevealOffset({ offset, length: 58 }, { offset: 100, height: 400 })).toBe(expected);
});
