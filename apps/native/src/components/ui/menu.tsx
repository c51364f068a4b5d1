import { View } from "react-native";

import type { MenuItem, MenuProps } from "@/components/ui/menu-types";
import { SystemMenu } from "@/components/ui/system-menu";

export type { MenuItem };

export function Menu({ label, children, ...props }: MenuProps) {
  return (
    <SystemMenu {...props}>
      <View accessible role="button" aria-label={label}>
        {children}
      </View>
    </SystemMenu>
  );
}
