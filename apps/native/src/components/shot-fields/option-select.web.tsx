import { type KeyboardEvent, useEffect } from "react";
import { View } from "react-native";

import type { OptionSelectProps } from "@/components/shot-fields/option-select-props";
import { useFocusOnMount } from "@/hooks/use-focus-on-mount";
import { cn } from "@/utils/cn";

// Safari has no showPicker for a select; there Space or a click opens it.
function showOptions(select: HTMLSelectElement | null): void {
  if (navigator.userActivation.isActive) select?.showPicker?.();
}

/** Covers `children` with a transparent select, for the browser's keyboard handling and type-ahead. */
export function OptionSelect<Value extends string>({
  label,
  value,
  options,
  onChange,
  onSubmit,
  autoFocus,
  className,
  children,
}: OptionSelectProps<Value>) {
  const selectRef = useFocusOnMount<HTMLSelectElement>(autoFocus !== undefined);

  useEffect(() => {
    if (autoFocus === "open") showOptions(selectRef.current);
  }, [autoFocus, selectRef]);

  function handleKeyDown(event: KeyboardEvent<HTMLSelectElement>): void {
    if (event.key !== "Enter") return;
    event.preventDefault();
    if (onSubmit) onSubmit();
    else showOptions(event.currentTarget);
  }

  return (
    <View
      className={cn("outline-primary -outline-offset-2 has-focus-visible:outline-2", className)}
    >
      <View aria-hidden>{children}</View>
      <select
        ref={selectRef}
        aria-label={label}
        value={value}
        onChange={(event) => onChange(options[event.target.selectedIndex].value)}
        onKeyDown={handleKeyDown}
        className="bg-surface-elevated text-foreground absolute inset-0 size-full cursor-pointer font-sans text-[16px] opacity-0 scheme-dark"
      >
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </View>
  );
}
