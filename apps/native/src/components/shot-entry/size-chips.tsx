import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FramingDiagram } from "@/components/frame/framing-diagram";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import type { ShotSize } from "@/lib/api/types";
import { SHOT_SIZES } from "@/lib/shots/fields";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";
import { haptics } from "@/utils/haptics";

const FILL_TRANSITION = { transitionProperty: "all", transitionDuration: "120ms" };

type SizeChipsProps = { value: ShotSize; onChange: (value: ShotSize) => void };

export function SizeChips({ value, onChange }: SizeChipsProps) {
  const { t } = useTranslation(["shots", "film"]);

  return (
    <View role="radiogroup" aria-label={t("field.shotSize")} className="flex-row gap-1 px-2.5">
      {SHOT_SIZES.map((size) => {
        const isSelected = size === value;
        return (
          <PressableScale
            key={size}
            role="radio"
            aria-label={t(`film:sizeName.${size}`)}
            aria-checked={isSelected}
            hitSlop={2}
            onPress={() => {
              haptics.selection();
              onChange(size);
            }}
            className="h-13 flex-auto items-center justify-center gap-0.5 rounded-[10px] px-0.5 pt-0.5"
            style={[
              FILL_TRANSITION,
              { backgroundColor: isSelected ? colors.primary : colors.surfaceElevated },
            ]}
          >
            <View className="h-5 w-7 overflow-hidden rounded-sm">
              <FramingDiagram
                shotSize={size}
                color={isSelected ? colors.primary : colors.muted}
                backgroundColor={isSelected ? colors.onPrimary : colors.background}
                hasGrid={false}
              />
            </View>
            <Text
              variant="mono"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              className={cn(
                "font-mono-semibold text-[11px] leading-[16px]",
                isSelected && "text-on-primary",
              )}
            >
              {t(`film:size.${size}`)}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}
