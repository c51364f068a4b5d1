/** The position is derived from a monotonic time, so late timers never accumulate as drift. */
export interface PlaybackClock {
  /** The position at `startedAt`, or the current position while paused. */
  offsetMs: number;
  /** A `performance.now()` value; null while paused. */
  startedAt: number | null;
}

/** Durations are multiples of 100 ms, so every cut falls on a tick. */
export const TICK_INTERVAL_MS = 100;

export function getClockPosition({ offsetMs, startedAt }: PlaybackClock, now: number): number {
  return startedAt === null ? offsetMs : offsetMs + now - startedAt;
}

export function getNextTickDelay(positionMs: number): number {
  return Math.ceil(TICK_INTERVAL_MS - (positionMs % TICK_INTERVAL_MS));
}
