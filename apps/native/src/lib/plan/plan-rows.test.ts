import { createPlanRows, getSceneMove } from "@/lib/plan/plan-rows";
import { groupScenesByDay } from "@/lib/plan/scene-groups";

const DAYS = [{ id: "day1" }, { id: "day2" }, { id: "day3" }];
const SCENES = [
  { id: "a", shootDayId: "day1" },
  { id: "b", shootDayId: "day1" },
  { id: "c", shootDayId: "day2" },
  { id: "d", shootDayId: "deleted-day" },
];
const ROWS = createPlanRows(groupScenesByDay(DAYS, SCENES));

test("scenes follow their day, and those of a deleted day are unscheduled", () => {
  expect(ROWS.map((row) => row.key).join(" ")).toBe("day1 a b day2 c day3 unscheduled d");
});

test.each([
  ["below a scene of its day", 1, 2, { shootDayId: "day1", afterId: "b" }],
  ["to the start of another day", 1, 3, { shootDayId: "day2", afterId: "b" }],
  ["to an empty day", 1, 5, { shootDayId: "day3" }],
  ["to the end of the list", 1, 7, { shootDayId: null, afterId: "d" }],
  ["above the first header", 4, 0, { shootDayId: "day1", afterId: null }],
])("moves a scene %s", (_description, from, to, expected) => {
  expect(getSceneMove(ROWS, SCENES, { from, to })).toEqual({
    scene: ROWS[from].scene,
    ...expected,
  });
});
