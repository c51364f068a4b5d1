import { View } from "react-native";

import type { IconComponent } from "@/components/ui/icon";
import { MAX_CONTROL_FONT_SCALE, Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

type BadgeProps = {
  label: string;
  icon?: IconComponent;
  variant?: "neutral" | "tint";
  className?: string;
};

export function Badge({ label, icon: Icon, variant = "neutral", className }: BadgeProps) {
  const isTinted = variant === "tint";
  return (
    <View
      className={cn(
        "min-h-6 flex-row items-center gap-1 rounded-lg px-2",
        isTinted ? "bg-primary-tint" : "bg-surface-elevated",
        className,
      )}
    >
      {Icon && <Icon size={14} color={isTinted ? colors.primary : colors.muted} />}
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className={cn("font-sans-semibold", isTinted ? "text-primary" : "text-foreground")}
      >
        {label}
      </Text>
    </View>
  );
}
