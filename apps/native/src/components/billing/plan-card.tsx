import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { cn } from "@/utils/cn";

type PlanCardProps = {
  title: string;
  subtitle?: string;
  action: ReactNode;
  /** Drawn as `total` segments, of which the first `filled` are lit. */
  meter?: { filled: number; total: number };
  note: string;
  isHighlighted?: boolean;
};

export function PlanCard({ title, subtitle, action, meter, note, isHighlighted }: PlanCardProps) {
  const fillClassName = isHighlighted ? "bg-primary" : "bg-foreground";

  return (
    <Card className={cn("gap-2.5 p-3.5", isHighlighted && "border-primary/40 bg-primary-subtle")}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {action}
      </View>
      {meter && (
        <View aria-hidden className="flex-row gap-1">
          {Array.from({ length: meter.total }, (_, index) => (
            <View
              key={index}
              className={cn(
                "h-1 flex-1 rounded-full",
                index < meter.filled ? fillClassName : "bg-selected",
              )}
            />
          ))}
        </View>
      )}
      <Text variant="caption">{note}</Text>
    </Card>
  );
}
