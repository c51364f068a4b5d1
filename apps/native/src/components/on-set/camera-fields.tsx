import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Shot } from "@/lib/api/types";
import { formatDuration } from "@/lib/format/duration";
import { formatFocalLength } from "@/lib/format/focal-length";
import { cn } from "@/utils/cn";

type CameraFieldsProps = Pick<Shot, "shotSize" | "movement" | "focalLengthMm" | "durationSec"> & {
  isNarrow: boolean;
};

export function CameraFields({
  shotSize,
  movement,
  focalLengthMm,
  durationSec,
  isNarrow,
}: CameraFieldsProps) {
  const { t } = useTranslation("film");
  const fields = [
    [t("shortField.shotSize"), t(`size.${shotSize}`)],
    [t("field.movement"), t(`movement.${movement}`)],
    [t("shortField.focalLength"), formatFocalLength(focalLengthMm) || "–"],
    [t("field.duration"), formatDuration(durationSec)],
  ];

  return (
    <Card className={cn("my-2 gap-px bg-border", !isNarrow && "flex-row flex-wrap")}>
      {fields.map(([label, value]) => (
        <View
          key={label}
          accessible
          className={cn(
            "grow bg-card px-2 py-2",
            isNarrow ? "flex-row flex-wrap items-center justify-between py-1.5" : "gap-0.5",
          )}
        >
          <Text
            maxFontSizeMultiplier={1.2}
            variant="label"
            className={isNarrow ? "tracking-normal" : undefined}
          >
            {label}
          </Text>
          <Text
            maxFontSizeMultiplier={1.2}
            variant={isNarrow ? "secondary" : "input"}
            className="font-mono text-foreground"
          >
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}
