import { formatDuration, formatRuntime, formatSceneDuration } from "@/lib/format/duration";

test("a duration keeps one decimal place", () => {
  expect(formatDuration(3)).toBe("3.0s");
});

test.each([
  [0, "0:00.0"],
  [4.5, "0:04.5"],
  [59.96, "1:00.0"],
  [62, "1:02.0"],
  [3602, "1:00:02.0"],
])("a runtime of %d seconds is %s", (durationSec, expected) => {
  expect(formatRuntime(durationSec)).toBe(expected);
});

test.each([
  [59.9, "59.9s"],
  [60, "1:00.0"],
  [2398, "39:58.0"],
])("a scene of %d seconds is %s", (durationSec, expected) => {
  expect(formatSceneDuration(durationSec)).toBe(expected);
});
