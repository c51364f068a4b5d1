import { ProjectHeader } from "@/components/navigation/project-header";
import { TabNavigator } from "@/components/navigation/tab-navigator";
import { useProjectTabs } from "@/components/navigation/use-project-tabs";

export const unstable_settings = { anchor: "shot-list" };

export default function ProjectTabsLayout() {
  const tabs = useProjectTabs();

  return (
    <>
      <ProjectHeader />
      <TabNavigator tabs={tabs} />
    </>
  );
}
