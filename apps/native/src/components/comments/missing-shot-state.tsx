import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconMovieOff from "@tabler/icons-react-native/IconMovieOff";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useIsOnline } from "@/hooks/use-connection";
import { useProject } from "@/hooks/use-project";

export function MissingShotState() {
  const { t } = useTranslation("comments");
  const router = useRouter();
  const project = useProject();
  // Offline, a shot that is newer than the cache looks the same as a deleted one.
  const reason = useIsOnline() ? "deleted" : "unsynced";

  const openShotList = () =>
    router.dismissTo({
      pathname: "/projects/[projectId]/shot-list",
      params: { projectId: project.id },
    });

  return (
    <EmptyState
      icon={reason === "deleted" ? IconMovieOff : IconCloudOff}
      title={t(`missingShot.${reason}Title`)}
      message={t(`missingShot.${reason}Message`, { project: project.title })}
      action={<Button label={t("missingShot.action")} variant="secondary" onPress={openShotList} />}
    />
  );
}
