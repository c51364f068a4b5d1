import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { cn } from "@/utils/cn";

export type LargeTitleProps = { title: string; accessory?: ReactNode; className?: string };

export function LargeTitle({ title, accessory, className }: LargeTitleProps) {
  return (
    <View
      className={cn("min-h-11 flex-row flex-wrap items-center justify-between gap-x-3", className)}
    >
      <Text variant="largeTitle" role="heading" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      {accessory}
    </View>
  );
}
