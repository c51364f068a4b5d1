import { useEffect } from "react";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { Text } from "@/components/ui/text";

// Under Reduce Motion the same timing drives a fade, so it must not be skipped.
const ROLL_TIMING = { duration: 140, reduceMotion: ReduceMotion.Never };

interface RollingNumberProps {
  value: number;
  fontSize: number;
}

/** Shows `value` at once, and rolls it in from below when it rises and from above when it falls. */
export function RollingNumber({ value, fontSize }: RollingNumberProps) {
  const rollDistance = useReducedMotion() ? 0 : fontSize / 4;
  const settledValue = useSharedValue(value);

  useEffect(() => {
    settledValue.set(withTiming(value, ROLL_TIMING));
  }, [settledValue, value]);

  const rollStyle = useAnimatedStyle(() => {
    const offset = Math.max(-1, Math.min(value - settledValue.get(), 1));
    return {
      opacity: 1 - Math.abs(offset) / 2,
      transform: [{ translateY: offset * rollDistance }],
    };
  });

  return (
    <Animated.View style={rollStyle}>
      <Text
        allowFontScaling={false}
        className="font-mono-semibold"
        style={{ fontSize, lineHeight: fontSize + 4 }}
      >
        {value}
      </Text>
    </Animated.View>
  );
}
