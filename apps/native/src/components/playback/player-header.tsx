import IconX from "@tabler/icons-react-native/IconX";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ShotContent } from "@/components/board/shot-content";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import type { PlaybackShot } from "@/lib/playback/playback-shot";

interface PlayerHeaderProps {
  shot: PlaybackShot;
  onClose: () => void;
}

export function PlayerHeader({ shot, onClose }: PlayerHeaderProps) {
  const { t } = useTranslation("board");

  return (
    <View testID="player-header" className="h-16 flex-row items-center gap-3 px-4">
      <IconButton icon={IconX} label={t("playback.close")} onPress={onClose} />
      <Text className="font-mono-semibold text-primary" maxFontSizeMultiplier={1.4}>
        {shot.number}
      </Text>
      <ShotContent
        shot={shot}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        className="min-w-0 flex-1"
      />
    </View>
  );
}
