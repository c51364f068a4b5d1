/** Formats seconds as "4.5s". */
export function formatDuration(durationSec: number): string {
  return `${durationSec.toFixed(1)}s`;
}

/** Formats seconds as "1:02.0", or as "1:00:02.0" from one hour. */
export function formatRuntime(durationSec: number): string {
  const tenths = Math.round(durationSec * 10);
  const hours = Math.floor(tenths / 36_000);
  const minutes = Math.floor(tenths / 600) % 60;
  const seconds = ((tenths % 600) / 10).toFixed(1).padStart(4, "0");
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, "0")}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Formats a scene's total as "16.0s", or as "1:02.0" from one minute. */
export function formatSceneDuration(durationSec: number): string {
  return durationSec < 60 ? formatDuration(durationSec) : formatRuntime(durationSec);
}
