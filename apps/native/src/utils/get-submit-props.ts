import type { TextInputProps } from "react-native";

/** Returns TextInput props that call `onSubmit` on Enter and keep the keyboard up. */
export function getSubmitProps(onSubmit: () => void): TextInputProps {
  return { submitBehavior: "submit", onSubmitEditing: onSubmit };
}
