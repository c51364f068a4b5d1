import { type ScrollViewProps, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen, type VerticalEdge } from "@/components/ui/screen";
import { cn } from "@/utils/cn";

export const READING_WIDTH = 720;
// Leaves room for a field's error and the button below it.
const KEYBOARD_CLEARANCE = 96;

type ScrollScreenProps = Pick<ScrollViewProps, "children" | "className" | "testID"> & {
  edges?: readonly VerticalEdge[];
  maxWidth?: number;
};

/** A scrolling column with the page gutter. It keeps the focused field above the keyboard. */
export function ScrollScreen({
  edges = ["bottom"],
  maxWidth = READING_WIDTH,
  className,
  children,
  ...props
}: ScrollScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <Screen edges={edges.filter((edge) => edge === "top")}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: edges.includes("bottom") ? insets.bottom : 0,
        }}
        {...props}
      >
        <View
          className={cn("w-full grow gap-5 self-center px-4 pt-1 pb-6 md:pt-5", className)}
          style={{ maxWidth }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
