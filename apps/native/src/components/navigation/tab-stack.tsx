import { Stack } from "expo-router";
import { Platform } from "react-native";

import { renderScreenFrame } from "@/components/navigation/screen-frame";
import { STACK_OPTIONS } from "@/components/navigation/screen-options";

/** The stack of one app tab. Its screen draws `title` with ScreenTitle, below the header buttons. */
export function TabStack({ title }: { title: string }) {
  return (
    <Stack
      screenLayout={renderScreenFrame}
      screenOptions={{
        ...STACK_OPTIONS,
        title,
        headerTitle: "",
        headerBackVisible: false,
        headerLargeTitleEnabled: Platform.OS === "web",
      }}
    />
  );
}
