import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";

import { PlanCard } from "@/components/billing/plan-card";
import { Button } from "@/components/ui/button";
import { type Entitlement, getPeriodEndKey } from "@/lib/billing/entitlement";
import { formatDate } from "@/lib/format/date";
import { countDaysUntil } from "@/utils/count-days-until";

const TRIAL_DAYS = 7;

export function ProPlanCard({ entitlement }: { entitlement: Entitlement }) {
  const { t, i18n } = useTranslation("billing");
  const { status, expiresAt, manageUrl } = entitlement;
  if (!expiresAt) return null;

  const periodEnd = t(getPeriodEndKey(entitlement), { date: formatDate(expiresAt, i18n.language) });
  const daysLeft = countDaysUntil(expiresAt);
  const details =
    status === "trial"
      ? {
          subtitle: t("subscription.daysLeft", { count: daysLeft }),
          meter: { filled: daysLeft, total: TRIAL_DAYS },
          note: periodEnd,
        }
      : { subtitle: periodEnd, note: t("subscription.proNote") };

  return (
    <PlanCard
      isHighlighted
      title={t(`status.${status}`)}
      action={
        // Pro that an operator granted has no store page.
        manageUrl ? (
          <Button
            label={t("subscription.manage")}
            variant="tint"
            size="sm"
            onPress={() => openURL(manageUrl)}
          />
        ) : null
      }
      {...details}
    />
  );
}
