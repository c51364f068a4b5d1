// Fast Refresh re-evaluates this module when a route is added, so it must have no side effects.
export const routes = require.context("./app");

/** A phone's bundle holds every route: see routes.web.ts. */
export function preloadRoutes(): void {}
