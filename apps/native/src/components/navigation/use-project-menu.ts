import IconDownload from "@tabler/icons-react-native/IconDownload";
import IconFileImport from "@tabler/icons-react-native/IconFileImport";
import IconLink from "@tabler/icons-react-native/IconLink";
import IconListNumbers from "@tabler/icons-react-native/IconListNumbers";
import IconMessage from "@tabler/icons-react-native/IconMessage";
import IconSettings from "@tabler/icons-react-native/IconSettings";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import type { MenuItem } from "@/components/ui/menu";
import { usePermissions, useProjectId } from "@/hooks/use-project";

const MENU_ROUTES = [
  { id: "comments", labelKey: "comments", icon: IconMessage, systemImage: "bubble.left" },
  { id: "import", labelKey: "import", icon: IconFileImport, systemImage: "square.and.arrow.down" },
  { id: "export", labelKey: "export", icon: IconDownload, systemImage: "square.and.arrow.up" },
  { id: "share-link", labelKey: "shareLink", icon: IconLink, systemImage: "link" },
  { id: "shot-numbers", labelKey: "shotNumbers", icon: IconListNumbers, systemImage: "number" },
  { id: "settings", labelKey: "settings", icon: IconSettings, systemImage: "gearshape" },
] as const;

const EDITOR_ROUTE_IDS = ["import", "share-link", "shot-numbers"];

/** Returns the project header's menu items that the user's role can use. */
export function useProjectMenu(): MenuItem[] {
  const { t } = useTranslation("common");
  const router = useRouter();
  const projectId = useProjectId();
  const { canEdit } = usePermissions();

  return MENU_ROUTES.filter(({ id }) => canEdit || !EDITOR_ROUTE_IDS.includes(id)).map(
    ({ labelKey, ...item }) => ({
      ...item,
      label: t(`navigation.${labelKey}`),
      onSelect: () => router.push(`/projects/${projectId}/${item.id}`),
    }),
  );
}
