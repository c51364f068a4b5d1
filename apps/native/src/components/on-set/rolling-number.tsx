import { useState } from "react";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

import { Text } from "@/components/ui/text";

function createRoll(translateY: `${number}%`) {
  return {
    animationName: css.keyframes({ from: { opacity: 0.5, transform: [{ translateY }] } }),
    animationDuration: 140,
  };
}

const animations = css.create({
  up: createRoll("25%"),
  down: createRoll("-25%"),
  fade: createRoll("0%"),
});

interface RollingNumberProps {
  value: number;
  fontSize: number;
}

/** Shows `value` at once, and rolls it in from below when it rises and from above when it falls. */
export function RollingNumber({ value, fontSize }: RollingNumberProps) {
  const isMotionReduced = useReducedMotion();
  const [change, setChange] = useState<{ value: number; direction?: "up" | "down" }>({ value });
  if (change.value !== value) setChange({ value, direction: value > change.value ? "up" : "down" });

  return (
    // A new key restarts the animation.
    <Animated.View
      key={value}
      style={change.direction && animations[isMotionReduced ? "fade" : change.direction]}
    >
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
