import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export type SheetFrameProps = {
  label: string;
  /** Web only: fills the available height instead of fitting the content. */
  isFullHeight: boolean;
  onClose: () => void;
  children: ReactNode;
};

export function SheetFrame({ children }: SheetFrameProps) {
  const insets = useSafeAreaInsets();
  // Android translates the sheet for the keyboard, so a measured position would be stale. Its top
  // stops at `insets.top + insets.bottom`, and the content's own padding may be covered.
  const offsetProps = Platform.select({
    android: { keyboardVerticalOffset: insets.top },
    default: { automaticOffset: true, keyboardVerticalOffset: -insets.bottom },
  });

  return (
    // react-native-screens resizes a ScrollView that is a direct child of a form sheet to the
    // whole sheet, so this wrapper must not be flattened.
    <View collapsable={false} className="bg-surface-navigation flex-1">
      <KeyboardAvoidingView behavior="padding" {...offsetProps} style={{ flex: 1 }}>
        <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
