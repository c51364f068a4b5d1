import { usePathname } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { useProjectTabs } from "@/components/navigation/use-project-tabs";
import type { WideProjectHeader } from "@/components/navigation/use-wide-project-header";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import type { MenuItem } from "@/components/ui/menu";
import { useIsWide } from "@/hooks/use-is-wide";
import { useMembers } from "@/hooks/use-members";

const MAX_AVATAR_COUNT = 4;
const SHORTCUT_IDS = ["share-link", "export"];

/** In a wide window the header names the tab, and shows the members and the main menu items. */
export function useWideProjectHeader(menuItems: MenuItem[]): WideProjectHeader | null {
  const tabs = useProjectTabs();
  const members = useMembers();
  const pathname = usePathname();
  const isWide = useIsWide();

  // The path is not a tab's while a sheet is open over it, so the last tab is kept.
  const [tabIndex, setTabIndex] = useState(0);
  const pathTabIndex = tabs.findIndex((tab) => tab.href === pathname);
  if (pathTabIndex >= 0 && pathTabIndex !== tabIndex) setTabIndex(pathTabIndex);

  if (!isWide) return null;
  const shortcuts = SHORTCUT_IDS.flatMap((id) => menuItems.filter((item) => item.id === id));
  return {
    title: tabs[tabIndex].label,
    actions: (
      <View className="hidden flex-row items-center gap-2 pr-1 lg:flex">
        <View className="flex-row pr-1">
          {members.slice(0, MAX_AVATAR_COUNT).map((member) => (
            <View key={member.id} className="border-background -ml-1.5 rounded-full border-2">
              <Avatar name={member.displayName} userId={member.userId} size={30} />
            </View>
          ))}
        </View>
        {shortcuts.map(({ id, label, icon, onSelect }) => (
          <Button
            key={id}
            label={label}
            icon={icon}
            variant="secondary"
            size="sm"
            onPress={onSelect}
          />
        ))}
      </View>
    ),
  };
}
