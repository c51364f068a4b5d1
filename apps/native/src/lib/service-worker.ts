/** Phones have the app installed already: see service-worker.web.ts. */
export function registerServiceWorker(): void {}
