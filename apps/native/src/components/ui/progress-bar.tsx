import { View } from "react-native";

import { cn } from "@/utils/cn";

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label?: string;
  className?: string;
};

export function ProgressBar({ progress, label, className }: ProgressBarProps) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={cn("bg-selected h-1 overflow-hidden rounded-full", className)}
    >
      <View className="bg-status-shot h-full rounded-full" style={{ width: `${percent}%` }} />
    </View>
  );
}
