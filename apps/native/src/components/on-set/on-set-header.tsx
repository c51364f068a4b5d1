import IconLayoutGrid from "@tabler/icons-react-native/IconLayoutGrid";
import IconX from "@tabler/icons-react-native/IconX";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressTicks } from "@/components/on-set/progress-ticks";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import type { OnSetRun } from "@/hooks/use-on-set-run";
import { useRunFilterOptions } from "@/hooks/use-run-filter-options";

interface OnSetHeaderProps {
  run: OnSetRun;
  onClose: () => void;
  onOpenJumpSheet: () => void;
}

export function OnSetHeader({ run, onClose, onOpenJumpSheet }: OnSetHeaderProps) {
  const { t } = useTranslation("onSet");
  const { summary } = useRunFilterOptions(run);
  const remainingCount = run.remainingIds.size;

  return (
    <View className="pt-1 pb-2.5">
      <View className="flex-row items-center gap-2 px-3">
        <IconButton icon={IconX} label={t("close")} onPress={onClose} />
        <View
          accessible
          role="status"
          aria-label={`${t("remainingLabel", { total: remainingCount })} ${summary}`.trim()}
          className="flex-1 flex-row items-end justify-center gap-2"
        >
          <Text
            maxFontSizeMultiplier={1.2}
            className="font-mono-semibold text-[34px] leading-[40px]"
          >
            {remainingCount}
          </Text>
          <View className="shrink pb-1">
            {summary !== "" && (
              <Text
                variant="caption"
                maxFontSizeMultiplier={1.2}
                numberOfLines={1}
                className="font-sans-semibold text-primary"
              >
                {summary}
              </Text>
            )}
            <Text variant="input" maxFontSizeMultiplier={1.2} className="text-muted">
              {t("remaining")}
            </Text>
          </View>
        </View>
        <IconButton icon={IconLayoutGrid} label={t("jump.title")} onPress={onOpenJumpSheet} />
      </View>
      <ProgressTicks shots={run.shots} currentShotId={run.currentShotId} />
    </View>
  );
}
