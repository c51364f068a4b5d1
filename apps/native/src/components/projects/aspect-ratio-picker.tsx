import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PressableScale } from "@/components/ui/pressable-scale";
import { MAX_CONTROL_FONT_SCALE, Text } from "@/components/ui/text";
import type { AspectRatio } from "@/lib/api/types";
import { ASPECT_RATIOS } from "@/lib/shots/fields";
import { cn } from "@/utils/cn";
import { haptics } from "@/utils/haptics";

const PREVIEWS = {
  "16:9": { nameKey: "widescreen", size: { width: 53, height: 30 } },
  "9:16": { nameKey: "vertical", size: { width: 22, height: 39 } },
  "1:1": { nameKey: "square", size: { width: 34, height: 34 } },
  "4:3": { nameKey: "classic", size: { width: 44, height: 33 } },
  "4:5": { nameKey: "portrait", size: { width: 30, height: 38 } },
  "2.39:1": { nameKey: "scope", size: { width: 62, height: 26 } },
} as const;

type AspectRatioPickerProps = { value: AspectRatio; onChange: (value: AspectRatio) => void };

export function AspectRatioPicker({ value, onChange }: AspectRatioPickerProps) {
  const { t } = useTranslation("projects");

  return (
    <View className="gap-2">
      <Text variant="label">{t("aspectRatio.label")}</Text>
      <View
        role="radiogroup"
        aria-label={t("aspectRatio.label")}
        className="flex-row flex-wrap gap-2"
      >
        {ASPECT_RATIOS.map((ratio) => {
          const isSelected = ratio === value;
          const name = t(`aspectRatio.${PREVIEWS[ratio].nameKey}`);
          return (
            <PressableScale
              key={ratio}
              role="radio"
              aria-label={`${ratio} ${name}`}
              aria-checked={isSelected}
              className={cn(
                "grow basis-[30%] items-center rounded-xl border px-1 py-2.5",
                isSelected ? "border-primary bg-primary-subtle" : "border-border bg-card",
              )}
              onPress={() => {
                haptics.selection();
                onChange(ratio);
              }}
            >
              <View className="mb-1.5 h-10 justify-center">
                <View
                  className={cn(
                    "rounded-[5px] border-2",
                    isSelected ? "border-primary bg-primary-tint" : "border-input",
                  )}
                  style={PREVIEWS[ratio].size}
                />
              </View>
              <Text className="font-mono-semibold">{ratio}</Text>
              <Text variant="caption" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                {name}
              </Text>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}
