const PROTECTED_URL_PATTERN =
  /^(?:https?:\/\/[^/]+\/|takeboard:\/\/\/?)(projects\/.+|inbox|me|unsynced-changes)$/;

/** Returns the path and query of `url` when it opens a screen that needs a session. */
export function getProtectedPath(url: string | null): string | null {
  const path = url?.match(PROTECTED_URL_PATTERN)?.[1];
  return path ? `/${path}` : null;
}
