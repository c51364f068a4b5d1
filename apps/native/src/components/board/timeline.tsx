import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";

import { buildSegments, type Clip } from "@/lib/board/timeline";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

const MIN_AVERAGE_SEGMENT_WIDTH = 14;
const MAX_SEGMENT_COUNT = 48;

interface TimelineProps {
  clips: readonly Clip[];
  /** Must return an element that fills its parent. */
  renderThumbnail: (shotId: string) => ReactNode;
  onPressShot?: (shotId: string) => void;
  className?: string;
}

/** Draws at most MAX_SEGMENT_COUNT thumbnails, however many clips there are. */
export function Timeline({ clips, renderThumbnail, onPressShot, className }: TimelineProps) {
  const [maxCount, setMaxCount] = useState(0);
  const segments = maxCount > 0 ? buildSegments(clips, maxCount) : [];

  function handleResize(width: number) {
    if (width === 0) return;
    setMaxCount(Math.min(Math.ceil(width / MIN_AVERAGE_SEGMENT_WIDTH), MAX_SEGMENT_COUNT));
  }

  // Screen readers use the cards and the playback buttons, which reach the same shots.
  return (
    <View
      aria-hidden
      testID="timeline"
      className={cn("h-11 flex-row", className)}
      onLayout={(event) => handleResize(event.nativeEvent.layout.width)}
    >
      {segments.map(({ firstShotId, durationMs, status }, index) => (
        <Pressable
          // A new shot shifts the segments' first shots, which as keys would remount them all.
          key={index}
          tabIndex={-1}
          disabled={!onPressShot}
          className="min-w-0 overflow-hidden active:opacity-70"
          style={{ flex: durationMs }}
          onPress={() => onPressShot?.(firstShotId)}
        >
          <View className="mr-0.5 flex-1 overflow-hidden rounded-[3px]">
            {renderThumbnail(firstShotId)}
          </View>
          <View
            className="mt-0.5 mr-0.5 h-[3px] rounded-full"
            style={{ backgroundColor: colors.status[status] }}
          />
        </Pressable>
      ))}
    </View>
  );
}
