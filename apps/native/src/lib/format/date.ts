import { i18n } from "@/lib/i18n";

// Every function takes `language`, because the React Compiler would cache a result that read it
// from a global.

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const DATE_STYLES = {
  short: { weekday: "short", month: "short", day: "numeric" },
  medium: { year: "numeric", month: "short", day: "numeric" },
  long: { weekday: "long", year: "numeric", month: "long", day: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** Returns the device's calendar date at `instant` as "YYYY-MM-DD". */
export function toWallClockDate(instant: Date): string {
  const month = padTwoDigits(instant.getMonth() + 1);
  return `${instant.getFullYear()}-${month}-${padTwoDigits(instant.getDate())}`;
}

/** Returns the device's time of day at `instant` as "HH:MM". */
export function toWallClockTime(instant: Date): string {
  return `${padTwoDigits(instant.getHours())}:${padTwoDigits(instant.getMinutes())}`;
}

/** Formats a "YYYY-MM-DD" date, which never shifts with the device's time zone. */
export function formatWallClockDate(
  date: string,
  language: string,
  style: DateStyle = "short",
): string {
  const format = new Intl.DateTimeFormat(language, { ...DATE_STYLES[style], timeZone: "UTC" });
  return format.format(new Date(`${date}T00:00:00Z`));
}

/** Formats the device's calendar date at an ISO `timestamp`. */
export function formatDate(
  timestamp: string,
  language: string,
  style: DateStyle = "medium",
): string {
  return formatWallClockDate(toWallClockDate(new Date(timestamp)), language, style);
}

/** Formats the device's date and time at `instant` with its UTC offset, for readers in other zones. */
export function formatInstant(instant: Date, language: string): string {
  const offsetMinutes = -instant.getTimezoneOffset();
  const hours = padTwoDigits(Math.floor(Math.abs(offsetMinutes) / 60));
  const minutes = padTwoDigits(Math.abs(offsetMinutes) % 60);
  const offset = `UTC${offsetMinutes < 0 ? "-" : "+"}${hours}:${minutes}`;
  return `${formatDate(instant.toISOString(), language)} ${toWallClockTime(instant)} (${offset})`;
}

/** Formats a past ISO `timestamp` as "Now", "16 min", "3 h", "Yesterday" or a date. */
export function formatRelativeTime(timestamp: string, language: string, now = new Date()): string {
  const t = i18n.getFixedT(language, "common");
  const instant = new Date(timestamp);
  const minutes = Math.floor((now.getTime() - instant.getTime()) / MINUTE_MS);
  const days = (Date.parse(toWallClockDate(now)) - Date.parse(toWallClockDate(instant))) / DAY_MS;

  if (minutes < 1) return t("time.now");
  if (minutes < 60) return t("time.minutes", { minutes });
  if (days === 0) return t("time.hours", { hours: Math.floor(minutes / 60) });
  if (days === 1) return t("time.yesterday");
  const isCurrentYear = instant.getFullYear() === now.getFullYear();
  return formatDate(timestamp, language, isCurrentYear ? "short" : "medium");
}
