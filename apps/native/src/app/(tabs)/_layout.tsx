import { SidebarFrame } from "@/components/navigation/sidebar-frame";
import { TabNavigator } from "@/components/navigation/tab-navigator";
import { useAppTabs } from "@/components/navigation/use-app-tabs";

// Without an anchor, a link that names no tab opens the one with the shortest route name.
export const unstable_settings = { anchor: "(projects)" };

export default function AppTabsLayout() {
  const tabs = useAppTabs();

  return (
    <SidebarFrame scope="app">
      <TabNavigator tabs={tabs} />
    </SidebarFrame>
  );
}
