import IconCircle from "@tabler/icons-react-native/IconCircle";
import IconCircleCheckFilled from "@tabler/icons-react-native/IconCircleCheckFilled";
import type { ReactNode } from "react";

import { PressableScale } from "@/components/ui/pressable-scale";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";
import { haptics } from "@/utils/haptics";

type RadioCardProps = {
  selected: boolean;
  disabled?: boolean;
  onSelect: () => void;
  children: ReactNode;
};

/** One option of a radio group that needs more than a line of text. */
export function RadioCard({ selected, disabled, onSelect, children }: RadioCardProps) {
  const Icon = selected ? IconCircleCheckFilled : IconCircle;
  return (
    <PressableScale
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      className={cn(
        "min-h-15 flex-row items-center gap-3 rounded-xl border px-3.5 py-2.5",
        selected ? "border-primary bg-primary-subtle" : "border-border bg-card",
      )}
      onPress={() => {
        haptics.selection();
        onSelect();
      }}
    >
      <Icon size={24} color={selected ? colors.primary : colors.input} strokeWidth={1.5} />
      {children}
    </PressableScale>
  );
}
