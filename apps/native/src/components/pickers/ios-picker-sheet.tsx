import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { PickerOptions } from "@/lib/plan/picker-date";
import { colors } from "@/lib/theme";

// UIDatePicker has no 24-hour option; it follows its locale.
const LOCALE_WITH_24_HOUR_CLOCK = "en-GB";

type IosPickerSheetProps = {
  title: string;
  options: PickerOptions;
  onConfirm: (date: Date) => void;
  onClose: () => void;
};

/** iOS has picker views but no picker dialog. The value is committed once, on Done. */
export function IosPickerSheet({ title, options, onConfirm, onClose }: IosPickerSheetProps) {
  const { t, i18n } = useTranslation("common");
  const [date, setDate] = useState(options.value);
  const isTime = options.mode === "time";

  function confirmDate(): void {
    onConfirm(date);
    onClose();
  }

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <View className="flex-1 justify-end bg-black/60" onAccessibilityEscape={onClose}>
        <Pressable role="button" aria-label={t("cancel")} className="flex-1" onPress={onClose} />
        <View
          className="w-full max-w-md items-center self-center rounded-t-[28px] bg-surface-navigation p-4"
          style={{ paddingBottom: 16 + (initialWindowMetrics?.insets.bottom ?? 0) }}
        >
          <View className="flex-row items-center gap-3 self-stretch">
            <Text variant="heading" role="heading" numberOfLines={1} className="flex-1">
              {title}
            </Text>
            <Button label={t("done")} size="sm" onPress={confirmDate} />
          </View>
          <DateTimePicker
            {...options}
            testID="date-time-picker"
            value={date}
            display={isTime ? "spinner" : "inline"}
            locale={isTime ? LOCALE_WITH_24_HOUR_CLOCK : i18n.language}
            themeVariant="dark"
            accentColor={colors.primary}
            onValueChange={(_event, pickedDate) => setDate(pickedDate)}
          />
        </View>
      </View>
    </Modal>
  );
}
