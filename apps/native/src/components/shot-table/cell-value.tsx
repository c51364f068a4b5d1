import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ShotDialogue } from "@/components/board/shot-dialogue";
import { CommentCount } from "@/components/comments/comment-count";
import { StatusIcon } from "@/components/frame/status-icon";
import { ShotContentText } from "@/components/shot-list/shot-content-text";
import { CELL_PADDING_CLASS, MAX_COLUMN_FONT_SCALE } from "@/components/shot-table/column-classes";
import { Text } from "@/components/ui/text";
import { useScene } from "@/hooks/use-scenes";
import type { Shot } from "@/lib/api/types";
import { formatFieldText } from "@/lib/shot-entry/text-fields";
import type { TableColumn } from "@/lib/shot-table/cell-navigation";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

export type CellProps = { shot: Shot; number: string; column: TableColumn; isSceneStart: boolean };

function SceneValue({ shot, isSceneStart }: CellProps) {
  const scene = useScene(shot.sceneId);
  if (!scene) return null;

  return (
    <>
      {/* Unlike SceneBadge it wraps, because a tablet's column fits six characters. */}
      <View
        className={cn(
          "max-w-full min-w-5.5 rounded-md px-0.5 py-0.75 lg:px-1",
          isSceneStart && "bg-foreground",
        )}
      >
        <Text
          variant="mono"
          numberOfLines={2}
          maxFontSizeMultiplier={1}
          className={cn(
            "text-center",
            isSceneStart ? "font-mono-semibold text-background" : "text-muted",
          )}
        >
          {scene.number}
        </Text>
      </View>
      <View className="hidden shrink lg:flex">
        <Text
          variant="secondary"
          numberOfLines={1}
          className={cn(isSceneStart && "font-sans-medium text-foreground")}
        >
          {scene.name}
        </Text>
      </View>
    </>
  );
}

function StatusValue({ shot }: CellProps) {
  const { t } = useTranslation("film");
  return (
    <>
      <StatusIcon status={shot.status} size={16} />
      <Text
        variant="caption"
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        className="font-sans-semibold hidden xl:flex"
        style={{ color: colors.status[shot.status] }}
      >
        {t(`status.${shot.status}`)}
      </Text>
      {shot.takes > 0 && (
        <Text
          variant="mono"
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          className="text-muted ml-auto"
        >
          ×{shot.takes}
        </Text>
      )}
    </>
  );
}

function ColumnValue(props: CellProps) {
  const { t } = useTranslation("film");
  const { shot, number, column } = props;
  const isDropped = shot.status === "dropped";

  function renderMono(text: string, className: string, numberOfLines = 1) {
    return (
      <Text
        variant="mono"
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        className={cn("min-w-0 flex-1", className, isDropped && "text-muted")}
      >
        {text}
      </Text>
    );
  }

  switch (column) {
    case "number":
      return renderMono(number, "text-muted", 2);
    case "sceneId":
      return <SceneValue {...props} />;
    case "content":
      return (
        <>
          <ShotContentText shot={shot} numberOfLines={2} className="text-[14px] leading-[18px]" />
          <CommentCount shotId={shot.id} />
        </>
      );
    case "shotSize":
      return renderMono(t(`size.${shot.shotSize}`), "font-mono-semibold");
    case "movement":
      return renderMono(t(`movement.${shot.movement}`), "text-muted");
    case "focalLengthMm":
      return renderMono(formatFieldText(shot, column), "text-muted text-right");
    case "dialogue":
      return (
        <ShotDialogue
          variant="secondary"
          numberOfLines={2}
          dialogue={shot.dialogue}
          className="flex-1"
        />
      );
    case "durationSec":
      return renderMono(formatFieldText(shot, column), "text-right");
    case "status":
      return <StatusValue {...props} />;
  }
}

export function CellValue(props: CellProps) {
  return (
    <View
      className={cn(
        "min-h-11.75 flex-row items-center gap-1.5 overflow-hidden",
        CELL_PADDING_CLASS,
      )}
    >
      <ColumnValue {...props} />
    </View>
  );
}
