import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { FramingDiagram } from "@/components/frame/framing-diagram";
import { StatusIcon } from "@/components/frame/status-icon";
import { Text } from "@/components/ui/text";
import type { AspectRatio } from "@/lib/api/types";
import type { ExportShot } from "@/lib/exports/export-data";
import {
  CONTENT_FONT,
  DIALOGUE_FONT,
  getFrameSize,
  ROW_GAP,
} from "@/lib/exports/long-image-layout";
import { formatDuration } from "@/lib/format/duration";
import { formatFocalLength } from "@/lib/format/focal-length";
import { cn } from "@/utils/cn";
import { joinLabels } from "@/utils/join-labels";

type LongImageRowProps = {
  shot: ExportShot;
  aspectRatio: AspectRatio;
  imageUri: string | undefined;
  onImageLoad: () => void;
  onImageError: () => void;
};

export function LongImageRow({
  shot,
  aspectRatio,
  imageUri,
  onImageLoad,
  onImageError,
}: LongImageRowProps) {
  const { t } = useTranslation(["film", "board"]);
  const cameraLabels = [
    t(`size.${shot.shotSize}`),
    t(`movement.${shot.movement}`),
    formatFocalLength(shot.focalLengthMm),
  ];

  return (
    <View className="flex-row" style={{ gap: ROW_GAP, marginBottom: ROW_GAP }}>
      <View className="overflow-hidden rounded-lg" style={getFrameSize(aspectRatio)}>
        {imageUri ? (
          // expo-image can use hardware bitmaps on Android, which a capture cannot draw.
          <Image
            source={{ uri: imageUri }}
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
            onLoad={onImageLoad}
            onError={onImageError}
          />
        ) : (
          <FramingDiagram shotSize={shot.shotSize} aspectRatio={aspectRatio} />
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Text allowFontScaling={false} className="font-mono-semibold">
            {shot.number}
          </Text>
          <StatusIcon status={shot.status} size={15} />
          <Text variant="mono" allowFontScaling={false} className="flex-1 text-right">
            {formatDuration(shot.durationSec)}
          </Text>
        </View>
        <Text
          allowFontScaling={false}
          style={CONTENT_FONT}
          className={cn(
            !shot.content && "text-muted",
            shot.status === "dropped" && "text-muted line-through",
          )}
        >
          {shot.content || t("untitledShot")}
        </Text>
        <Text variant="mono" allowFontScaling={false} className="text-muted">
          {joinLabels(cameraLabels)}
        </Text>
        {shot.dialogue ? (
          <Text allowFontScaling={false} style={DIALOGUE_FONT} className="text-muted">
            {t("board:quotedDialogue", { dialogue: shot.dialogue })}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
