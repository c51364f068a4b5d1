import { View } from "react-native";

import type { IconComponent } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";

/** The look of a centered action that fills a card's width. Its parent handles the press. */
export function ActionRow({ icon: Icon, label }: { icon: IconComponent; label: string }) {
  return (
    <View className="min-h-11 flex-row items-center justify-center gap-1.5 px-3">
      <Icon size={18} color={colors.primary} />
      <Text className="shrink font-sans-semibold text-primary">{label}</Text>
    </View>
  );
}
