import type { Push } from "@/lib/push/push";
import { setBadgeCount, subscribeToTaps } from "@/lib/push/system-notifications";

/** Push without a provider: it issues no token and never prompts. Mentions still reach the Inbox. */
export const unavailablePush: Push = {
  getPermission: async () => "unavailable",
  requestPermission: async () => "unavailable",
  register: async () => null,
  unregister: async () => {},
  subscribeToTaps,
  setBadgeCount,
};
