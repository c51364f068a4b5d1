import { useTranslation } from "react-i18next";

import { ScreenTitle } from "@/components/ui/screen-title";
import { Text } from "@/components/ui/text";
import { useTotals } from "@/hooks/use-shots";

function ShotProgress() {
  const { t } = useTranslation("film");
  const { completedShotCount, shotCount } = useTotals();
  if (shotCount === 0) return null;

  return (
    <Text variant="secondary" className="tabular-nums">
      {t("progress", { completed: completedShotCount, total: shotCount })}
    </Text>
  );
}

export function ShotListTitle() {
  const { t } = useTranslation("shots");
  return <ScreenTitle title={t("title")} className="px-4" accessory={<ShotProgress />} />;
}
