import { useEffect, useState } from "react";

const MINUTE_MS = 60_000;

/** Returns the current time, updated once a minute, for relative times that stay on screen. */
export function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  return now;
}
