import { SidebarFrame } from "@/components/navigation/sidebar-frame";
import { TabNavigator } from "@/components/navigation/tab-navigator";
import { useAppTabs } from "@/components/navigation/use-app-tabs";

export default function AppTabsLayout() {
  const tabs = useAppTabs();

  return (
    <SidebarFrame scope="app">
      <TabNavigator tabs={tabs} />
    </SidebarFrame>
  );
}
