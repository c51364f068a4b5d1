import { useTranslation } from "react-i18next";

import { DayFields } from "@/components/plan/day-fields";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useRowForm } from "@/hooks/use-row-form";
import { useShootDays } from "@/hooks/use-schedule";
import { daySchema, getNewDayValues, MAX_DAYS_PER_PROJECT } from "@/lib/plan/fields";

export function NewDayForm() {
  const { t } = useTranslation("plan");
  const days = useShootDays();
  const { createRow } = useProjectActions();
  const form = useRowForm({
    initialValues: getNewDayValues(days),
    schema: daySchema,
    onSave: (values) => createRow("shootDays", values),
  });
  const isFull = days.length >= MAX_DAYS_PER_PROJECT;

  return (
    <SheetScreen
      title={t("day.newTitle")}
      footer={<Button label={t("addDay")} disabled={isFull} onPress={form.save} />}
    >
      {isFull && <Notice message={t("day.limitReached", { max: MAX_DAYS_PER_PROJECT })} />}
      <DayFields form={form} dayIndex={days.length} />
    </SheetScreen>
  );
}
