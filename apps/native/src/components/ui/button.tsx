import { ActivityIndicator } from "react-native";

import type { IconComponent } from "@/components/ui/icon";
import { PressableScale, type PressableScaleProps } from "@/components/ui/pressable-scale";
import { MAX_CONTROL_FONT_SCALE, MAX_FONT_SCALE, Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

export const BUTTON_VARIANTS = {
  primary: { className: "bg-primary", color: colors.onPrimary },
  secondary: { className: "bg-surface-elevated", color: colors.foreground },
  tint: { className: "bg-primary-tint", color: colors.primary },
  ghost: { className: "bg-transparent", color: colors.primary },
  destructive: { className: "bg-destructive", color: colors.onPrimary },
};

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

export type ButtonProps = Omit<PressableScaleProps, "children"> & {
  label: string;
  variant?: ButtonVariant;
  /** "md" is the 52 pt block button and "sm" the 36 pt pill. */
  size?: "md" | "sm";
  icon?: IconComponent;
  loading?: boolean;
};

export function Button({
  label,
  variant = "primary",
  size = "md",
  icon: Icon,
  loading = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const { className: variantClassName, color } = BUTTON_VARIANTS[variant];
  const isSmall = size === "sm";
  const contentColor = disabled ? colors.muted : color;

  return (
    <PressableScale
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={isSmall ? 4 : 0}
      className={cn(
        "flex-row items-center justify-center",
        isSmall ? "min-h-9 gap-1.5 rounded-full px-3.5" : "min-h-13 gap-2 rounded-xl px-5 py-2",
        // react-native-web ignores `hitSlop`.
        isSmall && "web:before:absolute web:before:-inset-1",
        variantClassName,
        variant === "ghost" && isSmall && "px-1",
        variant !== "ghost" && disabled && "bg-surface-elevated",
        className,
      )}
      {...props}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={contentColor} />
      ) : (
        Icon && <Icon size={isSmall ? 17 : 20} color={contentColor} />
      )}
      <Text
        variant={isSmall ? "body" : "input"}
        numberOfLines={isSmall ? 1 : 2}
        maxFontSizeMultiplier={isSmall ? MAX_CONTROL_FONT_SCALE : MAX_FONT_SCALE}
        className="font-sans-semibold shrink text-center"
        style={{ color: contentColor }}
      >
        {label}
      </Text>
    </PressableScale>
  );
}
