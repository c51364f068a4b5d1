import { i18n } from "@/lib/i18n";

import { parseFieldText, parseShotNumber } from "./text-fields";

const t = i18n.getFixedT("en", "shots");

describe("parseFieldText", () => {
  test("counts code points, not UTF-16 units", () => {
    expect(parseFieldText("content", "𠮷".repeat(500), t).error).toBeUndefined();
  });

  test("reports the length of over-long text", () => {
    expect(parseFieldText("content", "𠮷".repeat(501), t).error).toBe(
      "Too long: 501 of 500 characters",
    );
  });

  test("clears the focal length for blank text", () => {
    expect(parseFieldText("focalLengthMm", " ", t).values).toEqual({ focalLengthMm: null });
  });

  test.each(["", "0.4", "601", "4.55", "long"])("rejects the duration %j", (text) => {
    expect(parseFieldText("durationSec", text, t).error).toMatch("0.5 to 600 seconds");
  });
});

describe("parseShotNumber", () => {
  test("normalizes width and case", () => {
    expect(parseShotNumber(" ０４ａ", ["04"], t).values).toEqual({ number: "04A" });
  });

  test.each([
    [" ", "A shot needs a number"],
    ["1234567", "A shot number has at most 6 digits"],
    ["04a", "Another shot is already 04A"],
  ])("rejects %j", (text, expected) => {
    expect(parseShotNumber(text, ["04A"], t).error).toBe(expected);
  });
});
