import { type MenuAction, type MenuComponentRef, MenuView } from "@expo/ui/community/menu";
import type { Ref } from "react";

import type { MenuItem, MenuProps } from "@/components/ui/menu-types";

type SystemMenuProps = Omit<MenuProps, "label" | "isStretched"> & { ref?: Ref<MenuComponentRef> };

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

/** The SwiftUI or Compose menu behind `Menu`. It opens at `children`. */
export function SystemMenu({ items, ...props }: SystemMenuProps) {
  return (
    <MenuView
      colorScheme="dark"
      actions={items.map(getMenuAction)}
      onPressAction={({ nativeEvent }) =>
        items.find((item) => item.id === nativeEvent.event)?.onSelect()
      }
      {...props}
    />
  );
}
