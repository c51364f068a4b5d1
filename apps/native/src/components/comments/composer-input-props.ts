import type { ComponentRef, Ref } from "react";
import type { TextInput, TextInputProps } from "react-native";

import type { BodySegment } from "@/lib/comments/comment-body";

export const MAX_INPUT_HEIGHT = 132;

export type ComposerInputProps = Pick<
  TextInputProps,
  | "aria-label"
  | "placeholder"
  | "selection"
  | "onChangeText"
  | "onSelectionChange"
  | "onFocus"
  | "onBlur"
> & {
  ref: Ref<ComponentRef<typeof TextInput>>;
  segments: readonly BodySegment[];
  /** Actions by `KeyboardEvent.key`. Only a browser reports keys before it applies them. */
  keyActions: Partial<Record<string, () => void>>;
};
