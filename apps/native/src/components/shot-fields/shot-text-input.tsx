import type { Ref } from "react";
import { TextInput, type TextInputProps, type TextInputInstance } from "react-native";

import { MAX_FONT_SCALE } from "@/components/ui/text";
import { colors } from "@/lib/theme";
import { cn } from "@/utils/cn";

export type ShotTextInputProps = TextInputProps & { ref?: Ref<TextInputInstance> };

/** An input without a frame of its own: its cell or toolbar shows the focus. */
export function ShotTextInput({ className, ...props }: ShotTextInputProps) {
  return (
    <TextInput
      autoComplete="off"
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      selectionColor={colors.primary}
      className={cn(
        "text-foreground web:caret-primary web:resize-none web:outline-none min-w-0 p-0 font-sans text-[17px]",
        className,
      )}
      {...props}
    />
  );
}

/** Makes a multiline input start at one line and grow with its text, as it does on the phone. */
export const AUTO_HEIGHT_CLASS = "web:field-sizing-content";
