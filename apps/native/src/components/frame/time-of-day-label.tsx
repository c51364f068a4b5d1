import IconMoon from "@tabler/icons-react-native/IconMoon";
import IconSun from "@tabler/icons-react-native/IconSun";
import IconSunrise from "@tabler/icons-react-native/IconSunrise";
import IconSunset2 from "@tabler/icons-react-native/IconSunset2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { TimeOfDay } from "@/lib/api/types";
import { colors } from "@/lib/theme";

const TIME_OF_DAY_ICONS = { day: IconSun, night: IconMoon, dawn: IconSunrise, dusk: IconSunset2 };

export function TimeOfDayLabel({ timeOfDay }: { timeOfDay: TimeOfDay }) {
  const { t } = useTranslation("film");
  const Icon = TIME_OF_DAY_ICONS[timeOfDay];

  return (
    <View className="flex-row items-center gap-1">
      <Icon size={14} color={colors.muted} />
      <Text variant="secondary" className="text-muted">
        {t(`timeOfDay.${timeOfDay}`)}
      </Text>
    </View>
  );
}
