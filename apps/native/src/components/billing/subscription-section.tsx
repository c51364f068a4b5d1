import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FreePlanCard } from "@/components/billing/free-plan-card";
import { ProPlanCard } from "@/components/billing/pro-plan-card";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Skeleton } from "@/components/ui/skeleton";
import { entitlementQuery } from "@/lib/billing/entitlement";

export function SubscriptionSection() {
  const { t } = useTranslation("billing");
  return (
    <Section title={t("subscription.title")}>
      <SubscriptionCard />
    </Section>
  );
}

function SubscriptionCard() {
  const { t } = useTranslation(["billing", "common"]);
  const { data: entitlement, isLoading, refetch } = useQuery(entitlementQuery);

  if (entitlement?.tier === "pro") return <ProPlanCard entitlement={entitlement} />;
  if (entitlement) return <FreePlanCard entitlement={entitlement} />;
  if (isLoading) {
    return (
      <View accessible role="progressbar" aria-label={t("common:loading")}>
        <Skeleton className="h-28 rounded-xl" />
      </View>
    );
  }
  return (
    <Notice
      message={t("subscription.loadFailed")}
      action={
        <Button label={t("common:retry")} variant="ghost" size="sm" onPress={() => refetch()} />
      }
    />
  );
}
