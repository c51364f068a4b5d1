import {
  formatInstant,
  formatRelativeTime,
  formatWallClockDate,
  toWallClockDate,
} from "@/lib/format/date";

const NOW = new Date(2027, 4, 14, 12);

test("a wall-clock date is formatted in the given language", () => {
  expect(formatWallClockDate("2027-05-14", "en")).toBe("Fri, May 14");
  expect(formatWallClockDate("2027-05-14", "zh-Hans", "medium")).toBe("2027年5月14日");
});

test("the wall-clock date of an instant is the device's calendar date", () => {
  expect(toWallClockDate(new Date(2027, 0, 2, 23, 59))).toBe("2027-01-02");
});

test.each([
  [new Date(2027, 4, 14, 12, 5), "Now"],
  [new Date(2027, 4, 14, 11, 44), "16 min"],
  [new Date(2027, 4, 14, 9), "3 h"],
  [new Date(2027, 4, 13, 23), "Yesterday"],
  [new Date(2027, 4, 11), "Tue, May 11"],
  [new Date(2026, 4, 11), "May 11, 2026"],
])("%s is %s", (instant, expected) => {
  expect(formatRelativeTime(instant.toISOString(), "en", NOW)).toBe(expected);
});

test.each([
  [-480, "UTC+08:00"],
  [210, "UTC-03:30"],
  [0, "UTC+00:00"],
])("formatInstant labels a getTimezoneOffset of %i as %s", (offsetMinutes, expected) => {
  const instant = new Date(2026, 2, 14, 23, 5);
  instant.getTimezoneOffset = () => offsetMinutes;

  expect(formatInstant(instant, "en")).toBe(`Mar 14, 2026 23:05 (${expected})`);
});
