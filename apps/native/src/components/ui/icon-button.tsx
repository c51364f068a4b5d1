import { View } from "react-native";

import { BUTTON_VARIANTS, type ButtonVariant } from "@/components/ui/button";
import type { IconComponent } from "@/components/ui/icon";
import { PressableScale, type PressableScaleProps } from "@/components/ui/pressable-scale";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

type IconCircleProps = { icon: IconComponent; variant?: ButtonVariant; color?: string };

/** The look of an IconButton without its press handling, for menu triggers and list rows. */
export function IconCircle({ icon: Icon, variant = "secondary", color }: IconCircleProps) {
  const appearance = BUTTON_VARIANTS[variant];
  return (
    <View className={cn("size-9 items-center justify-center rounded-full", appearance.className)}>
      <Icon size={20} color={color ?? appearance.color} />
    </View>
  );
}

type IconButtonProps = Omit<PressableScaleProps, "children"> &
  IconCircleProps & { label: string; onPress: () => void };

export function IconButton({ icon, label, variant, color, className, ...props }: IconButtonProps) {
  return (
    <PressableScale
      aria-label={label}
      className={cn("size-11 items-center justify-center rounded-full", className)}
      {...props}
    >
      <IconCircle icon={icon} variant={variant} color={props.disabled ? colors.input : color} />
    </PressableScale>
  );
}
