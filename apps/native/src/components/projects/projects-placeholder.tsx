import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import { useTranslation } from "react-i18next";

import { ClapperboardIllustration } from "@/components/projects/clapperboard-illustration";
import { NewProjectButton } from "@/components/projects/new-project-button";
import { ProjectsSkeleton } from "@/components/projects/projects-skeleton";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/hooks/use-connection";
import { useOpenNewProject } from "@/hooks/use-open-new-project";
import { useProjects } from "@/hooks/use-projects";

/** What the list shows without cards: its offline, error, loading or empty state. */
export function ProjectsPlaceholder() {
  const { t } = useTranslation("projects");
  const { data, error, refetch } = useProjects();
  const isOnline = useIsOnline();
  const openNewProject = useOpenNewProject();

  if (!data && !isOnline) {
    return (
      <EmptyState
        className="pt-28"
        icon={IconCloudOff}
        title={t("offline.title")}
        message={t("offline.message")}
      />
    );
  }
  if (!data && error)
    return <ErrorState className="pt-28" title={t("loadFailed")} error={error} onRetry={refetch} />;
  if (!data) return <ProjectsSkeleton />;
  return (
    <EmptyState
      className="pt-12 md:pt-28"
      illustration={<ClapperboardIllustration />}
      title={t("empty.title")}
      message={t("empty.message")}
      action={
        <>
          <NewProjectButton onPress={openNewProject} />
          <Text variant="caption" className="text-center">
            {t("empty.footnote")}
          </Text>
        </>
      }
    />
  );
}
