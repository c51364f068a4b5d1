import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RollingNumber } from "@/components/on-set/rolling-number";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { cn } from "@/utils/cn";

interface TakeCounterProps {
  takes: number;
  isCompact: boolean;
  onAdd?: () => void;
  onRemove?: () => void;
}

export function TakeCounter({ takes, isCompact, onAdd, onRemove }: TakeCounterProps) {
  const { t } = useTranslation(["onSet", "film"]);

  return (
    <View className={cn("flex-row", isCompact ? "h-18" : "h-25")}>
      <TakeButton label={t("removeTake")} onPress={onRemove} />
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={t("takesLabel", { takes })}
        className="w-27 items-center justify-center"
      >
        <RollingNumber value={takes} fontSize={isCompact ? 44 : 56} />
        <Text variant="label" maxFontSizeMultiplier={1.2}>
          {t("film:field.takes")}
        </Text>
      </View>
      <TakeButton label={t("addTake")} isPrimary onPress={onAdd} />
    </View>
  );
}

interface TakeButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress?: () => void;
}

function TakeButton({ label, isPrimary, onPress }: TakeButtonProps) {
  const isFilled = isPrimary && onPress !== undefined;

  return (
    <PressableScale
      disabled={!onPress}
      className={cn(
        "flex-1 items-center justify-center rounded-[20px]",
        isFilled ? "bg-foreground" : "bg-surface-elevated",
      )}
      onPress={onPress}
    >
      <Text
        maxFontSizeMultiplier={1.3}
        className={cn(
          "font-sans-semibold text-[22px] leading-[28px]",
          isFilled && "text-background",
          !onPress && "text-muted",
        )}
      >
        {label}
      </Text>
    </PressableScale>
  );
}
