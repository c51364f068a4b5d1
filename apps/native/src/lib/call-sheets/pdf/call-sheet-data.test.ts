import { getCallSheetData } from "@/lib/call-sheets/pdf/call-sheet-data";

function getData({ generalCall = "08:00", ...rows }) {
  const snapshot = {
    shootDays: [{ id: "day" }],
    callSheets: [{ id: "day", generalCall }],
    scenes: [{ id: "scene", shootDayId: "day" }],
    shots: [],
    crewCalls: [],
    ...rows,
  };
  return getCallSheetData({ snapshot, dayId: "day" });
}

test.each([
  ["08:00", ["05:30", "08:00", "22:00"]],
  ["22:00", ["20:00", "23:00", "00:30"]],
])("with a general call at %s, the crew is listed as %j", (generalCall, expected) => {
  const crewCalls = expected.toReversed().map((callTime) => ({ callSheetId: "day", callTime }));

  expect(getData({ generalCall, crewCalls }).crew.map(({ callTime }) => callTime)).toEqual(
    expected,
  );
});

test("dropped shots and the shots of other days are left out", () => {
  const shots = [
    { id: "kept", sceneId: "scene", status: "ready" },
    { id: "dropped", sceneId: "scene", status: "dropped" },
    { id: "other-day", sceneId: "other-scene", status: "ready" },
  ];

  expect(getData({ shots }).shots.map(({ id }) => id)).toEqual(["kept"]);
});

test("shots beyond the strip's limit are counted", () => {
  const shots = Array.from({ length: 50 }, () => ({ sceneId: "scene", status: "ready" }));

  expect(getData({ shots })).toMatchObject({ shots: { length: 42 }, omittedShotCount: 8 });
});
