import { durationInputSchema, focalLengthInputSchema, shotValuesSchema } from "@/lib/shots/fields";

test.each(["4.5", "4,5", "4.5s", " 4.5 s ", "４．５", "4。5秒"])(
  "the duration %j is 4.5",
  (text) => {
    expect(durationInputSchema.parse(text)).toBe(4.5);
  },
);

test.each(["", "abc", "0.4", "600.1", "4.55", "-1", "1e2"])(
  "the duration %j is refused",
  (text) => {
    expect(durationInputSchema.safeParse(text).success).toBe(false);
  },
);

test("every tenth of a second in range is accepted", () => {
  const durations = Array.from({ length: 5996 }, (_, index) => ((index + 5) / 10).toFixed(1));

  expect(durations.filter((text) => !durationInputSchema.safeParse(text).success)).toEqual([]);
});

test.each([
  ["35mm", 35],
  ["８５", 85],
  ["", null],
])("the focal length %j is %j", (text, expected) => {
  expect(focalLengthInputSchema.parse(text)).toBe(expected);
});

test.each(["7", "801", "35.5", "wide"])("the focal length %j is refused", (text) => {
  expect(focalLengthInputSchema.safeParse(text).success).toBe(false);
});

test("the content limit counts code points", () => {
  const schema = shotValuesSchema.shape.content;

  expect(schema.safeParse("🎬".repeat(500)).success).toBe(true);
  expect(schema.safeParse("🎬".repeat(501)).success).toBe(false);
});
