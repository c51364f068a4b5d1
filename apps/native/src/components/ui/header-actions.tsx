import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { MenuItem } from "@/components/ui/menu";
import { MenuButton } from "@/components/ui/menu-button";

type HeaderActionsProps = {
  /** Small Buttons and IconButtons. They render in the header, outside the screen's contexts. */
  children?: ReactNode;
  menuItems?: readonly MenuItem[];
  menuLabel?: string;
};

/** Sets the trailing buttons of the enclosing stack screen's header. */
export function HeaderActions({ children, menuItems = [], menuLabel }: HeaderActionsProps) {
  const actions = (
    <View className="flex-row items-center gap-1">
      {children}
      {menuItems.length > 0 && <MenuButton items={menuItems} label={menuLabel} />}
    </View>
  );

  return (
    <Stack.Screen
      options={{
        headerRight: () => actions,
        // iOS only, where it replaces headerRight. The buttons draw their own backgrounds.
        unstable_headerRightItems: () => [
          { type: "custom", element: actions, hidesSharedBackground: true },
        ],
      }}
    />
  );
}
