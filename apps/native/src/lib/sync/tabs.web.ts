/** Web Locks require a secure context: HTTPS or localhost. */
export async function runExclusive<T>(name: string, task: () => Promise<T>): Promise<T> {
  return navigator.locks.request(`takeboard.${name}`, task);
}

/** Calls `onStorageChange` when another tab writes the session or a queue. */
export function watchOtherTabs(onStorageChange: () => void): () => void {
  window.addEventListener("storage", onStorageChange);
  return () => window.removeEventListener("storage", onStorageChange);
}
