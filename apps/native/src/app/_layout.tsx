import { ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { RootStack } from "@/components/navigation/root-stack";
import { NAVIGATION_THEME } from "@/components/navigation/screen-options";
import { SessionEffects } from "@/components/navigation/session-effects";
import { PushCoordinator } from "@/components/notifications/push-coordinator";
import { DataProvider } from "@/components/sync/data-provider";
import { Overlays } from "@/components/ui/overlays";
import { useLanguageSync } from "@/hooks/use-language-sync";

export { CrashScreen as ErrorBoundary } from "@/components/navigation/crash-screen";

export default function RootLayout() {
  useLanguageSync();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          <DataProvider>
            <RootStack />
            <SessionEffects />
            <PushCoordinator />
          </DataProvider>
          <Overlays />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
