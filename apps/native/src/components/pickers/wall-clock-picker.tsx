import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform, Pressable } from "react-native";

import { IosPickerSheet } from "@/components/pickers/ios-picker-sheet";
import type { WallClockPickerProps } from "@/components/pickers/wall-clock-picker-props";
import { fromPickerDate, getPickerOptions } from "@/lib/plan/picker-date";
import { cn } from "@/utils/cn";

/** Opens the system's date or time picker. */
export function WallClockPicker(props: WallClockPickerProps) {
  const { mode, value, onChange, label, className, children } = props;
  const [isIosSheetOpen, setIsIosSheetOpen] = useState(false);

  function commitDate(date: Date): void {
    const pickedValue = fromPickerDate(mode, date);
    if (pickedValue !== value) onChange(pickedValue);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === "ios") return setIsIosSheetOpen(true);
    DateTimePickerAndroid.open({
      ...getPickerOptions(mode, value),
      is24Hour: true,
      onValueChange: (_event, date) => commitDate(date),
    });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ?? undefined}
        className={cn("active:opacity-70", className)}
        onPress={openPicker}
      >
        {children}
      </Pressable>
      {isIosSheetOpen && (
        <IosPickerSheet
          title={label}
          options={getPickerOptions(mode, value)}
          onConfirm={commitDate}
          onClose={() => setIsIosSheetOpen(false)}
        />
      )}
    </>
  );
}
