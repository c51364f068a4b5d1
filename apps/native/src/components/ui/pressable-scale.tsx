import type { ComponentRef, Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
// Under Reduce Motion the same timing drives a fade, so it must not be skipped.
const PRESS_TIMING = { duration: 100, reduceMotion: ReduceMotion.Never };

export type PressableScaleProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ComponentRef<typeof View>>;
};

export function PressableScale({ style, onPressIn, onPressOut, ...props }: PressableScaleProps) {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: 1 - 0.3 * pressProgress.get() }
      : { transform: [{ scale: 1 - 0.03 * pressProgress.get() }] },
  );

  return (
    <AnimatedPressable
      role="button"
      {...props}
      style={[{ borderCurve: "continuous" }, style, pressStyle]}
      onPressIn={(event) => {
        pressProgress.set(withTiming(1, PRESS_TIMING));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withTiming(0, PRESS_TIMING));
        onPressOut?.(event);
      }}
    />
  );
}
