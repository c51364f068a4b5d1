import { Workbox } from "workbox-window";

/**
 * Installs the worker that `npm run build:web` generates, so that the app starts offline. An update
 * downloads in the background and applies at the next page load, when nothing is being typed.
 */
export function registerServiceWorker(): void {
  // Metro's development server generates no worker, and a page without HTTPS cannot have one.
  if (process.env.NODE_ENV !== "production" || !("serviceWorker" in navigator)) return;

  const workbox = new Workbox("/service-worker.js");
  workbox.addEventListener("waiting", ({ wasWaitingBeforeRegister }) => {
    if (!wasWaitingBeforeRegister) return;
    workbox.addEventListener("controlling", () => location.reload());
    workbox.messageSkipWaiting();
  });
  // Offline, registering and checking fail. The next page load or focus repeats them.
  workbox.register().then(
    (registration) =>
      window.addEventListener("focus", () => registration?.update().catch(() => {})),
    () => {},
  );
}
