import { countNonBlankLines, getInsertedText } from "./pasted-text";

test.each([
  ["into an empty input", "", "One\nTwo", "One\nTwo"],
  ["after typed text", "Door", "DoorOne\nTwo", "One\nTwo"],
  ["inside typed text", "Do it", "Do One\nTwoit", "One\nTwo"],
  [
    "over a selection with the same first letters",
    "Door opens",
    "Door slams\nTwo",
    "Door slams\nTwo",
  ],
])("getInsertedText finds a paste %s", (_name, previousText, text, expected) => {
  expect(getInsertedText(previousText, text)).toBe(expected);
});

test("countNonBlankLines ignores blank and trailing lines", () => {
  expect(countNonBlankLines("One\r\n \r\nTwo\n")).toBe(2);
});
