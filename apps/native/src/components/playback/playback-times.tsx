import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { formatRuntime } from "@/lib/format/duration";

interface PlaybackTimesProps {
  positionMs: number;
  runtimeMs: number;
}

export function PlaybackTimes({ positionMs, runtimeMs }: PlaybackTimesProps) {
  return (
    <View className="flex-row justify-between">
      <Text testID="playback-position" className="font-mono-semibold">
        {formatRuntime(Math.floor(positionMs / 100) / 10)}
      </Text>
      <Text className="font-mono text-muted">{formatRuntime(runtimeMs / 1000)}</Text>
    </View>
  );
}
