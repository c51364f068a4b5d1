import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import IconClipboardText from "@tabler/icons-react-native/IconClipboardText";
import IconLayoutGrid from "@tabler/icons-react-native/IconLayoutGrid";
import IconListDetails from "@tabler/icons-react-native/IconListDetails";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { useTranslation } from "react-i18next";

import type { Tab } from "@/components/navigation/tab-types";
import { useProjectId } from "@/hooks/use-project";

export function useProjectTabs(): Tab[] {
  const { t } = useTranslation("common");
  const projectId = useProjectId();

  return [
    {
      name: "shot-list",
      label: t("navigation.shotList"),
      href: `/projects/${projectId}/shot-list`,
      icon: IconListDetails,
      sfSymbol: "list.bullet.rectangle",
      materialSymbol: "view_list",
    },
    {
      name: "board",
      label: t("navigation.board"),
      href: `/projects/${projectId}/board`,
      icon: IconLayoutGrid,
      sfSymbol: "square.grid.2x2",
      materialSymbol: "grid_view",
    },
    {
      name: "plan",
      label: t("navigation.plan"),
      href: `/projects/${projectId}/plan`,
      icon: IconCalendarEvent,
      sfSymbol: "calendar",
      materialSymbol: "event",
    },
    {
      name: "call-sheets",
      label: t("navigation.callSheets"),
      href: `/projects/${projectId}/call-sheets`,
      icon: IconClipboardText,
      sfSymbol: "list.clipboard",
      materialSymbol: "assignment",
    },
    {
      name: "members",
      label: t("navigation.members"),
      href: `/projects/${projectId}/members`,
      icon: IconUsers,
      sfSymbol: "person.2",
      materialSymbol: "group",
    },
  ];
}
