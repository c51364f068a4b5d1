import { manualWeatherSchema, temperatureInputSchema } from "@/lib/call-sheets/fields";

test.each([
  ["-3", -3],
  ["−3", -3],
  ["4,5", 4.5],
  ["１８℃", 18],
  [" ", null],
])("the temperature %j is %j", (text, expected) => {
  expect(temperatureInputSchema.parse(text)).toBe(expected);
});

test.each(["warm", "61", "-91", "1e1"])("the temperature %j is invalid", (text) => {
  expect(temperatureInputSchema.safeParse(text).success).toBe(false);
});

test("the maximum temperature cannot be below the minimum", () => {
  const result = manualWeatherSchema.safeParse({
    weatherSummary: "",
    tempMinC: "9",
    tempMaxC: "2",
  });

  expect(result.error.issues[0].path).toEqual(["tempMaxC"]);
});
