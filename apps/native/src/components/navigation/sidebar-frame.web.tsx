import { View } from "react-native";

import type { SidebarFrameProps } from "@/components/navigation/sidebar-frame";
import { useIsFullScreen } from "@/components/navigation/use-is-full-screen";
import { Sidebar } from "@/components/navigation/web/sidebar";
import { SidebarProject } from "@/components/navigation/web/sidebar-project";
import { useIsWide } from "@/hooks/use-is-wide";

export function SidebarFrame({ scope, children }: SidebarFrameProps) {
  const isWide = useIsWide();
  const isFullScreen = useIsFullScreen();

  return (
    <View className="flex-1 flex-row">
      {isWide && !isFullScreen && <Sidebar>{scope === "project" && <SidebarProject />}</Sidebar>}
      <View className="flex-1">{children}</View>
    </View>
  );
}
