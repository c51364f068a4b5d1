import IconPencil from "@tabler/icons-react-native/IconPencil";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";
import { colors } from "@/lib/theme";

type GroupTitleProps = { title: string; detail?: string; onPress?: () => void };

export function GroupTitle({ title, detail, onPress }: GroupTitleProps) {
  const content = (
    <View className="flex-row flex-wrap items-baseline gap-x-2 py-1.5">
      <Text variant="heading" role="heading" numberOfLines={1} className="max-w-full">
        {title}
      </Text>
      <View className="max-w-full flex-row items-center gap-1.5">
        {detail !== undefined && (
          <Text variant="secondary" className="shrink">
            {detail}
          </Text>
        )}
        {onPress && <IconPencil size={14} color={colors.muted} />}
      </View>
    </View>
  );

  if (!onPress) return <View className="min-h-11 flex-1 justify-center">{content}</View>;
  return (
    <Pressable
      role="button"
      className="min-h-11 flex-1 justify-center active:opacity-70"
      onPress={onPress}
    >
      {content}
    </Pressable>
  );
}
