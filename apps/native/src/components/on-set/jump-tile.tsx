import { View } from "react-native";

import { ShotContent } from "@/components/board/shot-content";
import { StoryboardCard } from "@/components/board/storyboard-card";
import { ShotFrame } from "@/components/frame/shot-frame";
import { StatusIcon } from "@/components/frame/status-icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { useShotLabel } from "@/hooks/use-shot-label";
import { useShot, useShotNumber } from "@/hooks/use-shots";

interface JumpTileProps {
  shotId: string;
  isCurrent: boolean;
  onPress: (shotId: string) => void;
}

export function JumpTile({ shotId, isCurrent, onPress }: JumpTileProps) {
  const shot = useShot(shotId);
  const number = useShotNumber(shotId);
  const label = useShotLabel(shotId);

  if (!shot) return null;
  return (
    <PressableScale
      aria-label={label}
      aria-selected={isCurrent}
      className="grow"
      onPress={() => onPress(shotId)}
    >
      <StoryboardCard frame={<ShotFrame shotId={shotId} size="thumbnail" />} status={shot.status}>
        <View className="flex-row items-center gap-1.5">
          <Text variant="mono" className="font-mono-semibold">
            {number}
          </Text>
          <StatusIcon status={shot.status} size={14} />
          {shot.takes > 0 && (
            <Text variant="mono" className="ml-auto text-muted">{`×${shot.takes}`}</Text>
          )}
        </View>
        <ShotContent shot={shot} variant="caption" numberOfLines={2} />
      </StoryboardCard>
      {isCurrent && <View className="absolute inset-0 rounded-xl border-2 border-primary" />}
    </PressableScale>
  );
}
