import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";
import { useLayoutSize } from "@/hooks/use-layout-size";
import type { AspectRatio } from "@/lib/api/types";
import { fitFrame } from "@/lib/frame/aspect-ratio";
import type { PlaybackShot } from "@/lib/playback/playback-shot";

const CAPTION_AREA_HEIGHT = 120;

interface PlayerStageProps {
  shot: PlaybackShot;
  nextShotId?: string;
  aspectRatio: AspectRatio;
  renderFrame: (shotId: string) => ReactNode;
  onPress: () => void;
}

export function PlayerStage({
  shot,
  nextShotId,
  aspectRatio,
  renderFrame,
  onPress,
}: PlayerStageProps) {
  const [stageSize, handleLayout] = useLayoutSize();
  const frameSize = fitFrame(aspectRatio, stageSize);
  const letterboxHeight = (stageSize.height - frameSize.height) / 2;
  const captionPosition =
    letterboxHeight >= CAPTION_AREA_HEIGHT
      ? { top: letterboxHeight + frameSize.height + 12 }
      : { bottom: letterboxHeight + 16 };
  // The next frame is mounted under the current one, so its image is decoded before the cut.
  const layerIds = nextShotId ? [nextShotId, shot.id] : [shot.id];

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={handleLayout}
      onPress={onPress}
    >
      {layerIds.map((shotId) => (
        <View key={shotId} className="absolute" style={frameSize}>
          {renderFrame(shotId)}
        </View>
      ))}
      {shot.dialogue.trim() !== "" && (
        <View
          className="absolute rounded-lg bg-black/75 px-3 py-1.5"
          style={[captionPosition, { maxWidth: Math.min(stageSize.width - 32, 720) }]}
        >
          <Text testID="caption" variant="input" numberOfLines={4} className="text-center">
            {shot.dialogue.trim()}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
