import { countDaysUntil } from "@/utils/count-days-until";

test.each([
  ["2027-05-08T12:00:00Z", 7],
  ["2027-05-08T12:00:30Z", 7],
  ["2027-05-07T18:00:00Z", 7],
  ["2027-05-01T12:01:00Z", 1],
  ["2027-04-30T12:00:00Z", 1],
])("counts the days from noon on 1 May until %s as %d", (timestamp, expected) => {
  expect(countDaysUntil(timestamp, Date.parse("2027-05-01T12:00:00Z"))).toBe(expected);
});
