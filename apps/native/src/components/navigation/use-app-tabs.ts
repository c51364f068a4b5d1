import IconInbox from "@tabler/icons-react-native/IconInbox";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import IconUserCircle from "@tabler/icons-react-native/IconUserCircle";
import { useTranslation } from "react-i18next";

import type { Tab } from "@/components/navigation/tab-types";
import { useUnreadCount } from "@/hooks/use-unread-count";

const MAX_BADGE_COUNT = 99;

function formatBadge(count: number): string | undefined {
  if (count === 0) return undefined;
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function useAppTabs(): [projects: Tab, inbox: Tab, me: Tab] {
  const { t } = useTranslation("common");
  const unreadCount = useUnreadCount();

  return [
    {
      name: "(projects)",
      label: t("navigation.projects"),
      href: "/",
      icon: IconMovie,
      sfSymbol: "film",
      materialSymbol: "theaters",
    },
    {
      name: "(inbox)",
      label: t("navigation.inbox"),
      href: "/inbox",
      icon: IconInbox,
      sfSymbol: "tray",
      materialSymbol: "inbox",
      badge: formatBadge(unreadCount),
    },
    {
      name: "(me)",
      label: t("navigation.me"),
      href: "/me",
      icon: IconUserCircle,
      sfSymbol: "person.crop.circle",
      materialSymbol: "account_circle",
    },
  ];
}
