import { getCurrentSunTimes, getCurrentWeather } from "@/lib/call-sheets/conditions";
import { DEFAULT_SHEET_VALUES } from "@/lib/call-sheets/fields";
import { getForecastChanges } from "@/lib/call-sheets/forecast-changes";

const DATE = "2027-05-14";
const FORECAST = {
  timeZone: "Europe/London",
  sunrise: "05:16",
  sunset: "20:46",
  dayType: "normal",
  status: "available",
  weather: { summary: "clear", tempMinC: 12, tempMaxC: 18 },
  fetchedAt: "2027-05-13T09:00:00Z",
};
const RAIN = { summary: "rain", tempMinC: 9, tempMaxC: 11 };

function applyForecast(sheet, overrides = {}) {
  const forecast = { ...FORECAST, ...overrides };
  return { ...sheet, ...getForecastChanges({ sheet, date: DATE, forecast }) };
}

const createFilledSheet = () => applyForecast({ ...DEFAULT_SHEET_VALUES, lat: 50.8, lng: -1.1 });

test("a forecast fills the time zone, the weather and the sun times", () => {
  const sheet = createFilledSheet();

  expect(sheet.timeZone).toBe("Europe/London");
  expect(getCurrentWeather(sheet, DATE)).toMatchObject({ weatherSummary: "clear", tempMaxC: 18 });
  expect(getCurrentSunTimes(sheet, DATE)).toMatchObject({ sunrise: "05:16", sunset: "20:46" });
});

test("a fresh sheet needs no write", () => {
  const forecast = { ...FORECAST, fetchedAt: "2027-05-13T09:10:00Z" };

  expect(getForecastChanges({ sheet: createFilledSheet(), date: DATE, forecast })).toEqual({});
});

test("stale weather is replaced", () => {
  const sheet = applyForecast(createFilledSheet(), {
    weather: RAIN,
    fetchedAt: "2027-05-13T12:00Z",
  });

  expect(sheet.weatherSummary).toBe("rain");
});

test("an older forecast never replaces a newer one", () => {
  const sheet = applyForecast(createFilledSheet(), {
    weather: RAIN,
    fetchedAt: "2027-05-13T06:00Z",
  });

  expect(sheet.weatherSummary).toBe("clear");
});

test("manual weather is never replaced", () => {
  const manualSheet = { ...createFilledSheet(), weatherSummary: "Sea mist", isWeatherManual: true };

  expect(applyForecast(manualSheet, { fetchedAt: "2027-05-14T06:00Z" })).toEqual(manualSheet);
});

test("a provider error keeps the last weather", () => {
  const sheet = applyForecast(createFilledSheet(), { status: "failed", weather: null });

  expect(getCurrentWeather(sheet, DATE).weatherSummary).toBe("clear");
});

test.each([
  ["date", {}, "2027-05-15"],
  ["location", { lat: 51.5 }, DATE],
])("nothing is current after the %s changes", (_field, changes, date) => {
  const sheet = { ...createFilledSheet(), ...changes };

  expect(getCurrentWeather(sheet, date)).toBeNull();
  expect(getCurrentSunTimes(sheet, date)).toBeNull();
});

test("a new time zone invalidates the sun times only", () => {
  const sheet = { ...createFilledSheet(), timeZone: "Europe/Paris" };

  expect(getCurrentWeather(sheet, DATE)).not.toBeNull();
  expect(getCurrentSunTimes(sheet, DATE)).toBeNull();
});
