import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { formatSceneDuration } from "@/lib/format/duration";
import type { Totals } from "@/lib/shots/totals";
import { cn } from "@/utils/cn";

const MAX_SEGMENT_COUNT = 16;

/** "4 shots · 16.0s" */
export function SceneSize({ totals, className }: { totals: Totals; className?: string }) {
  const { t } = useTranslation("film");
  return (
    <Text variant="caption" className={className}>
      {t("shotCount", { count: totals.shotCount })} ·{" "}
      <Text variant="span" className="font-mono">
        {formatSceneDuration(totals.durationSec)}
      </Text>
    </Text>
  );
}

export function SceneProgress({ totals }: { totals: Totals }) {
  const { t } = useTranslation("plan");
  const { shotCount, completedShotCount, remainingCount, progress } = totals;

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <SceneSize totals={totals} className="text-foreground" />
        <Text variant="caption">
          <Text variant="span" className={cn(completedShotCount > 0 && "text-status-shot")}>
            {t("completedCount", { count: completedShotCount })}
          </Text>{" "}
          · {t("remainingCount", { count: remainingCount })}
        </Text>
      </View>
      <View aria-hidden className="flex-row gap-0.5">
        {shotCount === 0 || shotCount > MAX_SEGMENT_COUNT ? (
          <ProgressBar progress={progress} className="flex-1" />
        ) : (
          Array.from({ length: shotCount }, (_, index) => (
            <View
              key={index}
              className={cn(
                "h-1 flex-1 rounded-full",
                index < completedShotCount ? "bg-status-shot" : "bg-selected",
              )}
            />
          ))
        )}
      </View>
    </View>
  );
}
