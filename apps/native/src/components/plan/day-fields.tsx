import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import IconX from "@tabler/icons-react-native/IconX";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LabelledField, PickerValue } from "@/components/pickers/picker-field";
import { WallClockPicker } from "@/components/pickers/wall-clock-picker";
import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import type { RowForm } from "@/hooks/use-row-form";
import { formatWallClockDate } from "@/lib/format/date";
import { DAY_TEXT_LIMITS, type DayValues } from "@/lib/plan/fields";

export function DayFields({ form, dayIndex }: { form: RowForm<DayValues>; dayIndex: number }) {
  const { t, i18n } = useTranslation("plan");
  const { values, setValues } = form;
  const dateText = values.date && formatWallClockDate(values.date, i18n.language, "long");

  return (
    <>
      <LabelledField label={t("day.date")}>
        <View className="flex-row items-center gap-1">
          <WallClockPicker
            mode="date"
            label={t("day.date")}
            className="flex-1"
            value={values.date}
            onChange={(date) => setValues({ date })}
          >
            <PickerValue icon={IconCalendarEvent} text={dateText ?? t("day.setDate")} />
          </WallClockPicker>
          {values.date !== null && (
            <IconButton
              icon={IconX}
              label={t("day.clearDate")}
              onPress={() => setValues({ date: null })}
            />
          )}
        </View>
      </LabelledField>
      <TextField
        label={t("day.label")}
        placeholder={t("day.title", { number: dayIndex + 1 })}
        value={values.label}
        maxCodePoints={DAY_TEXT_LIMITS.label}
        onChangeText={(label) => setValues({ label })}
      />
    </>
  );
}
