import type { TFunction } from "i18next";

import type { CallSheet } from "@/lib/api/types";
import type { SunTimes, Weather } from "@/lib/call-sheets/conditions";
import { formatCoordinate, getCoordinate } from "@/lib/map/coordinate";
import callSheetStrings from "@/locales/en/call-sheets";

export type WeatherCode = keyof typeof callSheetStrings.weather.code;

export const NO_VALUE = "–";

/** A fetched summary is a code. A manual one is the user's text. */
export function isWeatherCode(summary: string): summary is WeatherCode {
  return Object.hasOwn(callSheetStrings.weather.code, summary);
}

export function formatWeatherSummary(summary: string, t: TFunction<"callSheets">): string {
  return isWeatherCode(summary) ? t(`weather.code.${summary}`) : summary;
}

/** Formats as "12–18°C" or "−3 to 2°C". Returns "" when neither temperature is set. */
export function formatTemperatures(
  { tempMinC, tempMaxC }: Weather,
  t: TFunction<"callSheets">,
): string {
  const values = [tempMinC, tempMaxC].filter((value) => value !== null).map(Math.round);
  if (values.length === 0) return "";
  // A dash beside a minus sign is ambiguous.
  const separator = values.some((value) => value < 0) ? t("weather.rangeSeparator") : "–";
  return `${values.join(separator).replaceAll("-", "−")}°C`;
}

export function formatSunset({ sunrise, sunset }: SunTimes, t: TFunction<"callSheets">): string {
  if (sunset === null) return NO_VALUE;
  return sunrise !== null && sunset < sunrise ? t("sun.nextDay", { time: sunset }) : sunset;
}

export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll("_", " ");
}

export function formatPlace(sheet: CallSheet, t: TFunction<"callSheets">): string {
  const pin = getCoordinate(sheet);
  return sheet.placeName || (pin ? formatCoordinate(pin) : t("location.none"));
}
