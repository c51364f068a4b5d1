import { View } from "react-native";

import type { IconComponent } from "@/components/ui/icon";
import { MAX_CONTROL_FONT_SCALE, Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";

export function Badge({ label, icon: Icon }: { label: string; icon: IconComponent }) {
  return (
    <View className="bg-surface-elevated min-h-6 flex-row items-center gap-1 rounded-lg px-2">
      <Icon size={14} color={colors.muted} />
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="font-sans-semibold text-foreground"
      >
        {label}
      </Text>
    </View>
  );
}
