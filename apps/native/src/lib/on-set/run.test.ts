import { EMPTY_FILTER, getDefaultFilter, getRunShots, NO_SCENE, removeStaleIds } from "./run";

const schedule = {
  days: [
    { id: "day-1", date: "2027-05-14" },
    { id: "day-2", date: "2027-05-15" },
    { id: "empty-day", date: "2027-05-16" },
  ],
  scenes: [
    { id: "unscheduled", shootDayId: null },
    { id: "pier", shootDayId: "day-2" },
    { id: "deck", shootDayId: "day-1" },
  ],
  shots: [
    { id: "loose", sceneId: null, status: "ready" },
    { id: "pier-1", sceneId: "pier", status: "ready" },
    { id: "deck-1", sceneId: "deck", status: "ready" },
    { id: "pier-2", sceneId: "pier", status: "ready" },
    { id: "later", sceneId: "unscheduled", status: "ready" },
    { id: "orphan", sceneId: "deleted-scene", status: "ready" },
  ],
};

function getRunIds(filter) {
  return getRunShots(schedule, { ...EMPTY_FILTER, ...filter }).map((shot) => shot.id);
}

test("the run follows the days, then unscheduled scenes, then shots without a scene", () => {
  expect(getRunIds({})).toEqual(["deck-1", "pier-1", "pier-2", "later", "loose", "orphan"]);
});

test("a day filter keeps that day's scenes", () => {
  expect(getRunIds({ dayId: "day-2" })).toEqual(["pier-1", "pier-2"]);
});

test("the NO_SCENE filter includes shots whose scene was deleted", () => {
  expect(getRunIds({ sceneId: NO_SCENE })).toEqual(["loose", "orphan"]);
});

test.each([
  ["2027-05-15", "day-2"],
  ["2027-05-16", null],
  ["2027-06-01", null],
])("on %s the default day is %s", (today, expected) => {
  expect(getDefaultFilter(schedule, today).dayId).toBe(expected);
});

test("a filter on a deleted day keeps its scene", () => {
  expect(removeStaleIds(schedule, { dayId: "deleted-day", sceneId: "pier" })).toEqual({
    dayId: null,
    sceneId: "pier",
  });
});

test("a scene outside the selected day is cleared", () => {
  expect(removeStaleIds(schedule, { dayId: "day-1", sceneId: "pier" }).sceneId).toBeNull();
});
