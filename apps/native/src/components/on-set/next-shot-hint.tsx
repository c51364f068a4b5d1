import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ShotContent } from "@/components/board/shot-content";
import { ShotFrame } from "@/components/frame/shot-frame";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { useShot, useShotNumber } from "@/hooks/use-shots";
import { formatFocalLength } from "@/lib/format/focal-length";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

interface NextShotHintProps {
  nextShotId: string | undefined;
  isCurrentDone: boolean;
  onPress: (shotId: string) => void;
}

export function NextShotHint({ nextShotId, isCurrentDone, onPress }: NextShotHintProps) {
  const { t } = useTranslation("onSet");

  if (nextShotId) {
    return <NextShotButton shotId={nextShotId} isHighlighted={isCurrentDone} onPress={onPress} />;
  }
  return (
    <View className="min-h-12 justify-center">
      <Text
        className={cn(
          "text-center font-sans-medium",
          isCurrentDone ? "text-status-shot" : "text-muted",
        )}
      >
        {t(isCurrentDone ? "wrapped" : "lastRemaining")}
      </Text>
    </View>
  );
}

interface NextShotButtonProps {
  shotId: string;
  isHighlighted: boolean;
  onPress: (shotId: string) => void;
}

function NextShotButton({ shotId, isHighlighted, onPress }: NextShotButtonProps) {
  const { t } = useTranslation(["onSet", "film"]);
  const shot = useShot(shotId);
  const number = useShotNumber(shotId);

  if (!shot) return null;

  const focalLength = formatFocalLength(shot.focalLengthMm);
  const summary = [t("next"), number, t(`film:size.${shot.shotSize}`), focalLength];
  const color = isHighlighted ? colors.primary : colors.muted;

  return (
    <PressableScale
      className="min-h-12 flex-row items-center gap-2.5"
      onPress={() => onPress(shotId)}
    >
      <ShotFrame shotId={shotId} size="thumbnail" isCropped className="h-9 w-16 rounded-md" />
      <View className="flex-1">
        <Text
          variant="caption"
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
          className="font-sans-medium"
          style={{ color }}
        >
          {summary.filter(Boolean).join(" · ")}
        </Text>
        <ShotContent
          shot={shot}
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
          className="font-sans-medium"
        />
      </View>
      <IconChevronRight size={20} color={color} />
    </PressableScale>
  );
}
