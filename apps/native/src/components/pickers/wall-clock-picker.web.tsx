import { type ChangeEvent, useState } from "react";
import { View } from "react-native";

import type { WallClockPickerProps } from "@/components/pickers/wall-clock-picker-props";
import { DATE_RANGE } from "@/lib/plan/fields";

/** Covers the trigger with the browser's own input, which is visible while it has the focus. */
export function WallClockPicker(props: WallClockPickerProps) {
  const { mode, value, onChange, label, className, children } = props;
  // Typing passes through incomplete values, such as the year 0002.
  const [invalidText, setInvalidText] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setInvalidText(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <View className={className}>
      {children}
      <input
        required
        type={mode}
        aria-label={label}
        value={invalidText ?? value ?? ""}
        {...(mode === "date" && DATE_RANGE)}
        className="absolute inset-y-0 right-0 min-w-full cursor-pointer rounded-[10px] border border-primary bg-surface-elevated px-2.5 font-mono text-[16px] text-foreground opacity-0 scheme-dark outline-none not-focus:w-full focus:opacity-100"
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={handleChange}
        onBlur={() => setInvalidText(null)}
      />
    </View>
  );
}
