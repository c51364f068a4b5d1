import { Tabs } from "expo-router/js-tabs";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import type { Tab } from "@/components/navigation/tab-types";
import { BottomTabBar } from "@/components/navigation/web/bottom-tab-bar";
import { useIsWide } from "@/hooks/use-is-wide";

/** Tabs with a bottom bar. In a wide window the sidebar replaces the bar. */
export function TabNavigator({ tabs }: { tabs: Tab[] }) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();

  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <View className="tab-screens flex-1">
        <Tabs
          activityEnabled
          // Only "history" gives each tab a browser history entry. The anchor just picks the first tab.
          backBehavior="history"
          screenOptions={{ headerShown: false }}
          tabBar={(props) =>
            !isWide && <BottomTabBar {...props} tabs={tabs} bottomInset={insets.bottom} />
          }
        >
          {tabs.map((tab) => (
            <Tabs.Screen key={tab.name} name={tab.name} />
          ))}
        </Tabs>
      </View>
    </SafeAreaInsetsContext>
  );
}
