import { formatSunset, formatTemperatures, formatWeatherSummary } from "@/lib/call-sheets/format";
import { i18n } from "@/lib/i18n";

const t = i18n.getFixedT("en", "callSheets");

test.each([
  [11.6, 18.2, "12–18°C"],
  [-3, 2, "−3 to 2°C"],
  [-0.2, 4, "0–4°C"],
  [null, 18, "18°C"],
  [null, null, ""],
])("temperatures %s and %s read %j", (tempMinC, tempMaxC, expected) => {
  expect(formatTemperatures({ tempMinC, tempMaxC }, t)).toBe(expected);
});

test("a weather code is translated", () => {
  expect(formatWeatherSummary("partly_cloudy", i18n.getFixedT("zh-Hant", "callSheets"))).toBe(
    "多雲",
  );
});

test("a manual summary stays as typed", () => {
  expect(formatWeatherSummary("Sea mist: $t(kind)", t)).toBe("Sea mist: $t(kind)");
});

test("a sunset after midnight is marked as the next day's", () => {
  expect(formatSunset({ sunrise: "02:55", sunset: "00:04" }, t)).toBe("00:04 +1");
});
