import type { MenuComponentRef } from "@expo/ui/community/menu";
import { useRef } from "react";
import { Pressable, View } from "react-native";

import type { MenuProps } from "@/components/ui/menu-types";
import { SystemMenu } from "@/components/ui/system-menu";

/**
 * Compose measures a hosted trigger without a width limit, so a row could neither fill its parent
 * nor truncate its text. The trigger stays outside, and Compose hosts only an anchor below it.
 */
export function Menu({ items, label, style, testID, children }: MenuProps) {
  const menuRef = useRef<MenuComponentRef>(null);

  return (
    <View style={style}>
      <Pressable
        role="button"
        aria-label={label}
        testID={testID}
        className="active:opacity-70"
        onPress={() => menuRef.current?.show()}
      >
        {children}
      </Pressable>
      <SystemMenu ref={menuRef} items={items} style={{ position: "absolute", bottom: 0 }}>
        <View className="size-px" />
      </SystemMenu>
    </View>
  );
}
