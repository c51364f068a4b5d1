import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { InboxPlaceholder } from "@/components/notifications/inbox-placeholder";
import { InboxSkeleton } from "@/components/notifications/inbox-skeleton";
import { NotificationRow } from "@/components/notifications/notification-row";
import { Section } from "@/components/ui/section";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { useInbox, useMarkRead } from "@/hooks/use-inbox";
import { useRefreshControl } from "@/hooks/use-refresh-control";
import { getThreadHref } from "@/lib/comments/thread-href";
import { getInboxRows, getNotifications, type Notification } from "@/lib/notifications/inbox";

export function InboxList({ header }: { header: ReactElement }) {
  const { t } = useTranslation("inbox");
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const now = useCurrentMinute();
  const { data, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useInbox();
  const markRead = useMarkRead();
  const refreshControl = useRefreshControl(refetch);

  const openNotification = (notification: Notification) => {
    router.push(getThreadHref(notification));
    if (!notification.isRead) markRead({ ids: [notification.id] });
  };

  return (
    <FlashList
      data={getInboxRows(getNotifications(data))}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) =>
        item.type === "header" ? (
          <Section title={t(`sections.${item.key}`)} className="pt-4 pb-2" />
        ) : (
          <NotificationRow
            notification={item.notification}
            isFirst={item.isFirst}
            isLast={item.isLast}
            now={now}
            onPress={openNotification}
          />
        )
      }
      // A new mention at the top must scroll into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + 16 }}
      ListHeaderComponent={<View>{header}</View>}
      ListEmptyComponent={InboxPlaceholder}
      ListFooterComponent={isFetchingNextPage ? <InboxSkeleton rowCount={1} /> : null}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
      refreshControl={refreshControl}
    />
  );
}
