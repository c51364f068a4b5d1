import { createLazyRoute } from "@/components/navigation/lazy-route";

// Fast Refresh re-evaluates this module when a route is added, so it must have no side effects.

// Metro needs literal patterns, and the second is the negation of the first. The entry bundle holds
// the layouts, whose settings the router reads at start, and the screens that a visit starts on.
const entryRoutes = require.context(
  "./app",
  true,
  /(_layout|\+not-found|index|shot-list|share\/\[token\])\.tsx$/,
);
const lazyRoutes = require.context(
  "./app",
  true,
  /^(?!.*(_layout|\+not-found|index|shot-list|share\/\[token\])\.tsx$).*\.tsx$/,
  "lazy",
);

const lazyModules = new Map(
  lazyRoutes.keys().map((key) => [key, createLazyRoute(() => lazyRoutes(key))]),
);

const splitRoutes = Object.assign((key: string) => lazyModules.get(key) ?? entryRoutes(key), {
  id: entryRoutes.id,
  resolve: entryRoutes.resolve,
  keys: () => [...entryRoutes.keys(), ...lazyModules.keys()].sort(),
});

// Metro's development server repeats shared modules in each chunk, about 50 MB in all.
export const routes = __DEV__ ? require.context("./app") : splitRoutes;

/**
 * Loads every route's chunk after the page, so that navigation does not wait for one and works
 * offline without a service worker. A client's storyboard leads to no other route.
 */
export function preloadRoutes(): void {
  if (__DEV__ || window.location.pathname.startsWith("/share/")) return;
  window.addEventListener("load", () => {
    // A route whose chunk fails here requests it again when it opens.
    void Promise.allSettled(Array.from(lazyModules.values(), (route) => route.load()));
  });
}
