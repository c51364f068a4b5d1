import IconCloud from "@tabler/icons-react-native/IconCloud";
import IconDevices from "@tabler/icons-react-native/IconDevices";
import IconInfinity from "@tabler/icons-react-native/IconInfinity";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { PaywallArtwork } from "@/components/billing/paywall-artwork";
import { Text } from "@/components/ui/text";
import { useProjectUsage } from "@/hooks/use-project-usage";
import { colors } from "@/lib/theme";

const BENEFITS = [
  { name: "unlimitedProjects", icon: IconInfinity },
  { name: "noStorageQuota", icon: IconCloud },
  { name: "everyDevice", icon: IconDevices },
] as const;
// Below this height the artwork would push the plans out of view.
const MIN_HEIGHT_FOR_ARTWORK = 800;

export function PaywallPitch() {
  const { t } = useTranslation("billing");
  const { height, fontScale } = useWindowDimensions();
  const usage = useProjectUsage();
  const isAtLimit = usage !== null && usage.used >= usage.limit;

  return (
    <View className="gap-5">
      {height / fontScale >= MIN_HEIGHT_FOR_ARTWORK && <PaywallArtwork />}
      <View className="items-center gap-1">
        <Text variant="label" className="text-primary">
          {t("status.pro")}
        </Text>
        <Text
          variant="largeTitle"
          role="heading"
          maxFontSizeMultiplier={1.3}
          className="text-center"
        >
          {t("paywall.title")}
        </Text>
        <Text className="text-muted text-center">
          {isAtLimit ? t("paywall.limitReached", usage) : t("paywall.subtitle")}
        </Text>
      </View>
      <View className="gap-3 px-3.5">
        {BENEFITS.map(({ name, icon: Icon }) => (
          <View key={name} className="flex-row items-center gap-3">
            <Icon size={22} color={colors.primary} strokeWidth={1.75} />
            <Text className="flex-1">{t(`paywall.${name}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
