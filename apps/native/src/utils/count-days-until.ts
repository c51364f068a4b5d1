const DAY_MS = 86_400_000;
// Without it, a device clock that is seconds behind the server's shows a new 7-day period as 8.
const CLOCK_TOLERANCE_MS = 3_600_000;

/** Counts the started days from `now` until the ISO `timestamp`. The result is at least 1. */
export function countDaysUntil(timestamp: string, now = Date.now()): number {
  return Math.max(Math.ceil((Date.parse(timestamp) - now - CLOCK_TOLERANCE_MS) / DAY_MS), 1);
}
