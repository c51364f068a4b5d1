import { View } from "react-native";

import { Divider } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

export function DayDivider({ heading }: { heading: string }) {
  return (
    <View className="flex-row items-center gap-3 px-4 py-2.5">
      <Divider className="flex-1" />
      <Text variant="label" role="heading">
        {heading}
      </Text>
      <Divider className="flex-1" />
    </View>
  );
}
