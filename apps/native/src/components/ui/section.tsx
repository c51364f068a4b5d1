import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { cn } from "@/utils/cn";

type SectionProps = { title: string; action?: ReactNode; className?: string; children?: ReactNode };

export function Section({ title, action, className, children }: SectionProps) {
  return (
    <View className={cn("gap-2", className)}>
      <View className="flex-row items-center justify-between gap-3 px-1">
        <Text variant="label" role="heading" className="shrink">
          {title}
        </Text>
        {/* The negative margin keeps the title row's height independent of a 36 pt action. */}
        {action ? <View className="-my-2">{action}</View> : null}
      </View>
      {children}
    </View>
  );
}
