import { getAdjacentCell } from "./cell-navigation";

test.each([
  ["a", "content", "down", { shotId: "b", column: "content" }],
  ["a", "content", "right", { shotId: "a", column: "shotSize" }],
  ["a", "status", "next", { shotId: "b", column: "number" }],
  ["b", "number", "previous", { shotId: "a", column: "status" }],
  ["a", "status", "right", null],
  ["b", "number", "left", null],
  ["a", "content", "up", null],
  ["b", "status", "next", null],
] as const)("from %s %s, %s gives %j", (shotId, column, direction, expected) => {
  expect(getAdjacentCell(["a", "b"], { shotId, column }, direction)).toEqual(expected);
});
