import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BoardCardOverlay } from "@/components/board/board-card-overlay";
import { ShotContent } from "@/components/board/shot-content";
import { StoryboardCard } from "@/components/board/storyboard-card";
import { ShotFrame } from "@/components/frame/shot-frame";
import { StatusLabel } from "@/components/frame/status-label";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { usePermissions, useProjectId } from "@/hooks/use-project";
import { useShotLabel } from "@/hooks/use-shot-label";
import { useShot, useShotNumber } from "@/hooks/use-shots";
import { formatDuration } from "@/lib/format/duration";

export function BoardCard({ shotId }: { shotId: string }) {
  const { t } = useTranslation("board");
  const projectId = useProjectId();
  const { canEdit } = usePermissions();
  const shot = useShot(shotId);
  const number = useShotNumber(shotId);
  const label = useShotLabel(shotId);

  if (!shot) return null;

  const frame = (
    <ShotFrame shotId={shotId} size="thumbnail">
      <BoardCardOverlay shotId={shotId} shotSize={shot.shotSize} />
    </ShotFrame>
  );

  return (
    <PressableScale
      aria-label={label}
      className="grow"
      onPress={() => router.navigate(`/projects/${projectId}/shots/${shotId}`)}
    >
      <StoryboardCard frame={frame} status={shot.status}>
        <View className="flex-row items-center gap-1.5">
          <Text
            variant="mono"
            maxFontSizeMultiplier={1.2}
            className="font-mono-semibold text-[13px] text-foreground"
          >
            {number}
          </Text>
          <StatusLabel status={shot.status} />
          <Text
            variant="mono"
            maxFontSizeMultiplier={1.2}
            className="ml-auto text-[13px] text-foreground"
          >
            {formatDuration(shot.durationSec)}
          </Text>
        </View>
        <ShotContent
          shot={shot}
          variant="secondary"
          numberOfLines={2}
          placeholder={canEdit ? t("describeShot") : undefined}
        />
      </StoryboardCard>
    </PressableScale>
  );
}
