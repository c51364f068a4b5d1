import { TextInput } from "react-native";

import {
  type ComposerInputProps,
  MAX_INPUT_HEIGHT,
} from "@/components/comments/composer-input-props";
import { SegmentSpans } from "@/components/comments/segment-spans";
import { MAX_FONT_SCALE, Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";

/** A growing text input. Its children are its value, which is how React Native styles parts of it. */
export function ComposerInput({ segments, keyActions: _keyActions, ...props }: ComposerInputProps) {
  return (
    <TextInput
      multiline
      keyboardAppearance="dark"
      placeholderTextColor={colors.muted}
      selectionColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      textAlignVertical="center"
      className="text-foreground min-h-11 px-3 py-2.5 font-sans text-[17px]"
      style={{ maxHeight: MAX_INPUT_HEIGHT }}
      {...props}
    >
      <Text variant="span">
        <SegmentSpans segments={segments} mentionClassName="text-primary" />
      </Text>
    </TextInput>
  );
}
