import { buildItemLayouts, getRevealOffset } from "./list-layout";

test("buildItemLayouts stacks the rows below the header", () => {
  expect(buildItemLayouts([38, 58, 76], 80).map(({ offset }) => offset)).toEqual([80, 118, 176]);
});

test.each([
  ["aligns a row below the viewport with its bottom", 480, 138],
  ["aligns a row above the viewport with its top", 90, 90],
  ["leaves a visible row where it is", 200, null],
])("getRevealOffset %s", (_name, offset, expected) => {
  expect(getRevealOffset({ index: 0, offset, length: 58 }, { offset: 100, height: 400 })).toBe(
    expected,
  );
});
