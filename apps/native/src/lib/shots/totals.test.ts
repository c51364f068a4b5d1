import { calculateTotals } from "@/lib/shots/totals";

test("dropped shots count toward neither the duration nor the progress", () => {
  const shots = [
    { status: "shot", durationSec: 4.5 },
    { status: "ready", durationSec: 3 },
    { status: "dropped", durationSec: 10 },
  ];

  expect(calculateTotals(shots)).toEqual({
    durationSec: 7.5,
    shotCount: 2,
    completedShotCount: 1,
    remainingCount: 1,
    droppedCount: 1,
    progress: 0.5,
  });
});

test("progress is 0 when every shot is dropped", () => {
  expect(calculateTotals([{ status: "dropped", durationSec: 3 }]).progress).toBe(0);
});

test("durations sum without floating-point error", () => {
  expect(calculateTotals(Array(3).fill({ status: "ready", durationSec: 0.7 })).durationSec).toBe(
    2.1,
  );
});
