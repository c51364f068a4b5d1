import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useProjectTabs } from "@/components/navigation/use-project-tabs";
import { SidebarTab } from "@/components/navigation/web/sidebar-link";
import { SidebarScenes } from "@/components/navigation/web/sidebar-scenes";
import { ProjectCover } from "@/components/projects/project-cover";
import { Card, Divider } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useMembers } from "@/hooks/use-members";
import { useProject } from "@/hooks/use-project";
import { useProjects } from "@/hooks/use-projects";
import { useCallSheets } from "@/hooks/use-schedule";
import { useTotals } from "@/hooks/use-shots";

export function SidebarProject() {
  const tabs = useProjectTabs();
  const countsByTab: Record<string, number> = {
    "shot-list": useTotals().shotCount,
    "call-sheets": useCallSheets().length,
    members: useMembers().length,
  };

  return (
    <>
      <Divider className="my-2 xl:hidden" />
      <ProjectProgressCard />
      {tabs.map((tab) => (
        <SidebarTab key={tab.name} tab={tab} count={countsByTab[tab.name]} />
      ))}
      <SidebarScenes />
    </>
  );
}

function ProjectProgressCard() {
  const { t } = useTranslation("film");
  const project = useProject();
  const { completedShotCount: completed, shotCount: total, progress } = useTotals();
  const summary = useProjects().data?.find(({ id }) => id === project.id);

  return (
    <Card className="my-2.5 hidden xl:flex">
      <View className="h-22">{summary && <ProjectCover project={summary} />}</View>
      <View className="gap-1 p-2.5">
        <Text variant="heading" numberOfLines={2} className="text-[17px]">
          {project.title}
        </Text>
        <View className="flex-row items-center gap-2">
          <ProgressBar
            progress={progress}
            label={t("progress", { completed, total })}
            className="flex-1"
          />
          <Text variant="mono" className="text-muted">
            {completed}/{total}
          </Text>
        </View>
      </View>
    </Card>
  );
}
