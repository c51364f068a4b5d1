import type { CallSheet } from "@/lib/api/types";
import { getCurrentWeather, type SunTimes, type Weather } from "@/lib/call-sheets/conditions";
import type { Forecast } from "@/lib/call-sheets/queries";

/** Why a sheet's weather is missing or not up to date. */
export type WeatherStatus =
  | "incomplete"
  | "loading"
  | "offline"
  | "notYetAvailable"
  | "past"
  | "notConfigured"
  | "failed"
  | "outdated";

export type Conditions = {
  weather: Weather | null;
  sunTimes: SunTimes | null;
  timeZone: string;
  status: WeatherStatus | null;
};

type WeatherState = {
  sheet: CallSheet;
  date: string | null;
  today: string;
  forecast: Forecast | undefined;
  isOnline: boolean;
  hasRequestFailed: boolean;
};

/** Returns null when there is nothing to say beside the weather itself. */
export function getWeatherStatus(state: WeatherState): WeatherStatus | null {
  const { sheet, date, today, forecast, isOnline } = state;
  const hasWeather = getCurrentWeather(sheet, date) !== null;
  const hasFailed = isOnline && (state.hasRequestFailed || forecast?.status === "failed");

  if (sheet.isWeatherManual) return hasWeather ? null : "outdated";
  if (date === null || sheet.lat === null) return "incomplete";
  if (hasFailed) return "failed";
  if (hasWeather) return null;
  if (forecast?.status === "not_configured") return "notConfigured";
  if (forecast?.status === "unavailable") return date < today ? "past" : "notYetAvailable";
  return isOnline ? "loading" : "offline";
}
