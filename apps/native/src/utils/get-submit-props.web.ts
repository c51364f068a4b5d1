import type { TextInputProps } from "react-native";

import { isImeKeyEvent } from "@/utils/is-ime-key-event";

// react-native-web ignores submitBehavior, and does not submit a multiline input.
export function getSubmitProps(onSubmit: () => void): TextInputProps {
  return {
    onKeyPress: (event) => {
      const keyEvent = event.nativeEvent as unknown as KeyboardEvent;
      if (keyEvent.key !== "Enter" || isImeKeyEvent(keyEvent)) return;
      event.preventDefault();
      onSubmit();
    },
  };
}
