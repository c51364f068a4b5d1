import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { ShotDialogue } from "@/components/board/shot-dialogue";
import { CommentCount } from "@/components/comments/comment-count";
import { ShotFrame } from "@/components/frame/shot-frame";
import { StatusIcon } from "@/components/frame/status-icon";
import { RowColumns } from "@/components/shot-list/row-columns";
import { RowMenuButton } from "@/components/shot-list/row-menu-button";
import { ShotContentText } from "@/components/shot-list/shot-content-text";
import { DRAG_DELAY_MS } from "@/components/shot-list/use-shot-drag";
import { Text } from "@/components/ui/text";
import { usePermissions, useProjectId } from "@/hooks/use-project";
import { useShot, useShotNumber } from "@/hooks/use-shots";
import { formatDuration } from "@/lib/format/duration";
import { formatFocalLength } from "@/lib/format/focal-length";
import { openShot } from "@/lib/shot-list/open-shot";

// A long press starts the list's drag. With a handler, its release does not also count as a press.
function ignoreLongPress(): void {}

export function ShotRow({ shotId }: { shotId: string }) {
  const { t } = useTranslation(["shots", "film"]);
  const projectId = useProjectId();
  const { canEdit } = usePermissions();
  const shot = useShot(shotId);
  const number = useShotNumber(shotId);
  if (!shot) return null;

  const { content, status } = shot;
  const duration = formatDuration(shot.durationSec);
  const label = [
    t("shotTitle", { ns: "film", number }),
    content,
    t(`film:sizeName.${shot.shotSize}`),
    duration,
    t(`film:status.${status}`),
  ];

  return (
    <>
      <Pressable
        role="button"
        aria-label={label.filter(Boolean).join(", ")}
        delayLongPress={DRAG_DELAY_MS}
        onPress={() => openShot(projectId, shotId)}
        onLongPress={canEdit ? ignoreLongPress : undefined}
        className="border-border flex-1 flex-row border-b pt-2 pr-13 select-none active:opacity-70"
      >
        <Text
          variant="mono"
          numberOfLines={2}
          maxFontSizeMultiplier={1.15}
          className="text-muted mt-3 w-10.5 pl-1 text-center"
        >
          {number}
        </Text>
        <ShotFrame shotId={shotId} size="thumbnail" isCropped className="h-10 w-18 rounded-md" />
        <View className="flex-1 gap-0.5 pt-px pl-2.5">
          <View className="flex-row items-center gap-1.5">
            <ShotContentText shot={{ content, status }} className="font-sans-medium" />
            <CommentCount shotId={shotId} />
          </View>
          <RowColumns
            variant="mono"
            shotSize={t(`film:size.${shot.shotSize}`)}
            movement={t(`film:movement.${shot.movement}`)}
            focalLength={formatFocalLength(shot.focalLengthMm)}
            duration={duration}
            isDimmed={status === "dropped"}
          />
          <ShotDialogue variant="secondary" numberOfLines={1} dialogue={shot.dialogue} />
        </View>
      </Pressable>
      {canEdit ? (
        <RowMenuButton shotId={shotId} number={number} className="absolute right-0 h-14 w-13 pl-3">
          <StatusIcon status={status} />
        </RowMenuButton>
      ) : (
        <View className="pointer-events-none absolute right-0 h-14 w-13 justify-center pl-4">
          <StatusIcon status={status} />
        </View>
      )}
    </>
  );
}
