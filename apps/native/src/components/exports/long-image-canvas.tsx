import { type ComponentRef, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LongImageRow } from "@/components/exports/long-image-row";
import { Text } from "@/components/ui/text";
import type { PendingCapture } from "@/hooks/use-export";
import { captureView } from "@/lib/exports/capture-view";
import { groupSceneRuns } from "@/lib/exports/export-data";
import { formatExportSummary } from "@/lib/exports/labels";
import { getOutputSize, PART_PADDING, PART_WIDTH } from "@/lib/exports/long-image-layout";
import { ImageUnavailableError } from "@/lib/exports/thumbnails";
import { formatRuntime } from "@/lib/format/duration";
import { formatSceneTitle } from "@/lib/format/scene";
import { calculateTotals } from "@/lib/shots/totals";

/** Draws one part outside the screen, and captures it once it is laid out and its images have loaded. */
export function LongImageCanvas({ part, resolve, reject }: PendingCapture) {
  const { t, i18n } = useTranslation("film");
  const { data, shots, thumbnails, partNumber, partCount } = part;
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const [height, setHeight] = useState(0);
  const [loadedShotIds, setLoadedShotIds] = useState<ReadonlySet<string>>(new Set());
  const isReady = height > 0 && loadedShotIds.size === thumbnails.size;
  const hasScenes = data.shots.some((shot) => shot.scene);

  useEffect(() => {
    if (isReady && viewRef.current)
      captureView(viewRef.current, getOutputSize(height)).then(resolve, reject);
  }, [isReady, height, resolve, reject]);

  return (
    <View
      aria-hidden
      className="absolute top-0"
      style={{ left: -10 * PART_WIDTH, pointerEvents: "none" }}
    >
      <View
        ref={viewRef}
        testID="long-image-canvas"
        collapsable={false}
        className="bg-background"
        style={{ width: PART_WIDTH, padding: PART_PADDING }}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        <View className="flex-row items-start gap-3">
          <Text variant="title" allowFontScaling={false} className="min-w-0 flex-1">
            {data.project.title}
          </Text>
          {partCount > 1 && (
            <Text
              allowFontScaling={false}
              className="font-mono-semibold text-primary pt-2"
            >{`${partNumber}/${partCount}`}</Text>
          )}
        </View>
        <Text variant="secondary" allowFontScaling={false} className="pb-3">
          {`${formatExportSummary(data, i18n.language)} · ${t("runtime")} ${formatRuntime(calculateTotals(data.shots).durationSec)}`}
        </Text>
        {groupSceneRuns(shots).map((run) => (
          <View key={run.shots[0].id}>
            {hasScenes && (
              <View className="bg-card mb-3 rounded-lg px-2.5 py-1.5">
                <Text allowFontScaling={false} className="font-sans-semibold">
                  {formatSceneTitle(run.scene, i18n.language)}
                </Text>
              </View>
            )}
            {run.shots.map((shot) => (
              <LongImageRow
                key={shot.id}
                shot={shot}
                aspectRatio={data.project.aspectRatio}
                imageUri={thumbnails.get(shot.id)}
                onImageLoad={() =>
                  setLoadedShotIds((ids) => (ids.has(shot.id) ? ids : new Set(ids).add(shot.id)))
                }
                onImageError={() =>
                  reject(
                    new ImageUnavailableError(`The image of shot ${shot.id} cannot be decoded.`),
                  )
                }
              />
            ))}
          </View>
        ))}
        <Text variant="label" allowFontScaling={false} className="text-center">
          Takeboard
        </Text>
      </View>
    </View>
  );
}
