import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { SegmentSpans } from "@/components/comments/segment-spans";
import { NotificationSource } from "@/components/notifications/notification-source";
import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { splitBody } from "@/lib/comments/comment-body";
import { formatRelativeTime } from "@/lib/format/date";
import type { Notification } from "@/lib/notifications/inbox";
import { cn } from "@/utils/cn";

type NotificationRowProps = {
  notification: Notification;
  now: Date;
  /** The first and last rows of a group round the corners of the card that the group forms. */
  isFirst: boolean;
  isLast: boolean;
  onPress: (notification: Notification) => void;
};

export function NotificationRow({
  notification,
  now,
  isFirst,
  isLast,
  onPress,
}: NotificationRowProps) {
  const { t, i18n } = useTranslation(["inbox", "comments"]);
  const { isRead, shot, shotId, projectTitle } = notification;
  const authorName = notification.authorName ?? t("comments:formerMember");
  const time = formatRelativeTime(notification.createdAt, i18n.language, now);
  const threadLabel = shot
    ? t("source.shot", { number: shot.number })
    : t(shotId ? "source.deletedShot" : "source.project");
  const sourceLabel = `${projectTitle} · ${threadLabel}`;
  const labelParts = [!isRead && t("unread"), authorName, notification.body, sourceLabel, time];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(", ")}
      className={cn(
        "border-border bg-card active:bg-selected web:hover:bg-surface-elevated flex-row gap-3 border-x border-b p-3",
        isFirst && "rounded-t-xl border-t",
        isLast && "rounded-b-xl",
      )}
      onPress={() => onPress(notification)}
    >
      <View>
        <Avatar name={authorName} userId={notification.authorId} />
        {!isRead && (
          <View className="border-card bg-primary absolute -top-1 -left-1 size-3.5 rounded-full border-2" />
        )}
      </View>
      <View className="flex-1">
        <View className="flex-row items-baseline gap-2">
          <Text numberOfLines={1} className="font-sans-semibold flex-1">
            {authorName}
          </Text>
          <Text variant="caption">{time}</Text>
        </View>
        <Text numberOfLines={3} className={cn(isRead && "text-muted")}>
          <SegmentSpans
            segments={splitBody(notification)}
            mentionClassName={isRead ? "font-sans-semibold" : undefined}
          />
        </Text>
        <NotificationSource notification={notification} threadLabel={threadLabel} />
      </View>
    </Pressable>
  );
}
