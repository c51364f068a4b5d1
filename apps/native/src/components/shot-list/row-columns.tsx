import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { cn } from "@/utils/cn";

// The columns share 184 pt on a small phone, which leaves little room for spacing or larger text.
const MAX_COLUMN_FONT_SCALE = 1.1;
const VARIANT_CLASSES = { mono: "tracking-[-0.4px]", label: "tracking-normal" };

type RowColumnsProps = {
  shotSize: string;
  movement: string;
  focalLength: string;
  duration: string;
  variant: keyof typeof VARIANT_CLASSES;
  isDimmed?: boolean;
};

/** The size, movement, focal length and duration columns of a phone row or of its heading. */
export function RowColumns({
  shotSize,
  movement,
  focalLength,
  duration,
  variant,
  isDimmed,
}: RowColumnsProps) {
  function renderColumn(text: string, className: string) {
    return (
      <Text
        variant={variant}
        numberOfLines={1}
        allowFontScaling={variant === "mono"}
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        className={cn(VARIANT_CLASSES[variant], className, isDimmed && "text-muted")}
      >
        {text}
      </Text>
    );
  }

  return (
    <View className="flex-row">
      {renderColumn(shotSize, variant === "mono" ? "font-mono-semibold flex-53" : "flex-53")}
      {renderColumn(movement, "text-muted flex-64")}
      {renderColumn(focalLength, "text-muted flex-44 text-right")}
      {renderColumn(duration, "flex-53 text-right")}
    </View>
  );
}
