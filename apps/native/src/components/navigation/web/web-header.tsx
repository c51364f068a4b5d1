import type { NativeStackNavigationOptions } from "expo-router";
import type { Ref } from "react";
import { View } from "react-native";

import { BackButton } from "@/components/navigation/back-button";
import { Text } from "@/components/ui/text";
import { useIsWide } from "@/hooks/use-is-wide";

type WebHeaderProps = { options: NativeStackNavigationOptions; titleSlotRef: Ref<HTMLDivElement> };

/**
 * A tab screen sets `headerLargeTitleEnabled`. In a wide window its header then holds the large
 * title, and has no Back button because the sidebar is visible.
 */
export function WebHeader({ options, titleSlotRef }: WebHeaderProps) {
  const hasLargeTitle = useIsWide() && options.headerLargeTitleEnabled;

  return (
    <View className="md:border-border min-h-13 flex-row items-center gap-1 px-3 md:min-h-19 md:border-b md:px-5">
      {hasLargeTitle ? (
        <>
          <Text variant="largeTitle" role="heading" numberOfLines={1} className="shrink-0 pl-1">
            {options.title}
          </Text>
          <div ref={titleSlotRef} className="flex min-w-0 flex-1 items-center gap-3 px-5" />
        </>
      ) : (
        <CompactTitle options={options} />
      )}
      <View className="px-1">{options.headerRight?.({})}</View>
    </View>
  );
}

function CompactTitle({ options }: Pick<WebHeaderProps, "options">) {
  const { title = "", headerTitle = title, headerBackVisible = true } = options;
  return (
    <>
      {options.headerLeft?.({}) ?? (headerBackVisible && <BackButton />)}
      <View className="flex-1 px-1.5">
        {typeof headerTitle === "function"
          ? headerTitle({ children: title })
          : headerTitle !== "" && (
              <Text variant="heading" role="heading" numberOfLines={1} maxFontSizeMultiplier={1}>
                {headerTitle}
              </Text>
            )}
      </View>
    </>
  );
}
