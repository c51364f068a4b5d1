import { DEFAULT_SHEET_VALUES } from "@/lib/call-sheets/fields";
import { getWeatherStatus } from "@/lib/call-sheets/weather-status";

const SHEET = { ...DEFAULT_SHEET_VALUES, lat: 50.8, lng: -1.1 };
const FILLED_SHEET = { ...SHEET, weatherKey: "2027-05-14|50.8|-1.1" };
const STATE = {
  sheet: SHEET,
  date: "2027-05-14",
  today: "2027-05-01",
  forecast: undefined,
  isOnline: true,
  hasRequestFailed: false,
};

test.each([
  ["loading", {}],
  ["incomplete", { date: null }],
  ["incomplete", { sheet: DEFAULT_SHEET_VALUES }],
  ["offline", { isOnline: false, hasRequestFailed: true }],
  ["notYetAvailable", { forecast: { status: "unavailable" } }],
  ["past", { forecast: { status: "unavailable" }, today: "2027-05-15" }],
  ["notConfigured", { forecast: { status: "not_configured" } }],
  ["failed", { hasRequestFailed: true }],
  ["failed", { sheet: FILLED_SHEET, forecast: { status: "failed" } }],
  ["outdated", { sheet: { ...FILLED_SHEET, isWeatherManual: true }, date: "2027-05-15" }],
  [null, { sheet: FILLED_SHEET, isOnline: false }],
  [null, { sheet: { ...FILLED_SHEET, isWeatherManual: true }, forecast: { status: "failed" } }],
])("case %# has the status %s", (expected, overrides) => {
  expect(getWeatherStatus({ ...STATE, ...overrides })).toBe(expected);
});
