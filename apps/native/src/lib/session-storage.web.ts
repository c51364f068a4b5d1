const SESSION_KEY = "takeboard.session";

export function readStoredSession(): string | null {
  return localStorage.getItem(SESSION_KEY);
}

export function writeStoredSession(json: string): void {
  localStorage.setItem(SESSION_KEY, json);
}
