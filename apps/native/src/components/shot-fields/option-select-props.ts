import type { ReactNode } from "react";

export type SelectOption<Value> = { value: Value; label: string };

export type OptionSelectProps<Value> = {
  label: string;
  value: Value;
  options: readonly SelectOption<Value>[];
  onChange: (value: Value) => void;
  /** Web only: replaces Enter's default of opening the options. */
  onSubmit?: () => void;
  /** Web only. "open" also shows the options. */
  autoFocus?: "focus" | "open";
  className?: string;
  /** Displays the current value. It must not be pressable. */
  children: ReactNode;
};
