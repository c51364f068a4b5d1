import { View } from "react-native";

import type { OptionSelectProps } from "@/components/shot-fields/option-select-props";
import { Menu } from "@/components/ui/menu";

export function OptionSelect<Value extends string>({
  label,
  value,
  options,
  onChange,
  className,
  children,
}: OptionSelectProps<Value>) {
  const items = options.map((option) => ({
    id: option.value,
    label: option.label,
    selected: option.value === value,
    onSelect: () => onChange(option.value),
  }));
  const selectedLabel = items.find((item) => item.selected)?.label;

  return (
    <View className={className}>
      <Menu isStretched label={`${label}, ${selectedLabel}`} items={items}>
        {children}
      </Menu>
    </View>
  );
}
