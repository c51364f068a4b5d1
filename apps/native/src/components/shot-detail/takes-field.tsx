import IconMinus from "@tabler/icons-react-native/IconMinus";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { RollingNumber } from "@/components/on-set/rolling-number";
import type { IconComponent } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { MAX_FONT_SCALE, Text } from "@/components/ui/text";
import { usePermissions } from "@/hooks/use-project";
import { useTakeActions } from "@/hooks/use-take-actions";
import type { Shot } from "@/lib/api/types";
import { colors } from "@/lib/theme";

type TakeButtonProps = {
  icon: IconComponent;
  label: string;
  /** Undefined at the limit of the count, which disables the button. */
  onPress?: () => void;
};

function TakeButton({ icon: Icon, label, onPress }: TakeButtonProps) {
  return (
    <PressableScale
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      className="bg-surface-elevated h-11 w-13 items-center justify-center rounded-[10px]"
    >
      <Icon size={20} color={onPress ? colors.foreground : colors.input} />
    </PressableScale>
  );
}

export function TakesField({ shot }: { shot: Shot }) {
  const { t } = useTranslation("shots");
  const { canTrack } = usePermissions();
  const { addTake, removeTake } = useTakeActions(shot);
  const { fontScale } = useWindowDimensions();

  return (
    <View className="min-h-13.5 flex-row items-center pr-1.5 pl-3">
      <Text className="flex-1">{t("field.takes")}</Text>
      {canTrack && (
        <TakeButton icon={IconMinus} label={t("detail.removeTake")} onPress={removeTake} />
      )}
      <View testID="take-count" aria-live="polite" className="min-w-12 items-center">
        <RollingNumber value={shot.takes} fontSize={20 * Math.min(fontScale, MAX_FONT_SCALE)} />
      </View>
      {canTrack && <TakeButton icon={IconPlus} label={t("detail.addTake")} onPress={addTake} />}
    </View>
  );
}
