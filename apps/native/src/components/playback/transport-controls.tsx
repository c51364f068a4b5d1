import IconPlayerPauseFilled from "@tabler/icons-react-native/IconPlayerPauseFilled";
import IconPlayerPlayFilled from "@tabler/icons-react-native/IconPlayerPlayFilled";
import IconPlayerSkipBackFilled from "@tabler/icons-react-native/IconPlayerSkipBackFilled";
import IconPlayerSkipForwardFilled from "@tabler/icons-react-native/IconPlayerSkipForwardFilled";
import IconRotate from "@tabler/icons-react-native/IconRotate";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { PressableScale } from "@/components/ui/pressable-scale";
import type { Playback } from "@/hooks/use-playback";
import { colors } from "@/lib/theme";

const ACTION_ICONS = {
  play: IconPlayerPlayFilled,
  pause: IconPlayerPauseFilled,
  replay: IconRotate,
};

function getToggleAction({ isPlaying, hasEnded }: Playback): keyof typeof ACTION_ICONS {
  if (isPlaying) return "pause";
  return hasEnded ? "replay" : "play";
}

interface TransportControlsProps {
  playback: Playback;
  onSkip: (clipCount: number) => void;
}

export function TransportControls({ playback, onSkip }: TransportControlsProps) {
  const { t } = useTranslation("board");
  const action = getToggleAction(playback);
  const ActionIcon = ACTION_ICONS[action];

  return (
    <View className="flex-row items-center justify-center gap-4">
      <IconButton
        icon={IconPlayerSkipBackFilled}
        label={t("playback.previous")}
        onPress={() => onSkip(-1)}
      />
      <PressableScale
        aria-label={t(`playback.${action}`)}
        className="size-14 items-center justify-center rounded-full bg-primary"
        onPress={playback.togglePlayback}
      >
        <ActionIcon size={24} color={colors.onPrimary} />
      </PressableScale>
      <IconButton
        icon={IconPlayerSkipForwardFilled}
        label={t("playback.next")}
        onPress={() => onSkip(1)}
      />
    </View>
  );
}
