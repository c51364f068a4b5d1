import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { BenefitList } from "@/components/billing/benefit-list";
import { PaywallArtwork } from "@/components/billing/paywall-artwork";
import { Text } from "@/components/ui/text";
import { useProjectUsage } from "@/hooks/use-project-usage";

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
      <BenefitList />
    </View>
  );
}
