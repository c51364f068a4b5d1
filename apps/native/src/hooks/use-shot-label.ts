import { useTranslation } from "react-i18next";

import { useCommentCount } from "@/hooks/use-comments";
import { useShot, useShotNumber } from "@/hooks/use-shots";
import { formatDuration } from "@/lib/format/duration";

/** Returns a card's accessibility label: "Shot 04, She looks up, Ready, 3.5s, 2 comments". */
export function useShotLabel(shotId: string): string {
  const { t } = useTranslation(["film", "comments"]);
  const shot = useShot(shotId);
  const number = useShotNumber(shotId);
  const commentCount = useCommentCount(shotId);

  if (!shot) return "";
  return [
    t("shotTitle", { number }),
    shot.content.trim() || t("untitledShot"),
    t(`status.${shot.status}`),
    formatDuration(shot.durationSec),
    ...(commentCount > 0 ? [t("comments:count", { count: commentCount })] : []),
  ].join(", ");
}
