import type { ReactNode } from "react";
import { View } from "react-native";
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
  return (
    // react-native-screens resizes a ScrollView that is a direct child of a form sheet to the
    // whole sheet, so this wrapper must not be flattened.
    <View collapsable={false} className="bg-surface-navigation flex-1">
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
