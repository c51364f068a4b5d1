import { buildClips, buildSegments, findClipIndex, getRuntimeMs } from "./timeline";

function createShots(count, values = {}) {
  return Array.from({ length: count }, (_, index) => ({
    id: `shot-${index}`,
    durationSec: 3,
    status: "ready",
    ...values,
  }));
}

test("clips omit dropped shots", () => {
  const shots = createShots(3);
  shots[1].status = "dropped";

  expect(buildClips(shots).map((clip) => [clip.shot.id, clip.startMs])).toEqual([
    ["shot-0", 0],
    ["shot-2", 3000],
  ]);
});

test("the runtime of 5,000 fractional durations has no rounding error", () => {
  expect(getRuntimeMs(buildClips(createShots(5000, { durationSec: 1.1 })))).toBe(5_500_000);
});

test.each([
  [0, 0],
  [2999, 0],
  [3000, 1],
  [6000, 1],
])("position %d ms shows clip %d", (positionMs, expected) => {
  expect(findClipIndex(buildClips(createShots(2)), positionMs)).toBe(expected);
});

test("each shot has its own segment while they fit", () => {
  const shots = createShots(3);
  shots[1].durationSec = 0.5;

  const segments = buildSegments(buildClips(shots), 3);

  expect(segments.map((segment) => segment.durationMs)).toEqual([3000, 500, 3000]);
});

test("5,000 shots merge into maxCount segments that span the runtime", () => {
  const segments = buildSegments(buildClips(createShots(5000)), 20);

  expect(segments.map((segment) => segment.durationMs)).toEqual(Array(20).fill(750_000));
});

test("a merged segment has the least advanced status of its shots", () => {
  const shots = createShots(4, { status: "shot" });
  shots[3].status = "draft";

  const segments = buildSegments(buildClips(shots), 2);

  expect(segments.map((segment) => segment.status)).toEqual(["shot", "draft"]);
});
