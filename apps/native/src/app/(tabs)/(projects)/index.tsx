import { useTranslation } from "react-i18next";

import { FreeProjectsLabel } from "@/components/billing/free-projects-label";
import { PendingInvites } from "@/components/members/pending-invites";
import { NewProjectButton } from "@/components/projects/new-project-button";
import { ProjectList } from "@/components/projects/project-list";
import { HeaderActions } from "@/components/ui/header-actions";
import { Screen } from "@/components/ui/screen";
import { ScreenTitle } from "@/components/ui/screen-title";
import { useOpenNewProject } from "@/hooks/use-open-new-project";
import { useProjects } from "@/hooks/use-projects";

export default function ProjectsScreen() {
  const { t } = useTranslation("common");
  const isEmpty = useProjects().data?.length === 0;
  // The header is not suspended with this screen, so a query used there would keep refetching.
  const openNewProject = useOpenNewProject();

  return (
    <Screen edges={[]}>
      <HeaderActions>
        {!isEmpty && <NewProjectButton size="sm" onPress={openNewProject} />}
      </HeaderActions>
      <ProjectList
        header={
          <>
            <ScreenTitle
              title={t("navigation.projects")}
              accessory={!isEmpty && <FreeProjectsLabel />}
            />
            <PendingInvites />
          </>
        }
      />
    </Screen>
  );
}
