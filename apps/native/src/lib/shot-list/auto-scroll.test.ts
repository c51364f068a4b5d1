import { getAutoScrollStep } from "./auto-scroll";

test.each([
  ["is 0 between the edges", 300, 400, 0],
  ["grows toward the bottom edge", 300, 568, 10],
  ["is negative toward the top edge", 300, 32, -10],
  ["is limited beyond an edge", 300, 900, 20],
  ["is 0 for a row that was lifted at an edge and has not moved", 590, 590, 0],
])("getAutoScrollStep %s", (_name, startY, y, expected) => {
  expect(getAutoScrollStep(startY, y, 600)).toBe(expected);
});
