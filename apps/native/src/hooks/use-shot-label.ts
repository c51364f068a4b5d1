import { useTranslation } from "react-i18next";

import { useShot, useShotNumber } from "@/hooks/use-shots";
import { formatDuration } from "@/lib/format/duration";

/** Returns a card's accessibility label: "Shot 04, She looks up, Ready, 3.5s". */
export function useShotLabel(shotId: string): string {
  const { t } = useTranslation("film");
  const shot = useShot(shotId);
  const number = useShotNumber(shotId);

  if (!shot) return "";
  return [
    t("shotTitle", { number }),
    shot.content.trim() || t("untitledShot"),
    t(`status.${shot.status}`),
    formatDuration(shot.durationSec),
  ].join(", ");
}
