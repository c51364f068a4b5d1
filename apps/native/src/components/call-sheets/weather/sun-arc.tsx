import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { Text } from "@/components/ui/text";
import { getMinutesUntil } from "@/lib/plan/wall-clock";
import { colors } from "@/lib/theme";

const WIDTH = 168;
const HORIZON_Y = 50;
const ARC_INSET = 12;
const ARC_HEIGHT = 40;
const ARC_STEP_COUNT = 32;

/** `fraction` is 0 at sunrise and 1 at sunset. */
function getArcPoint(fraction: number): { x: number; y: number } {
  return {
    x: ARC_INSET + fraction * (WIDTH - 2 * ARC_INSET),
    y: HORIZON_Y - 4 * ARC_HEIGHT * fraction * (1 - fraction),
  };
}

function getArcPath(startFraction: number): string {
  const points = Array.from({ length: ARC_STEP_COUNT + 1 }, (_, index) => {
    const { x, y } = getArcPoint(startFraction + ((1 - startFraction) * index) / ARC_STEP_COUNT);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join("L")}`;
}

type SunArcProps = { sunrise: string; sunset: string; generalCall: string };

/** Shows where the sun is at the general call, and the daylight that is left after it. */
export function SunArc({ sunrise, sunset, generalCall }: SunArcProps) {
  const { t } = useTranslation("callSheets");
  const fraction = getMinutesUntil(sunrise, generalCall) / getMinutesUntil(sunrise, sunset);
  const isSunUp = fraction <= 1;
  const sun = getArcPoint(fraction);

  return (
    <View aria-hidden className="items-center">
      <Svg width={WIDTH} height={HORIZON_Y + 6}>
        <Path d={`M0 ${HORIZON_Y}H${WIDTH}`} stroke={colors.selected} />
        <Path d={getArcPath(0)} fill="none" stroke={colors.input} strokeDasharray="3 4" />
        {isSunUp && (
          <>
            <Path d={getArcPath(fraction)} fill="none" stroke={colors.primary} strokeWidth={2} />
            <Circle cx={sun.x} cy={sun.y} r={10} fill={colors.primary} opacity={0.25} />
            <Circle cx={sun.x} cy={sun.y} r={5} fill={colors.primary} />
          </>
        )}
      </Svg>
      <Text variant="caption" maxFontSizeMultiplier={1} className="absolute bottom-2 text-[11px]">
        {t(isSunUp ? "sun.upAtCall" : "sun.downAtCall")}
      </Text>
    </View>
  );
}
