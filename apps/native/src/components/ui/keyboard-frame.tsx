import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView, useWindowDimensions } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayoutSize } from "@/hooks/use-layout-size";

/**
 * Fills a pushed Screen down to its bottom inset, and keeps `children` above the keyboard.
 * `automaticOffset` measures the first layout, when a pushed screen may not be in the window yet.
 */
export function KeyboardFrame({ children }: { children: ReactNode }) {
  const [{ height }, handleLayout] = useLayoutSize();
  const top = useWindowDimensions().height - useSafeAreaInsets().bottom - height;

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
