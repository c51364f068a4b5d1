import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useTotals } from "@/hooks/use-shots";
import { formatRuntime } from "@/lib/format/duration";

/** The total duration with the shot counts below it, or before it when `isInline`. */
export function ShotTotals({ isInline = false }: { isInline?: boolean }) {
  const { t } = useTranslation("shots");
  const { durationSec, shotCount, droppedCount } = useTotals();
  const counts = [
    t("shotCount", { ns: "film", count: shotCount }),
    droppedCount > 0 && t("droppedCount", { count: droppedCount }),
  ];

  return (
    <View
      accessible
      testID="shot-totals"
      className={isInline ? "flex-row-reverse items-baseline gap-3" : undefined}
    >
      <Text variant="secondary" maxFontSizeMultiplier={1.2}>
        {t("total")}{" "}
        <Text
          variant="span"
          className="font-mono-semibold text-foreground text-[17px] leading-[22px]"
        >
          {formatRuntime(durationSec)}
        </Text>
      </Text>
      <Text variant={isInline ? "secondary" : "caption"} maxFontSizeMultiplier={1.2}>
        {counts.filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}
