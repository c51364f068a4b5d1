import IconMoon from "@tabler/icons-react-native/IconMoon";
import IconSun from "@tabler/icons-react-native/IconSun";
import IconSunrise from "@tabler/icons-react-native/IconSunrise";
import IconSunset from "@tabler/icons-react-native/IconSunset";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SunArc } from "@/components/call-sheets/weather/sun-arc";
import type { IconComponent } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { SunTimes } from "@/lib/call-sheets/conditions";
import { formatSunset, NO_VALUE } from "@/lib/call-sheets/format";
import { colors } from "@/lib/theme";

function SunTime({
  icon: Icon,
  label,
  time,
}: {
  icon: IconComponent;
  label: string;
  time: string;
}) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${time}`}
      className="flex-row items-center gap-1"
    >
      <Icon size={16} color={colors.muted} />
      <Text variant="mono">{time}</Text>
    </View>
  );
}

export function SunReadout({ sunTimes, generalCall }: { sunTimes: SunTimes; generalCall: string }) {
  const { t } = useTranslation("callSheets");
  const { sunrise, sunset, dayType } = sunTimes;

  if (dayType === "polarDay" || dayType === "polarNight") {
    const Icon = dayType === "polarDay" ? IconSun : IconMoon;
    return (
      <View className="w-42 items-center gap-1.5">
        <Icon size={26} color={colors.primary} strokeWidth={1.75} />
        <Text variant="secondary" className="text-center">
          {t(`sun.${dayType}`)}
        </Text>
      </View>
    );
  }

  return (
    <View className="w-42">
      {sunrise && sunset && <SunArc sunrise={sunrise} sunset={sunset} generalCall={generalCall} />}
      <View className="flex-row flex-wrap justify-between">
        <SunTime icon={IconSunrise} label={t("sun.sunrise")} time={sunrise ?? NO_VALUE} />
        <SunTime icon={IconSunset} label={t("sun.sunset")} time={formatSunset(sunTimes, t)} />
      </View>
    </View>
  );
}
