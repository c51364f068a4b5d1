import { NativeTabs } from "expo-router/native-tabs";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import type { Tab } from "@/components/navigation/tab-types";
import { colors, fontFamilies } from "@/lib/theme";
import { haptics } from "@/utils/haptics";

export function TabNavigator({ tabs }: { tabs: Tab[] }) {
  const insets = useSafeAreaInsets();

  return (
    // Android ends a tab's content above the bar, which covers the bottom inset. iOS extends the
    // content under the bar and gives each tab its own provider, whose inset includes the bar.
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <NativeTabs
        // A hidden or covered tab keeps its state and views, but has no effects or subscriptions.
        activityEnabled
        backBehavior="initialRoute"
        backgroundColor={colors.surfaceNavigation}
        iconColor={{ default: colors.muted, selected: colors.primary }}
        labelStyle={{
          default: { color: colors.muted, fontFamily: fontFamilies.sans },
          selected: { color: colors.primary, fontFamily: fontFamilies.sans },
        }}
        labelVisibilityMode="labeled"
        indicatorColor={colors.primaryTint}
        rippleColor={colors.selected}
        badgeBackgroundColor={colors.primary}
        badgeTextColor={colors.onPrimary}
        screenListeners={{ tabPress: haptics.selection }}
      >
        {tabs.map((tab) => (
          <NativeTabs.Trigger
            key={tab.name}
            name={tab.name}
            disableTransparentOnScrollEdge
            // Screens apply the bottom inset themselves, so UIKit must not add it to scroll views.
            disableAutomaticContentInsets={process.env.EXPO_OS === "ios"}
          >
            <NativeTabs.Trigger.Label>{tab.label}</NativeTabs.Trigger.Label>
            <NativeTabs.Trigger.Icon sf={tab.sfSymbol} md={tab.materialSymbol} />
            <NativeTabs.Trigger.Badge hidden={!tab.badge}>{tab.badge}</NativeTabs.Trigger.Badge>
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    </SafeAreaInsetsContext>
  );
}
