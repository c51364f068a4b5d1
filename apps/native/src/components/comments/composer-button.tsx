import { BUTTON_VARIANTS, type ButtonVariant } from "@/components/ui/button";
import type { IconComponent } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

type ComposerButtonProps = {
  icon: IconComponent;
  label: string;
  variant: ButtonVariant;
  disabled?: boolean;
  onPress: () => void;
};

export function ComposerButton({ icon: Icon, label, variant, ...props }: ComposerButtonProps) {
  const { className, color } = BUTTON_VARIANTS[props.disabled ? "secondary" : variant];
  return (
    <PressableScale
      aria-label={label}
      className={cn("size-11.5 items-center justify-center rounded-xl", className)}
      {...props}
    >
      <Icon size={22} color={props.disabled ? colors.input : color} />
    </PressableScale>
  );
}
