import { useTranslation } from "react-i18next";

import { useFormatDayDate } from "@/hooks/use-format-day-date";
import { usePlanActions } from "@/hooks/use-plan-actions";
import { useLabelledDays } from "@/hooks/use-shoot-day";

type DayMenuItem = { id: string; label: string; selected?: boolean; onSelect: () => void };

/** Returns a menu item for each shooting day, and one that selects a new day. */
export function useDayMenuItems(
  selectedDayId: string | null,
  onSelect: (dayId: string) => void,
): DayMenuItem[] {
  const { t } = useTranslation("plan");
  const formatDayDate = useFormatDayDate();
  const { addDay } = usePlanActions();

  function selectNewDay(): void {
    const dayId = addDay();
    if (dayId) onSelect(dayId);
  }

  return [
    ...useLabelledDays().map((day) => ({
      id: day.id,
      label: `${day.title} · ${formatDayDate(day.date)}`,
      selected: day.id === selectedDayId,
      onSelect: () => onSelect(day.id),
    })),
    { id: "new-day", label: t("newDay"), onSelect: selectNewDay },
  ];
}
