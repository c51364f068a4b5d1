import { useTranslation } from "react-i18next";

import { DayFields } from "@/components/plan/day-fields";
import { RowActions } from "@/components/plan/row-actions";
import { SheetScreen } from "@/components/ui/sheet-screen";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useRowForm } from "@/hooks/use-row-form";
import { useShootDays } from "@/hooks/use-schedule";
import type { LabelledDay } from "@/hooks/use-shoot-day";
import { confirm } from "@/lib/confirm";
import { daySchema } from "@/lib/plan/fields";

export function DayEditor({ day }: { day: LabelledDay }) {
  const { t } = useTranslation(["plan", "common"]);
  const days = useShootDays();
  const { updateRow, deleteRow } = useProjectActions();
  const form = useRowForm({
    initialValues: { label: day.label, date: day.date },
    schema: daySchema,
    onSave: (_values, changes) => updateRow("shootDays", day.id, changes),
  });

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("day.deleteTitle", { day: day.title }),
      message: t("day.deleteMessage"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (!isConfirmed) return;
    form.close();
    deleteRow("shootDays", day.id);
  }

  return (
    <SheetScreen
      title={day.title}
      footer={
        <RowActions
          table="shootDays"
          rowId={day.id}
          siblingIds={days.map(({ id }) => id)}
          deleteLabel={t("day.delete")}
          onDelete={confirmDelete}
          onSave={form.save}
        />
      }
    >
      <DayFields form={form} dayIndex={day.index} />
    </SheetScreen>
  );
}
