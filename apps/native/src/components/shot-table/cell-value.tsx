import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ShotDialogue } from "@/components/board/shot-dialogue";
import { CommentCount } from "@/components/comments/comment-count";
import { SceneBadge } from "@/components/frame/scene-badge";
import { StatusIcon } from "@/components/frame/status-icon";
import { ShotContentText } from "@/components/shot-list/shot-content-text";
import { CELL_PADDING_CLASS } from "@/components/shot-table/column-classes";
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
      {isSceneStart ? (
        <SceneBadge number={scene.number} />
      ) : (
        <Text
          variant="mono"
          numberOfLines={1}
          className="text-muted max-w-full min-w-5.5 shrink-0 text-center"
        >
          {scene.number}
        </Text>
      )}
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
        className="font-sans-semibold hidden xl:flex"
        style={{ color: colors.status[shot.status] }}
      >
        {t(`status.${shot.status}`)}
      </Text>
      {shot.takes > 0 && (
        <Text variant="mono" className="text-muted ml-auto">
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

  function renderMono(text: string, className: string) {
    return (
      <Text
        variant="mono"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        className={cn("flex-1", className, isDropped && "text-muted")}
      >
        {text}
      </Text>
    );
  }

  switch (column) {
    case "number":
      return renderMono(number, "text-muted");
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
