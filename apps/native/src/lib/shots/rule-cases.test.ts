import { formatPositionNumber, getInsertedNumber } from "@/lib/shots/numbering";
import { getSortIndexes } from "@/lib/shots/ordering";
import { applyStatusRules, getTakesAfterDelta } from "@/lib/shots/status";

import numberingCases from "../../../../../rule-cases/numbering.json";
import orderingCases from "../../../../../rule-cases/ordering.json";
import statusCases from "../../../../../rule-cases/status.json";

test.each(statusCases.edit)("status: $name", ({ shot, values, expected }) => {
  expect(applyStatusRules({ ...shot, ...values })).toMatchObject(expected);
});

test.each(statusCases.takes)("takes: $name", ({ shot, delta, expected }) => {
  expect(getTakesAfterDelta(shot, delta)).toBe(expected);
});

test.each(orderingCases.position)("ordering: $name", ({ rows, id, afterId, expected }) => {
  expect(Object.fromEntries(getSortIndexes(rows, id, afterId))).toEqual(expected);
});

test.each(numberingCases.position)("position number: $name", ({ index, expected }) => {
  expect(formatPositionNumber(index)).toBe(expected);
});

test.each(numberingCases.insert)("locked number: $name", ({ expected, ...neighbors }) => {
  expect(getInsertedNumber(neighbors)).toBe(expected);
});
