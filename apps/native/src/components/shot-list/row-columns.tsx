import { View } from "react-native";

import { Text, type TextProps } from "@/components/ui/text";
import { cn } from "@/utils/cn";

// Four columns share about 200 pt, which leaves little room for larger text.
const MAX_COLUMN_FONT_SCALE = 1.15;

type RowColumnsProps = {
  shotSize: string;
  movement: string;
  focalLength: string;
  duration: string;
  variant: TextProps["variant"];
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
  const textProps = { variant, numberOfLines: 1, maxFontSizeMultiplier: MAX_COLUMN_FONT_SCALE };
  return (
    <View className="flex-row">
      <Text
        {...textProps}
        className={cn(
          "flex-52",
          variant === "mono" && "font-mono-semibold",
          isDimmed && "text-muted",
        )}
      >
        {shotSize}
      </Text>
      <Text {...textProps} className="text-muted flex-66">
        {movement}
      </Text>
      <Text {...textProps} className="text-muted flex-46 text-right">
        {focalLength}
      </Text>
      <Text {...textProps} className={cn("flex-50 text-right", isDimmed && "text-muted")}>
        {duration}
      </Text>
    </View>
  );
}
