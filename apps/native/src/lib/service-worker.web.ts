/**
 * Installs the worker that `npm run build:web` generates, so that the app starts offline. An update
 * downloads in the background and applies once every window has closed: a forced reload could
 * discard typed text, and an open window still loads chunks from its own version's cache.
 */
export function registerServiceWorker(): void {
  // Metro's development server generates no worker, and a page without HTTPS cannot have one.
  if (process.env.NODE_ENV !== "production" || !("serviceWorker" in navigator)) return;

  const installOrUpdate = (): void => {
    navigator.serviceWorker
      .register("/service-worker.js")
      .then((registration) => registration.update())
      // Offline this fails, and the next focus repeats it.
      .catch(() => {});
  };
  window.addEventListener("load", installOrUpdate);
  window.addEventListener("focus", installOrUpdate);
}
