import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PlaybackTimes } from "@/components/playback/playback-times";
import { PlayerHeader } from "@/components/playback/player-header";
import { PlayerStage } from "@/components/playback/player-stage";
import { SeekBar } from "@/components/playback/seek-bar";
import { TransportControls } from "@/components/playback/transport-controls";
import { useKeyboardShortcuts } from "@/hooks/use-keyboard-shortcuts";
import { usePlayback } from "@/hooks/use-playback";
import { useScreenAwake } from "@/hooks/use-screen-awake";
import type { AspectRatio } from "@/lib/api/types";
import { type Clip, findClipIndex, getRuntimeMs } from "@/lib/board/timeline";
import type { PlaybackShot } from "@/lib/playback/playback-shot";

export interface PlayerProps {
  clips: readonly Clip<PlaybackShot>[];
  aspectRatio: AspectRatio;
  initialShotId?: string;
  /** Both must return an element that fills its parent. */
  renderFrame: (shotId: string) => ReactNode;
  renderThumbnail: (shotId: string) => ReactNode;
  onClose: () => void;
}

export function Player({
  clips,
  aspectRatio,
  initialShotId,
  renderFrame,
  renderThumbnail,
  onClose,
}: PlayerProps) {
  const initialPositionMs = clips.find((clip) => clip.shot.id === initialShotId)?.startMs ?? 0;
  const runtimeMs = getRuntimeMs(clips);
  const playback = usePlayback(runtimeMs, initialPositionMs);
  const clipIndex = findClipIndex(clips, playback.positionMs);
  const shot = clips[clipIndex]?.shot;

  function skipClips(count: number) {
    const clip = clips[Math.max(clipIndex + count, 0)];
    playback.seek(clip?.startMs ?? runtimeMs);
  }

  useScreenAwake();
  useKeyboardShortcuts({
    " ": playback.togglePlayback,
    k: playback.togglePlayback,
    ArrowLeft: () => skipClips(-1),
    ArrowRight: () => skipClips(1),
    Home: () => playback.seek(0),
    Escape: onClose,
  });

  if (!shot) return null;
  return (
    <View className="flex-1">
      <StatusBar hidden />
      <PlayerHeader shot={shot} onClose={onClose} />
      <PlayerStage
        shot={shot}
        nextShotId={clips[clipIndex + 1]?.shot.id}
        aspectRatio={aspectRatio}
        renderFrame={renderFrame}
        onPress={playback.togglePlayback}
      />
      <View className="w-full max-w-[1100px] gap-0.5 self-center px-4 pt-4 pb-3">
        <SeekBar
          clips={clips}
          clipIndex={clipIndex}
          playback={playback}
          renderThumbnail={renderThumbnail}
          onSkip={skipClips}
        />
        <PlaybackTimes positionMs={playback.positionMs} runtimeMs={runtimeMs} />
        <TransportControls playback={playback} onSkip={skipClips} />
      </View>
    </View>
  );
}
