import IconLock from "@tabler/icons-react-native/IconLock";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BackButton } from "@/components/navigation/back-button";
import { SidebarFrame } from "@/components/navigation/sidebar-frame";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { Skeleton } from "@/components/ui/skeleton";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useProjectAtom } from "@/hooks/use-project-data";
import type { ProjectStatus } from "@/lib/sync/project-sync";

const SKELETON_ROW_COUNT = 6;

function openProjectList(): void {
  router.dismissTo("/");
}

export function ProjectPlaceholder({ status }: { status: Exclude<ProjectStatus, "ready"> }) {
  const { t } = useTranslation("sync");
  const error = useProjectAtom((atoms) => atoms.error);
  const { refresh } = useProjectActions();

  return (
    <SidebarFrame scope="app">
      <Screen edges={["top", "bottom"]}>
        <View className="flex-row px-3 py-1">
          <BackButton />
        </View>
        {status === "loading" && <ProjectSkeleton />}
        {status === "failed" && (
          <ErrorState title={t("project.loadFailed")} error={error} onRetry={refresh} />
        )}
        {status === "removed" && (
          <EmptyState
            icon={IconLock}
            title={t("project.removedTitle")}
            message={t("project.removedMessage")}
            action={<Button label={t("project.showProjects")} onPress={openProjectList} />}
          />
        )}
      </Screen>
    </SidebarFrame>
  );
}

function ProjectSkeleton() {
  const { t } = useTranslation("sync");
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("project.loading")}
      className="gap-4 overflow-hidden px-4 pt-2"
    >
      <Skeleton className="mb-2 h-9 w-40" />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-10 w-18" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/4" />
            <Skeleton className="h-3 w-1/2" />
          </View>
        </View>
      ))}
    </View>
  );
}
