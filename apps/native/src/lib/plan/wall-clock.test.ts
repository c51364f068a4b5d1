import { addDays, addMinutes, getMinuteOffset } from "@/lib/plan/wall-clock";

test.each([
  ["2027-12-31", 1, "2028-01-01"],
  ["2028-02-28", 1, "2028-02-29"],
  ["2027-03-14", -1, "2027-03-13"],
])("%s plus %i days is %s", (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each([
  ["17:30", 45, "18:15"],
  ["23:30", 45, "00:15"],
  ["00:15", -30, "23:45"],
])("%s plus %i minutes is %s", (time, minuteCount, expected) => {
  expect(addMinutes(time, minuteCount)).toBe(expected);
});

test.each([
  ["08:00", "07:30", -30],
  ["23:30", "00:15", 45],
  ["00:15", "23:30", -45],
])("the offset from %s to %s is %i minutes", (start, end, expected) => {
  expect(getMinuteOffset(start, end)).toBe(expected);
});
