import { Pressable } from "react-native";

import type { PressableScaleProps } from "@/components/ui/pressable-scale";
import { cn } from "@/utils/cn";

// Reanimated would run on a browser's main thread. A CSS transition runs on its compositor.
const PRESS_CLASSES =
  "transition-[scale,opacity] duration-100 motion-safe:active:scale-97 motion-reduce:active:opacity-70";

export function PressableScale({ className, ...props }: PressableScaleProps) {
  return (
    <Pressable
      role="button"
      className={cn(!props.disabled && PRESS_CLASSES, className)}
      {...props}
    />
  );
}
