import * as Notifications from "expo-notifications";

import type { PushPermission } from "@/lib/push/push";
import { subscribeToTaps } from "@/lib/push/system-notifications";

import type { PushDisplay } from "./types";

// The defaultChannel of app.config.ts.
const CHANNEL_ID = "mentions";

function toPushPermission(response: Notifications.NotificationPermissionsStatus): PushPermission {
  if (response.granted) return "granted";
  // Android reports "denied" before the first prompt too.
  return response.canAskAgain ? "undetermined" : "denied";
}

// Android 13 shows its permission prompt only once the app has a channel. iOS ignores the call.
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Mentions",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Shows messages as local notifications, which stay in the tray and launch the app as remote ones do. */
export const pushDisplay: PushDisplay = {
  subscribeToTaps,
  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => {
    await createChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },
  showMessage: async ({ id, title, body, data }) => {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data },
      trigger: { channelId: CHANNEL_ID },
    });
  },
};
