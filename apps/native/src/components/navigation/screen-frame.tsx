import type { NativeStackNavigationOptions } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { OfflineBanner } from "@/components/sync/offline-banner";

export type ScreenFrameProps = { options: NativeStackNavigationOptions; children: ReactElement };

/** A stack's `screenLayout`: puts the offline banner below the native header. */
export function renderScreenFrame({ options, children }: ScreenFrameProps): ReactElement {
  if (options.headerShown === false) return children;
  return (
    <View className="flex-1">
      <OfflineBanner />
      {children}
    </View>
  );
}
