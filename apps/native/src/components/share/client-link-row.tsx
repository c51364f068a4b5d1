import IconLink from "@tabler/icons-react-native/IconLink";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconCircle } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { useProjectId } from "@/hooks/use-project";
import { useShareLink } from "@/hooks/use-share-link";

/** Mount it for owners and editors only: the server refuses the link to other roles. */
export function ClientLinkRow() {
  const { t } = useTranslation("share");
  const projectId = useProjectId();
  const isActive = Boolean(useShareLink().data?.url);

  return (
    <ListRow
      leading={<IconCircle icon={IconLink} />}
      title={t(isActive ? "row.on" : "row.off")}
      subtitle={t("row.subtitle")}
      chevron
      onPress={() => router.push(`/projects/${projectId}/share-link`)}
    />
  );
}
