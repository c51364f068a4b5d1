import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { ShotDialogue } from "@/components/board/shot-dialogue";
import { CommentCount } from "@/components/comments/comment-count";
import { ShotFrame } from "@/components/frame/shot-frame";
import { StatusIcon } from "@/components/frame/status-icon";
import { RowColumns } from "@/components/shot-list/row-columns";
import { RowContainer } from "@/components/shot-list/row-container";
import { RowMenuButton } from "@/components/shot-list/row-menu-button";
import { ShotContentText } from "@/components/shot-list/shot-content-text";
import { Text } from "@/components/ui/text";
import { usePermissions, useProjectId } from "@/hooks/use-project";
import { useShot, useShotNumber } from "@/hooks/use-shots";
import { formatDuration } from "@/lib/format/duration";
import { formatFocalLength } from "@/lib/format/focal-length";
import { openShot } from "@/lib/shot-list/open-shot";

const DRAG_DELAY_MS = 300;

type ShotRowProps = { shotId: string; height: number };

export const ShotRow = memo(function ShotRow({ shotId, height }: ShotRowProps) {
  const { t } = useTranslation(["shots", "film"]);
  const projectId = useProjectId();
  const { canEdit } = usePermissions();
  const shot = useShot(shotId);
  const number = useShotNumber(shotId);
  const startDrag = useReorderableDrag();
  if (!shot) return null;

  const duration = formatDuration(shot.durationSec);
  const label = [
    t("shotTitle", { ns: "film", number }),
    shot.content,
    t(`film:sizeName.${shot.shotSize}`),
    duration,
    t(`film:status.${shot.status}`),
  ];

  return (
    <RowContainer shotId={shotId} height={height}>
      <View className="border-border flex-1 flex-row border-b">
        <Pressable
          role="button"
          aria-label={label.filter(Boolean).join(", ")}
          delayLongPress={DRAG_DELAY_MS}
          onPress={() => openShot(projectId, shotId)}
          onLongPress={canEdit ? startDrag : undefined}
          className="flex-1 flex-row pt-2 select-none active:opacity-70"
        >
          <View className="h-10 w-10.5 justify-center pl-1">
            <Text
              variant="mono"
              numberOfLines={2}
              maxFontSizeMultiplier={1.15}
              className="text-muted text-center"
            >
              {number}
            </Text>
          </View>
          <ShotFrame shotId={shotId} size="thumbnail" isCropped className="h-10 w-18 rounded-md" />
          <View className="flex-1 gap-0.5 pt-px pl-2.5">
            <View className="flex-row items-center gap-1.5">
              <ShotContentText shot={shot} className="font-sans-medium" />
              <CommentCount shotId={shotId} />
            </View>
            <RowColumns
              variant="mono"
              shotSize={t(`film:size.${shot.shotSize}`)}
              movement={t(`film:movement.${shot.movement}`)}
              focalLength={formatFocalLength(shot.focalLengthMm)}
              duration={duration}
              isDimmed={shot.status === "dropped"}
            />
            <ShotDialogue variant="secondary" numberOfLines={1} dialogue={shot.dialogue} />
          </View>
        </Pressable>
        {canEdit ? (
          <RowMenuButton shotId={shotId} number={number} className="h-14 w-13 pl-3">
            <StatusIcon status={shot.status} />
          </RowMenuButton>
        ) : (
          <View className="h-14 w-13 justify-center pl-4">
            <StatusIcon status={shot.status} />
          </View>
        )}
      </View>
    </RowContainer>
  );
});
