import { useTranslation } from "react-i18next";

import { useToday } from "@/hooks/use-today";
import { formatWallClockDate } from "@/lib/format/date";
import { addDays } from "@/lib/plan/wall-clock";

/** Returns a function that formats a shooting day's date as "Fri, May 14 · Today". */
export function useFormatDayDate(): (date: string | null) => string {
  const { t, i18n } = useTranslation(["plan", "common"]);
  const today = useToday();

  return (date) => {
    if (date === null) return t("day.noDate");
    const text = formatWallClockDate(date, i18n.language);
    if (date === today) return `${text} · ${t("common:time.today")}`;
    if (date === addDays(today, 1)) return `${text} · ${t("common:time.tomorrow")}`;
    return text;
  };
}
