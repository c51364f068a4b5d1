import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { PlanCard } from "@/components/billing/plan-card";
import { Button } from "@/components/ui/button";
import { useProjectUsage } from "@/hooks/use-project-usage";
import type { Entitlement } from "@/lib/billing/entitlement";
import { formatDate } from "@/lib/format/date";

/** The card of an account that never had Pro, or whose Pro has lapsed. */
export function FreePlanCard({ entitlement }: { entitlement: Entitlement }) {
  const { t, i18n } = useTranslation("billing");
  const router = useRouter();
  const usage = useProjectUsage();
  const { status, expiresAt, freeProjectLimit } = entitlement;

  const details = expiresAt
    ? {
        subtitle: t("subscription.ended", { date: formatDate(expiresAt, i18n.language) }),
        note: t("subscription.lapsedNote", { limit: freeProjectLimit }),
      }
    : {
        subtitle: usage ? t("subscription.projectsUsed", usage) : undefined,
        meter: { filled: usage?.used ?? 0, total: freeProjectLimit },
        note: t("subscription.invitedNote"),
      };

  return (
    <PlanCard
      title={t(`status.${status}`)}
      action={
        <Button
          label={t("subscription.upgrade")}
          size="sm"
          onPress={() => router.push("/paywall")}
        />
      }
      {...details}
    />
  );
}
