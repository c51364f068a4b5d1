import * as Notifications from "expo-notifications";

import type { Push } from "@/lib/push/push";

export const subscribeToTaps: Push["subscribeToTaps"] = (listener) => {
  const handleResponse = (response: Notifications.NotificationResponse) => {
    // The native module keeps the last response, and would replay it to the next subscriber.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  };

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
};

export const setBadgeCount: Push["setBadgeCount"] = async (count) => {
  await Notifications.setBadgeCountAsync(count);
};
