import { ScrollView, TextInput, type TextInputKeyPressEvent, View } from "react-native";

import {
  type ComposerInputProps,
  MAX_INPUT_HEIGHT,
} from "@/components/comments/composer-input-props";
import { SegmentSpans } from "@/components/comments/segment-spans";
import { Text } from "@/components/ui/text";
import { joinSegments } from "@/lib/comments/comment-body";
import { colors } from "@/lib/theme";
import { isImeKeyEvent } from "@/utils/is-ime-key-event";

const SHARED_CLASS_NAME = "px-3 py-2.75 font-sans text-[17px] leading-[22px]";

/**
 * A textarea can neither style parts of its value nor grow, so it is laid with transparent text over
 * a Text that does both.
 */
export function ComposerInput({ segments, keyActions, ...props }: ComposerInputProps) {
  const handleKeyPress = (event: TextInputKeyPressEvent) => {
    const keyEvent = event.nativeEvent as unknown as KeyboardEvent;
    const action = keyActions[keyEvent.key];
    if (!action || keyEvent.shiftKey || isImeKeyEvent(keyEvent)) return;
    event.preventDefault();
    action();
  };

  return (
    <ScrollView style={{ maxHeight: MAX_INPUT_HEIGHT }}>
      <View>
        <Text aria-hidden className={SHARED_CLASS_NAME}>
          <SegmentSpans segments={segments} mentionClassName="text-primary" />
          {/* A zero-width space gives an empty last line its height. */}
          {"\u200B"}
        </Text>
        <TextInput
          multiline
          value={joinSegments(segments)}
          placeholderTextColor={colors.muted}
          className={`${SHARED_CLASS_NAME} caret-primary absolute inset-0 size-full resize-none overflow-hidden text-transparent outline-none`}
          onKeyPress={handleKeyPress}
          {...props}
        />
      </View>
    </ScrollView>
  );
}
