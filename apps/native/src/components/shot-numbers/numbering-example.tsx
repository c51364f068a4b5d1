import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FramingDiagram } from "@/components/frame/framing-diagram";
import { Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

const EXAMPLE_SIZES = ["LS", "CU", "MS"] as const;

/** Shows how a shot that is inserted after 04 changes the numbers. */
export function NumberingExample({ isLocked }: { isLocked: boolean }) {
  const { t } = useTranslation("shots");
  const numbers = isLocked ? ["04", "04A", "05"] : ["04", "05", "06"];

  return (
    <View aria-hidden className="flex-row gap-2">
      {EXAMPLE_SIZES.map((shotSize, index) => {
        const isInserted = index === 1;
        return (
          <View
            key={shotSize}
            className={cn(
              "bg-card flex-1 overflow-hidden rounded-xl border",
              isInserted ? "border-primary" : "border-border",
            )}
          >
            <View className="aspect-video">
              <FramingDiagram
                shotSize={shotSize}
                {...(isInserted && {
                  color: colors.primary,
                  backgroundColor: colors.primaryTint,
                  hasGrid: false,
                })}
              />
            </View>
            <View className="flex-row items-center gap-1.5 px-2 py-1.5">
              <Text
                variant="mono"
                className={cn("font-mono-semibold", isInserted && "text-primary")}
              >
                {numbers[index]}
              </Text>
              {isInserted && (
                <Text variant="caption" numberOfLines={1} className="shrink">
                  {t("numbers.exampleShot")}
                </Text>
              )}
              {index === 2 && !isLocked && (
                <Text variant="mono" className="text-muted line-through">
                  05
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
