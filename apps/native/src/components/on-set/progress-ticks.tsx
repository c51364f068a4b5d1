import { View } from "react-native";

import { buildProgressTicks } from "@/lib/on-set/pages";
import type { RunShot } from "@/lib/on-set/run";
import { cn } from "@/utils/cn";

const MAX_TICK_COUNT = 36;

interface ProgressTicksProps {
  shots: readonly RunShot[];
  currentShotId: string | undefined;
}

export function ProgressTicks({ shots, currentShotId }: ProgressTicksProps) {
  const ticks = buildProgressTicks(shots, currentShotId, MAX_TICK_COUNT);

  return (
    <View aria-hidden className="mt-1.5 h-2 flex-row items-center gap-1 px-4">
      {ticks.map(({ isCompleted, isCurrent }, index) => (
        <View
          key={index}
          className={cn(
            "h-1 flex-1 rounded-full bg-selected",
            isCurrent && "h-2 bg-foreground",
            isCompleted && "bg-status-shot",
          )}
        />
      ))}
    </View>
  );
}
