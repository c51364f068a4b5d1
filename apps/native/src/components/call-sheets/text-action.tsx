import { Pressable, View } from "react-native";

import type { IconComponent } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";

type TextActionLabelProps = { icon?: IconComponent; label: string };

/** The look of a TextAction, for a menu's trigger. */
export function TextActionLabel({ icon: Icon, label }: TextActionLabelProps) {
  return (
    <View className="min-h-11 min-w-11 flex-row items-center gap-1">
      {Icon && <Icon size={16} color={colors.primary} />}
      <Text variant="secondary" className="font-sans-semibold text-primary">
        {label}
      </Text>
    </View>
  );
}

export function TextAction({ onPress, ...props }: TextActionLabelProps & { onPress: () => void }) {
  return (
    <Pressable role="button" className="active:opacity-70" onPress={onPress}>
      <TextActionLabel {...props} />
    </Pressable>
  );
}
