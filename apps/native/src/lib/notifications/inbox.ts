import type { InfiniteData } from "@tanstack/react-query";

import type { Schemas } from "@/lib/api/types";

export type InboxPage = Schemas["InboxPage"];
export type Notification = Schemas["Notification"];
export type InboxData = InfiniteData<InboxPage, string | undefined>;

/** `createdUntil` selects everything up to a time, so a mention that the user has not seen stays unread. */
export type ReadSelection = { ids: string[] } | { createdUntil: string };

export type InboxRow =
  | { type: "header"; key: "unread" | "read" }
  | {
      type: "notification";
      key: string;
      notification: Notification;
      isFirst: boolean;
      isLast: boolean;
    };

export function getNotifications(inbox: InboxData | undefined): Notification[] {
  return inbox?.pages.flatMap(({ results }) => results) ?? [];
}

export function getUnreadCount(inbox: InboxData | undefined): number {
  return inbox?.pages[0]?.unreadCount ?? 0;
}

/** Returns the Inbox as the server will report it once `selection` is read. */
export function applyRead(inbox: InboxData, selection: ReadSelection): InboxData {
  const isSelected = ({ id, createdAt }: Notification) =>
    "ids" in selection
      ? selection.ids.includes(id)
      : Date.parse(createdAt) <= Date.parse(selection.createdUntil);
  const unread = getNotifications(inbox).filter(({ isRead }) => !isRead);
  const selectedCount = unread.filter(isSelected).length;
  // A time also selects every notification on the older pages that are not loaded.
  const unreadCount = ("ids" in selection ? getUnreadCount(inbox) : unread.length) - selectedCount;

  return {
    ...inbox,
    pages: inbox.pages.map((page) => ({
      ...page,
      unreadCount,
      results: page.results.map((item) => (isSelected(item) ? { ...item, isRead: true } : item)),
    })),
  };
}

/** Lists the unread notifications, then the read ones, each group under its header. */
export function getInboxRows(notifications: readonly Notification[]): InboxRow[] {
  return (["unread", "read"] as const).flatMap((key): InboxRow[] => {
    const group = notifications.filter(({ isRead }) => isRead === (key === "read"));
    if (group.length === 0) return [];
    return [
      { type: "header", key },
      ...group.map((notification, index) => ({
        type: "notification" as const,
        key: notification.id,
        notification,
        isFirst: index === 0,
        isLast: index === group.length - 1,
      })),
    ];
  });
}
