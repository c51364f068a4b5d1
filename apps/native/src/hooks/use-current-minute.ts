import { useEffect, useState } from "react";

const MINUTE_MS = 60_000;

/** Returns the current time, updated once a minute, for relative times that stay on screen. */
export function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    // A hidden tab has no effects, so the update can be overdue when the tab is shown again.
    const delayMs = Math.max(now.getTime() + MINUTE_MS - Date.now(), 0);
    const timer = setTimeout(() => setNow(new Date()), delayMs);
    return () => clearTimeout(timer);
  }, [now]);

  return now;
}
