import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/text";
import { useProjectUsage } from "@/hooks/use-project-usage";

export function FreeProjectsLabel() {
  const { t } = useTranslation("billing");
  const usage = useProjectUsage();

  if (!usage) return null;
  return (
    <Text variant="secondary">
      {t(usage.used > usage.limit ? "usageOverLimit" : "usage", usage)}
    </Text>
  );
}
