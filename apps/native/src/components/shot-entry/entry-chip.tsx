import { Pressable } from "react-native";

import type { IconComponent } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";
import { haptics } from "@/utils/haptics";

type EntryChipProps = {
  label: string;
  icon?: IconComponent;
  /** When defined, the chip is a radio option. */
  isSelected?: boolean;
  onPress: () => void;
};

export function EntryChip({ label, icon: Icon, isSelected, onPress }: EntryChipProps) {
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={() => {
        haptics.selection();
        onPress();
      }}
      className={cn(
        "h-13 max-w-52 min-w-13 flex-row items-center justify-center gap-1.5 rounded-[10px] px-3.5 active:opacity-70",
        isSelected ? "bg-primary" : "bg-surface-elevated",
      )}
    >
      {Icon && <Icon size={18} color={colors.primary} />}
      <Text
        numberOfLines={1}
        className={cn("font-sans-medium shrink", isSelected && "text-on-primary")}
      >
        {label}
      </Text>
    </Pressable>
  );
}
