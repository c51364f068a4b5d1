import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LabelledField, PickerValue } from "@/components/pickers/picker-field";
import { Menu } from "@/components/ui/menu";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { TextField } from "@/components/ui/text-field";
import { useDayMenuItems } from "@/hooks/use-day-menu-items";
import type { RowForm } from "@/hooks/use-row-form";
import { SCENE_TEXT_LIMITS, type SceneValues } from "@/lib/plan/fields";
import { TIMES_OF_DAY } from "@/lib/shots/fields";

export function SceneFields({ form }: { form: RowForm<SceneValues> }) {
  const { t } = useTranslation(["plan", "film"]);
  const { values, setValues } = form;
  const dayItems = useDayMenuItems(values.shootDayId, (shootDayId) => setValues({ shootDayId }));
  const selectedDayItem = dayItems.find((item) => item.selected);
  const unscheduledItem = {
    id: "unscheduled",
    label: t("unscheduled"),
    selected: !selectedDayItem,
    onSelect: () => setValues({ shootDayId: null }),
  };

  return (
    <View className="gap-4">
      <View className="flex-row gap-3">
        <TextField
          label={t("scene.number")}
          className="w-24"
          inputClassName="font-mono"
          autoCapitalize="characters"
          autoCorrect={false}
          value={values.number}
          maxCodePoints={SCENE_TEXT_LIMITS.number}
          error={
            form.isInvalid("number") && !values.number.trim() ? t("scene.numberRequired") : null
          }
          onChangeText={(number) => setValues({ number })}
        />
        <TextField
          label={t("scene.name")}
          placeholder={t("scene.namePlaceholder")}
          className="flex-1"
          value={values.name}
          maxCodePoints={SCENE_TEXT_LIMITS.name}
          onChangeText={(name) => setValues({ name })}
        />
      </View>
      <TextField
        label={t("scene.location")}
        placeholder={t("scene.locationPlaceholder")}
        icon={IconMapPin}
        value={values.locationNote}
        maxCodePoints={SCENE_TEXT_LIMITS.locationNote}
        onChangeText={(locationNote) => setValues({ locationNote })}
      />
      <LabelledField label={t("scene.timeOfDay")}>
        <SegmentedControl
          label={t("scene.timeOfDay")}
          options={TIMES_OF_DAY.map((value) => ({ value, label: t(`film:timeOfDay.${value}`) }))}
          value={values.timeOfDay}
          onChange={(timeOfDay) => setValues({ timeOfDay })}
        />
      </LabelledField>
      <LabelledField label={t("scene.day")}>
        <Menu isStretched items={[unscheduledItem, ...dayItems]} testID="scene-day">
          <PickerValue icon={IconCalendarEvent} text={(selectedDayItem ?? unscheduledItem).label} />
        </Menu>
      </LabelledField>
    </View>
  );
}
