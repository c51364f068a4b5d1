import { View } from "react-native";

import { Text } from "@/components/ui/text";

export function SceneBadge({ number }: { number: string }) {
  return (
    <View className="min-h-[22px] max-w-24 min-w-[22px] items-center justify-center rounded-md bg-foreground px-1">
      <Text variant="mono" numberOfLines={1} className="font-mono-semibold text-background">
        {number || "–"}
      </Text>
    </View>
  );
}
