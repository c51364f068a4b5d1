import type { CallSheet } from "@/lib/api/types";
import { createSunKey, createWeatherKey, getCurrentWeather } from "@/lib/call-sheets/conditions";
import type { SheetValues } from "@/lib/call-sheets/fields";
import type { Forecast } from "@/lib/call-sheets/queries";

export const WEATHER_MAX_AGE_MS = 30 * 60_000;

type ForecastInput = { sheet: CallSheet; date: string | null; forecast: Forecast };

function getSunChanges({ sheet, date, forecast }: ForecastInput): Partial<SheetValues> {
  const { timeZone, sunrise, sunset, dayType } = forecast;
  const sunKey = createSunKey({ ...sheet, date, timeZone });
  return {
    ...(timeZone !== sheet.timeZone && { timeZone }),
    ...(sunKey !== sheet.sunKey && { sunrise, sunset, dayType, sunKey }),
  };
}

function getWeatherChanges({ sheet, date, forecast }: ForecastInput): Partial<SheetValues> {
  if (!forecast.weather || sheet.isWeatherManual) return {};

  const storedAgeMs = Date.parse(forecast.fetchedAt) - Date.parse(sheet.weatherFetchedAt ?? "");
  if (getCurrentWeather(sheet, date) && storedAgeMs < WEATHER_MAX_AGE_MS) return {};

  return {
    weatherSummary: forecast.weather.summary,
    tempMinC: forecast.weather.tempMinC,
    tempMaxC: forecast.weather.tempMaxC,
    weatherFetchedAt: forecast.fetchedAt,
    weatherKey: createWeatherKey({ ...sheet, date }),
  };
}

/** Returns the fields of `sheet` that `forecast`, fetched for its current target, replaces. */
export function getForecastChanges(input: ForecastInput): Partial<SheetValues> {
  return { ...getSunChanges(input), ...getWeatherChanges(input) };
}
