import { usePathname } from "expo-router";
import { View } from "react-native";

import type { SidebarFrameProps } from "@/components/navigation/sidebar-frame";
import { Sidebar } from "@/components/navigation/web/sidebar";
import { SidebarProject } from "@/components/navigation/web/sidebar-project";
import { useIsWide } from "@/hooks/use-is-wide";

const FULL_SCREEN_PATH_PATTERN = /\/(on-set|playback)$/;

export function SidebarFrame({ scope, children }: SidebarFrameProps) {
  const isWide = useIsWide();
  const isFullScreen = FULL_SCREEN_PATH_PATTERN.test(usePathname());

  return (
    <View className="flex-1 flex-row">
      {isWide && !isFullScreen && <Sidebar>{scope === "project" && <SidebarProject />}</Sidebar>}
      <View className="flex-1">{children}</View>
    </View>
  );
}
