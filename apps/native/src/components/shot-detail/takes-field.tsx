import IconMinus from "@tabler/icons-react-native/IconMinus";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { usePermissions } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import type { Shot } from "@/lib/api/types";
import { getTakesAfterDelta } from "@/lib/shots/status";
import { colors } from "@/lib/theme";
import { haptics } from "@/utils/haptics";

function TakeButton({ shot, delta }: { shot: Shot; delta: -1 | 1 }) {
  const { t } = useTranslation("shots");
  const { addTakes } = useProjectActions();
  const isAtLimit = getTakesAfterDelta(shot, delta) === shot.takes;
  const Icon = delta === 1 ? IconPlus : IconMinus;

  return (
    <PressableScale
      aria-label={t(delta === 1 ? "detail.addTake" : "detail.removeTake")}
      disabled={isAtLimit}
      onPress={() => {
        addTakes(shot.id, delta);
        haptics[delta === 1 ? "medium" : "light"]();
      }}
      className="bg-surface-elevated h-11 w-13 items-center justify-center rounded-[10px]"
    >
      <Icon size={20} color={isAtLimit ? colors.input : colors.foreground} />
    </PressableScale>
  );
}

export function TakesField({ shot }: { shot: Shot }) {
  const { t } = useTranslation("shots");
  const { canTrack } = usePermissions();

  return (
    <View className="min-h-13.5 flex-row items-center pr-1.5 pl-3">
      <Text className="flex-1">{t("field.takes")}</Text>
      {canTrack && <TakeButton shot={shot} delta={-1} />}
      <Text
        testID="take-count"
        aria-live="polite"
        className="font-mono-semibold min-w-12 text-center text-[20px] leading-[26px]"
      >
        {shot.takes}
      </Text>
      {canTrack && <TakeButton shot={shot} delta={1} />}
    </View>
  );
}
