import { existsSync } from "node:fs";
import path from "node:path";

export const E2E_PORT = process.env.E2E_PORT ?? "8010";
export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${E2E_PORT}`;
export const API_URL = process.env.E2E_API_URL ?? APP_URL;

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: "en-US",
  // A service worker hides requests from `page.route`. The tests of the installed app allow it.
  serviceWorkers: "block",
} as const;

export const DESKTOP_OPTIONS = {
  viewport: { width: 1440, height: 900 },
  hasTouch: false,
  isMobile: false,
} as const;

/** Return CHROMIUM_PATH, or the first `chromium` on PATH, or undefined for Playwright's own build. */
export function findChromium(): string | undefined {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .map((directory) => path.join(directory, "chromium"));
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}
