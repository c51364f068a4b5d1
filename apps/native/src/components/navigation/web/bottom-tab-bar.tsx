import type { BottomTabBarProps } from "expo-router/js-tabs";
import { Pressable, View } from "react-native";

import type { Tab } from "@/components/navigation/tab-types";
import { Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";

type Props = BottomTabBarProps & { tabs: Tab[]; bottomInset: number };

export function BottomTabBar({ state, navigateToTab, tabs, bottomInset }: Props) {
  return (
    <View
      role="tablist"
      className="border-border bg-surface-navigation flex-row border-t"
      style={{ paddingBottom: bottomInset }}
    >
      {tabs.map((tab) => {
        const route = state.routes.find(({ name }) => name === tab.name);
        return (
          route && (
            <TabButton
              key={tab.name}
              tab={tab}
              isSelected={route === state.routes[state.index]}
              onPress={() => navigateToTab(route.key)}
            />
          )
        );
      })}
    </View>
  );
}

type TabButtonProps = { tab: Tab; isSelected: boolean; onPress: () => void };

function TabButton({ tab: { icon: Icon, label, badge }, isSelected, onPress }: TabButtonProps) {
  const color = isSelected ? colors.primary : colors.muted;
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 active:opacity-70"
    >
      <Icon size={24} color={color} strokeWidth={1.75} />
      <Text numberOfLines={1} className="font-sans-medium text-[11px]" style={{ color }}>
        {label}
      </Text>
      {badge && (
        <View className="bg-primary absolute top-0.5 left-1/2 ml-1.5 h-4.5 min-w-4.5 items-center justify-center rounded-full px-1">
          <Text className="font-sans-semibold text-on-primary text-[11px]">{badge}</Text>
        </View>
      )}
    </Pressable>
  );
}
