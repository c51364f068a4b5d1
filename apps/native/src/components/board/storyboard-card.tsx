import type { ReactNode } from "react";
import { View } from "react-native";

import type { ShotStatus } from "@/lib/api/types";
import { colors } from "@/lib/theme";

interface StoryboardCardProps {
  frame: ReactNode;
  status: ShotStatus;
  children: ReactNode;
}

/** A frame over a caption, divided by a bar in the status color. */
export function StoryboardCard({ frame, status, children }: StoryboardCardProps) {
  return (
    <View className="grow overflow-hidden rounded-xl bg-card" style={{ borderCurve: "continuous" }}>
      <View className={status === "dropped" ? "opacity-40" : undefined}>{frame}</View>
      <View
        testID="status-bar"
        className="h-0.5"
        style={{ backgroundColor: colors.status[status] }}
      />
      <View className="grow gap-1 rounded-b-xl border border-t-0 border-border px-2.5 py-2">
        {children}
      </View>
    </View>
  );
}
