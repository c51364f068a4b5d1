import IconPlayerPlayFilled from "@tabler/icons-react-native/IconPlayerPlayFilled";
import { useTranslation } from "react-i18next";

import { PressableScale } from "@/components/ui/pressable-scale";
import { colors } from "@/lib/theme";

export function PlayButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation("board");

  return (
    <PressableScale
      aria-label={t("playback.open")}
      className="size-11 items-center justify-center rounded-full bg-primary"
      onPress={() => onPress()}
    >
      <IconPlayerPlayFilled size={20} color={colors.onPrimary} />
    </PressableScale>
  );
}
