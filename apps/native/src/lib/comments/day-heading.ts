import type { Comment } from "@/lib/api/types";
import { formatDate, toWallClockDate } from "@/lib/format/date";
import { i18n } from "@/lib/i18n";

type Dated = Pick<Comment, "createdAt">;

/** Returns the heading above the first comment of each day. A thread that starts today has none. */
export function getDayHeading(
  comment: Dated,
  previousComment: Dated | undefined,
  language: string,
  now: Date,
): string | null {
  const date = toWallClockDate(new Date(comment.createdAt));
  if (date === toWallClockDate(new Date(previousComment?.createdAt ?? now))) return null;

  const t = i18n.getFixedT(language, "common");
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date === toWallClockDate(now)) return t("time.today");
  if (date === toWallClockDate(yesterday)) return t("time.yesterday");
  return formatDate(comment.createdAt, language);
}
