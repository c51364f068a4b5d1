import { View } from "react-native";

import { ActionRow } from "@/components/plan/action-row";
import type { IconComponent } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";

const CLASS_NAME = "min-h-14 justify-center rounded-xl border border-dashed border-input";

type EmptySlotProps = {
  icon: IconComponent;
  label: string;
  "aria-label"?: string;
  onPress: () => void;
};

/** A dashed outline where a card will be, which adds its content. */
export function EmptySlot({ icon, label, ...props }: EmptySlotProps) {
  return (
    <PressableScale aria-label={label} className={CLASS_NAME} {...props}>
      <ActionRow icon={icon} label={label} />
    </PressableScale>
  );
}

export function ReadOnlyEmptySlot({ message }: { message: string }) {
  return (
    <View className={CLASS_NAME}>
      <Text variant="secondary" className="px-3 text-center">
        {message}
      </Text>
    </View>
  );
}
