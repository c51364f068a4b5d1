import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/text";
import { entitlementQuery } from "@/lib/billing/entitlement";

export function PlanLabel() {
  const { t } = useTranslation("billing");
  const { data: entitlement } = useQuery(entitlementQuery);

  if (!entitlement) return null;
  return (
    <Text variant="caption" numberOfLines={1}>
      {t(`status.${entitlement.status}`)}
    </Text>
  );
}
