import type { CallSheet } from "@/lib/api/types";

/** What weather and sun times depend on. A null `date` or location has neither. */
export type Target = Pick<CallSheet, "lat" | "lng" | "timeZone"> & { date: string | null };

export type Weather = Pick<
  CallSheet,
  "weatherSummary" | "tempMinC" | "tempMaxC" | "isWeatherManual" | "weatherFetchedAt"
>;
export type SunTimes = Pick<CallSheet, "sunrise" | "sunset" | "dayType">;

// The date and the location are edited independently, possibly offline. Stored values therefore
// carry the key of their target, and count only while it matches.

export function createWeatherKey({ date, lat, lng }: Omit<Target, "timeZone">): string {
  return [date, lat, lng].join("|");
}

export function createSunKey(target: Target): string {
  return `${createWeatherKey(target)}|${target.timeZone}`;
}

/** Returns the weather of `sheet`, unless it is for another date or location. */
export function getCurrentWeather(sheet: CallSheet, date: string | null): Weather | null {
  return sheet.weatherKey === createWeatherKey({ ...sheet, date }) ? sheet : null;
}

/** Returns the sun times of `sheet`, unless they are for another date, location or time zone. */
export function getCurrentSunTimes(sheet: CallSheet, date: string | null): SunTimes | null {
  return sheet.sunKey === createSunKey({ ...sheet, date }) ? sheet : null;
}
