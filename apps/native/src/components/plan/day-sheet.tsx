import { useTranslation } from "react-i18next";

import { DayEditor } from "@/components/plan/day-editor";
import { NewDayForm } from "@/components/plan/new-day-form";
import { UnavailableSheet } from "@/components/plan/unavailable-sheet";
import { usePermissions } from "@/hooks/use-project";
import { useShootDay } from "@/hooks/use-shoot-day";
import { NEW_ROW_ID } from "@/lib/plan/fields";

export function DaySheet({ dayId }: { dayId: string }) {
  const { t } = useTranslation("plan");
  const { canEdit } = usePermissions();
  const day = useShootDay(dayId);

  if (!canEdit) return <UnavailableSheet reason={t("editorsOnly")} />;
  if (dayId === NEW_ROW_ID) return <NewDayForm />;
  return day ? <DayEditor day={day} /> : <UnavailableSheet reason={t("day.missing")} />;
}
