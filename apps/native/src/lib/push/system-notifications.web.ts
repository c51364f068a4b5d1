import type { Push } from "@/lib/push/push";

// expo-notifications reports no taps in a browser. A web push adapter opens the thread's URL from
// its service worker instead.
export const subscribeToTaps: Push["subscribeToTaps"] = () => () => {};

export const setBadgeCount: Push["setBadgeCount"] = async (count) => {
  // The Badging API exists only in secure contexts, and not in Firefox.
  await navigator.setAppBadge?.(count);
};
