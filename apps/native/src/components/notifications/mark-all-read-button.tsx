import IconChecks from "@tabler/icons-react-native/IconChecks";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { useInbox, useMarkRead } from "@/hooks/use-inbox";
import { getNotifications, getUnreadCount } from "@/lib/notifications/inbox";

export function MarkAllReadButton() {
  const { t } = useTranslation("inbox");
  const { data: inbox } = useInbox();
  const markRead = useMarkRead();
  const newest = getNotifications(inbox).at(0);

  if (!newest || getUnreadCount(inbox) === 0) return null;
  return (
    <Button
      label={t("markAllRead")}
      icon={IconChecks}
      size="sm"
      variant="secondary"
      onPress={() => markRead({ createdUntil: newest.createdAt })}
    />
  );
}
