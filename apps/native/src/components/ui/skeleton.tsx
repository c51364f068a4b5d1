import { useEffect } from "react";
import { View, type ViewProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { cn } from "@/utils/cn";

const AnimatedView = Animated.createAnimatedComponent(View);

/** A pulsing placeholder block. Size it with `className` or `style`. */
export function Skeleton({ className, style, ...props }: ViewProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 600 }), -1, true));
  }, [opacity]);

  return (
    <AnimatedView
      aria-hidden
      className={cn("bg-surface-elevated rounded-md", className)}
      style={[style, pulseStyle]}
      {...props}
    />
  );
}
