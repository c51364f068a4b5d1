import type { ReactNode } from "react";

export type WallClockPickerProps = {
  mode: "date" | "time";
  /** "YYYY-MM-DD" or "HH:MM". Only a date can be null. */
  value: string | null;
  onChange: (value: string) => void;
  /** The accessibility label, and the title of the picker. */
  label: string;
  className?: string;
  /** The look of the trigger. It must not be pressable. */
  children: ReactNode;
};
