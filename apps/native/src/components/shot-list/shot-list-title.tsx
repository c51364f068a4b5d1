import { useTranslation } from "react-i18next";

import { ScreenTitle } from "@/components/ui/screen-title";
import { Text } from "@/components/ui/text";
import { useTotals } from "@/hooks/use-shots";

export function ShotListTitle() {
  const { t } = useTranslation("shots");
  const { completedShotCount, shotCount } = useTotals();

  return (
    <ScreenTitle
      title={t("title")}
      className="px-4"
      accessory={
        shotCount > 0 && (
          <Text variant="secondary" className="tabular-nums">
            {t("progress", { ns: "film", completed: completedShotCount, total: shotCount })}
          </Text>
        )
      }
    />
  );
}
