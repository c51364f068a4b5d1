import { Stack } from "expo-router";
import { useTranslation } from "react-i18next";

import { DeleteProjectCard } from "@/components/projects/delete-project-card";
import { ProjectDetails } from "@/components/projects/project-details";
import { ProjectDetailsForm } from "@/components/projects/project-details-form";
import { ShotNumbersCard } from "@/components/projects/shot-numbers-card";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { usePermissions } from "@/hooks/use-project";

export default function ProjectSettingsScreen() {
  const { t } = useTranslation("common");
  const { canEdit, isOwner } = usePermissions();

  return (
    <ScrollScreen className="pt-3">
      <Stack.Screen options={{ title: t("navigation.settings") }} />
      {canEdit ? <ProjectDetailsForm /> : <ProjectDetails />}
      {canEdit && <ShotNumbersCard />}
      {isOwner && <DeleteProjectCard />}
    </ScrollScreen>
  );
}
