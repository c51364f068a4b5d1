import { getDayHeading } from "@/lib/comments/day-heading";

const now = new Date(2026, 4, 14, 9);
const createComment = (day, hour = 8) => ({
  createdAt: new Date(2026, 4, day, hour).toISOString(),
});

test.each([
  { case: "a thread that starts today", day: 14, previousDay: null, expected: null },
  { case: "a second comment of a day", day: 12, previousDay: 12, expected: null },
  { case: "today after an earlier day", day: 14, previousDay: 12, expected: "Today" },
  { case: "yesterday", day: 13, previousDay: null, expected: "Yesterday" },
  { case: "an earlier day", day: 12, previousDay: null, expected: "May 12, 2026" },
])("$case has the heading $expected", ({ day, previousDay, expected }) => {
  const previousComment = previousDay ? createComment(previousDay, 1) : undefined;

  expect(getDayHeading(createComment(day), previousComment, "en", now)).toBe(expected);
});
