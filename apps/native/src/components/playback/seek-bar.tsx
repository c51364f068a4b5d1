import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { Timeline } from "@/components/board/timeline";
import { useLayoutSize } from "@/hooks/use-layout-size";
import type { Playback } from "@/hooks/use-playback";
import { type Clip, getRuntimeMs } from "@/lib/board/timeline";
import { TICK_INTERVAL_MS } from "@/lib/playback/clock";
import { colors } from "@/lib/theme";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface SeekBarProps {
  clips: readonly Clip[];
  clipIndex: number;
  playback: Playback;
  renderThumbnail: (shotId: string) => ReactNode;
  onSkip: (clipCount: number) => void;
}

export function SeekBar({ clips, clipIndex, playback, renderThumbnail, onSkip }: SeekBarProps) {
  const { t } = useTranslation("board");
  const [{ width }, handleLayout] = useLayoutSize();
  const runtimeMs = getRuntimeMs(clips);
  const { positionMs, seek } = playback;

  const seekToPointer = ({ x }: { x: number }) => seek((x / width) * runtimeMs);
  const panGesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: seekToPointer,
    onUpdate: seekToPointer,
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t("playback.timeline")}
        aria-valuemin={0}
        aria-valuemax={clips.length}
        aria-valuenow={clipIndex + 1}
        aria-valuetext={t("playback.position", { index: clipIndex + 1, total: clips.length })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={(event) =>
          onSkip(event.nativeEvent.actionName === "increment" ? 1 : -1)
        }
        className="py-1.5"
        onLayout={handleLayout}
      >
        <View style={{ pointerEvents: "none" }}>
          <Timeline clips={clips} renderThumbnail={renderThumbnail} />
        </View>
        <Animated.View
          style={{
            position: "absolute",
            top: 0,
            bottom: 0,
            left: -2,
            width: 4,
            borderRadius: 2,
            backgroundColor: colors.foreground,
            boxShadow: `0 0 0 2px ${colors.background}`,
            pointerEvents: "none",
            transform: [{ translateX: (positionMs / runtimeMs) * width }],
            transitionProperty: "transform",
            transitionDuration: TICK_INTERVAL_MS,
            transitionTimingFunction: "linear",
          }}
        />
      </View>
    </GestureDetector>
  );
}
