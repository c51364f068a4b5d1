import type { ReactNode } from "react";
import { useWindowDimensions, View, type ViewProps } from "react-native";

import { cn } from "@/utils/cn";

// Below this window width, divided by the font scale, a role beside a name would split its words.
const MIN_INLINE_WIDTH = 320;

type RoleRowProps = ViewProps & { avatar: ReactNode; roleControl: ReactNode };

/** The layout of a member or an invite. With large text, `roleControl` moves below `children`. */
export function RoleRow({ avatar, roleControl, className, children, ...props }: RoleRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;

  return (
    <View
      className={cn("min-h-15.5 flex-row items-center gap-3 py-2 pr-2.5 pl-3", className)}
      {...props}
    >
      {avatar}
      <View className="flex-1">
        {children}
        {!isInline && <View className="min-h-9 justify-center self-start">{roleControl}</View>}
      </View>
      {isInline && roleControl}
    </View>
  );
}
