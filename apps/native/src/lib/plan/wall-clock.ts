// Dates ("YYYY-MM-DD") and times ("HH:MM") have no time zone. UTC only serves their arithmetic.

const DAY_MS = 86_400_000;
const MINUTES_PER_DAY = 1440;

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function toMinutes(time: string): number {
  const [hours, minutes] = time.split(":");
  return Number(hours) * 60 + Number(minutes);
}

/** Wraps around midnight. */
export function addMinutes(time: string, minuteCount: number): string {
  return new Date((toMinutes(time) + minuteCount) * 60_000).toISOString().slice(11, 16);
}

/** Returns the minutes from `start` to the next `end`, from 0 to 1439. */
export function getMinutesUntil(start: string, end: string): number {
  return (toMinutes(end) - toMinutes(start) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns the shorter way from `start` to `end` in minutes: 23:30 to 00:15 is 45. */
export function getMinuteOffset(start: string, end: string): number {
  const minuteCount = getMinutesUntil(start, end);
  return minuteCount > MINUTES_PER_DAY / 2 ? minuteCount - MINUTES_PER_DAY : minuteCount;
}
