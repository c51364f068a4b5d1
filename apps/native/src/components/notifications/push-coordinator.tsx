import { useEffect } from "react";

import { useDeviceRegistration } from "@/hooks/use-device-registration";
import { useInboxEvents, useResendPendingReads } from "@/hooks/use-inbox";
import { useNotificationTaps } from "@/hooks/use-notification-taps";
import { useServices } from "@/hooks/use-services";
import { useUnreadCount } from "@/hooks/use-unread-count";

/** Runs the notification work that belongs to no screen. It is mounted signed in or not. */
export function PushCoordinator() {
  const { push } = useServices();
  const unreadCount = useUnreadCount();

  useDeviceRegistration();
  useNotificationTaps();
  useInboxEvents();
  useResendPendingReads();
  useEffect(() => {
    void push.setBadgeCount(unreadCount);
  }, [push, unreadCount]);

  return null;
}
