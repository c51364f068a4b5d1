import { useState } from "react";
import { View } from "react-native";

import type { MenuItem, MenuProps } from "@/components/ui/menu-types";
import { SystemMenu } from "@/components/ui/system-menu";

export type { MenuItem };

export function Menu({ label, isStretched, style, children, ...props }: MenuProps) {
  // SwiftUI sizes the trigger to its content, so a stretched one needs the parent's width.
  const [width, setWidth] = useState<number>();

  return (
    <View
      style={style}
      onLayout={isStretched ? (event) => setWidth(event.nativeEvent.layout.width) : undefined}
    >
      <SystemMenu {...props}>
        <View accessible role="button" aria-label={label} style={{ width }}>
          {children}
        </View>
      </SystemMenu>
    </View>
  );
}
