import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  useWindowDimensions,
} from "react-native";

import { cn } from "@/utils/cn";

export const MAX_FONT_SCALE = 1.6;
/** For a one-line control that shares its row, where larger text would truncate its neighbors. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

/** Returns the scale by which text grows, from 1 to MAX_FONT_SCALE. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}

// The Latin display face has one heavy weight. The bold applies to its Chinese fallback only.
const DISPLAY_CLASSES =
  "font-display text-foreground web:font-bold web:[font-synthesis-weight:none]";

const VARIANT_CLASSES = {
  largeTitle: `${DISPLAY_CLASSES} text-[34px] leading-[40px]`,
  title: `${DISPLAY_CLASSES} text-[26px] leading-[32px]`,
  heading: `${DISPLAY_CLASSES} text-[20px] leading-[26px]`,
  input: "font-sans text-foreground text-[17px] leading-[22px]",
  body: "font-sans text-foreground text-[15px] leading-[20px]",
  secondary: "font-sans text-muted text-[13px] leading-[18px]",
  caption: "font-sans text-muted text-[12px] leading-[16px]",
  label: "font-sans-semibold text-muted text-[11px] leading-[14px] tracking-[0.8px] uppercase",
  mono: "font-mono text-foreground text-[12px] leading-[16px]",
  // A span inside another Text, which inherits the parent's style and maximum font scale.
  span: "",
};

export type TextProps = NativeTextProps & { variant?: keyof typeof VARIANT_CLASSES };

export function Text({ variant = "body", className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "span" ? undefined : MAX_FONT_SCALE}
      className={cn(VARIANT_CLASSES[variant], className)}
      {...props}
    />
  );
}
