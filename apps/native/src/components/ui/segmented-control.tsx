import { Pressable, View } from "react-native";

import type { IconComponent } from "@/components/ui/icon";
import { MAX_CONTROL_FONT_SCALE, Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";
import { haptics } from "@/utils/haptics";

export type Segment<Value> = {
  value: Value;
  label: string;
  icon?: IconComponent;
  iconColor?: string;
  disabled?: boolean;
};

type SegmentedControlProps<Value> = {
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The accessibility label of the group. */
  label?: string;
  disabled?: boolean;
  className?: string;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  label,
  disabled,
  className,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn("border-border bg-card flex-row rounded-xl border p-0.5", className)}
    >
      {options.map(({ icon: Icon, ...option }) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.foreground : colors.muted;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={disabled || option.disabled}
            onPress={() => {
              if (isSelected) return;
              haptics.selection();
              onChange(option.value);
            }}
            className={cn(
              "min-h-11 flex-auto flex-row items-center justify-center gap-1.5 rounded-[10px] px-1",
              isSelected ? "bg-selected" : "active:bg-surface-elevated",
              option.disabled && "opacity-50",
            )}
          >
            {Icon && <Icon size={16} color={option.iconColor ?? color} />}
            <Text
              variant="secondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              className="font-sans-semibold shrink text-center"
              style={{ color }}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
