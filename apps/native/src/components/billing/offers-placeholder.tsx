import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconCreditCardOff from "@tabler/icons-react-native/IconCreditCardOff";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { OffersState } from "@/hooks/use-offers";
import { colors } from "@/lib/theme";

const ICONS = { offline: IconCloudOff, failed: IconAlertTriangle, unavailable: IconCreditCardOff };

/** Takes the plans' position while there are none to show. */
export function OffersPlaceholder({ state }: { state: Exclude<OffersState, { status: "ready" }> }) {
  const { t } = useTranslation(["billing", "common"]);

  if (state.status === "loading") {
    return (
      <View accessible role="progressbar" aria-label={t("paywall.loading")} className="gap-2.5">
        <Skeleton className="h-15.5 rounded-xl" />
        <Skeleton className="h-15.5 rounded-xl" />
      </View>
    );
  }

  const Icon = ICONS[state.status];
  return (
    <Card className="min-h-33.5 items-center justify-center gap-1.5 px-5 py-4">
      <Icon size={26} color={colors.muted} strokeWidth={1.5} />
      <Text variant="input" role="alert" className="font-sans-semibold text-center">
        {t(`blocked.${state.status}.title`)}
      </Text>
      <Text variant="secondary" className="text-center">
        {t(`blocked.${state.status}.message`)}
      </Text>
      {state.status === "failed" && (
        <Button
          label={t("common:retry")}
          variant="secondary"
          size="sm"
          className="mt-1.5"
          onPress={state.retry}
        />
      )}
    </Card>
  );
}
