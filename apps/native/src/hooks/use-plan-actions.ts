import { useTranslation } from "react-i18next";

import { usePlanRoutes } from "@/hooks/use-plan-routes";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useShootDays } from "@/hooks/use-schedule";
import { DEFAULT_SHEET_VALUES } from "@/lib/call-sheets/fields";
import { getNewDayValues, MAX_DAYS_PER_PROJECT } from "@/lib/plan/fields";
import { toast } from "@/lib/toast";

type PlanActions = {
  /** Appends a day and returns its id, or null at the limit. */
  addDay: () => string | null;
  /** Creates the sheet of day `dayId` and opens it. */
  createCallSheet: (dayId: string) => void;
};

export function usePlanActions(): PlanActions {
  const { t } = useTranslation("plan");
  const days = useShootDays();
  const { createRow, updateRow } = useProjectActions();
  const { openDayRoute } = usePlanRoutes();

  function addDay(): string | null {
    if (days.length < MAX_DAYS_PER_PROJECT) return createRow("shootDays", getNewDayValues(days));
    toast.error(t("day.limitReached", { max: MAX_DAYS_PER_PROJECT }));
    return null;
  }

  function createCallSheet(dayId: string): void {
    if (!createRow("callSheets", { shootDayId: dayId })) return;
    // Creating a sheet that was deleted revives its row, with the old values.
    updateRow("callSheets", dayId, DEFAULT_SHEET_VALUES);
    openDayRoute("call-sheet", dayId);
  }

  return { addDay, createCallSheet };
}
