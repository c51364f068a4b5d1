import { type MenuAction, MenuView } from "@expo/ui/community/menu";
import { View } from "react-native";

import type { MenuItem, MenuProps } from "@/components/ui/menu-types";

export type { MenuItem };

function getMenuAction(item: MenuItem): MenuAction {
  const state = item.selected ? "on" : "off";
  return {
    id: item.id,
    title: item.label,
    image: item.systemImage,
    state: item.selected === undefined ? undefined : state,
    attributes: { destructive: item.destructive, disabled: item.disabled },
  };
}

export function Menu({ items, label, style, testID, children }: MenuProps) {
  return (
    <MenuView
      colorScheme="dark"
      style={style}
      testID={testID}
      actions={items.map(getMenuAction)}
      onPressAction={({ nativeEvent }) =>
        items.find((item) => item.id === nativeEvent.event)?.onSelect()
      }
    >
      <View accessible role="button" aria-label={label}>
        {children}
      </View>
    </MenuView>
  );
}
