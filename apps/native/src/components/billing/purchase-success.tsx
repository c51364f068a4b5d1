import IconCheck from "@tabler/icons-react-native/IconCheck";
import { useLocalSearchParams, useRouter } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import { BenefitList } from "@/components/billing/benefit-list";
import { PaywallArtwork } from "@/components/billing/paywall-artwork";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { Text } from "@/components/ui/text";
import { useGoBack } from "@/hooks/use-go-back";
import { type Entitlement, getPeriodEndKey } from "@/lib/billing/entitlement";
import { formatDate } from "@/lib/format/date";
import { colors } from "@/lib/theme";
import { haptics } from "@/utils/haptics";

/** Replaces the paywall once the account has Pro, and continues to the route's `next` parameter. */
export function PurchaseSuccess({ entitlement }: { entitlement: Entitlement }) {
  const { t, i18n } = useTranslation(["billing", "common"]);
  const { next } = useLocalSearchParams<{ next?: string }>();
  const router = useRouter();
  const goBack = useGoBack();
  const title = t("paywall.success");

  useEffect(() => haptics.success(), []);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <SheetScreen
      title={title}
      headerLeft={<View />}
      className="grow justify-center"
      footer={
        next === "new-project" ? (
          <Button
            label={t("paywall.startProject")}
            onPress={() => router.replace("/new-project")}
          />
        ) : (
          <Button label={t("common:continue")} onPress={goBack} />
        )
      }
    >
      <View className="items-center">
        <PaywallArtwork />
        <View className="border-surface-navigation bg-primary -mt-7 size-15 items-center justify-center rounded-full border-4">
          <IconCheck size={30} color={colors.onPrimary} strokeWidth={2.5} />
        </View>
      </View>
      <View className="-mt-2 gap-1">
        <Text
          variant="largeTitle"
          role="heading"
          maxFontSizeMultiplier={1.3}
          className="text-center"
        >
          {title}
        </Text>
        {entitlement.expiresAt && (
          <Text className="text-muted text-center">
            {t(getPeriodEndKey(entitlement), {
              date: formatDate(entitlement.expiresAt, i18n.language),
            })}
          </Text>
        )}
      </View>
      <Card className="py-4">
        <BenefitList />
      </Card>
    </SheetScreen>
  );
}
