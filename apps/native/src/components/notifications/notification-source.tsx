import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import IconMessages from "@tabler/icons-react-native/IconMessages";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { View } from "react-native";

import { Frame } from "@/components/frame/frame";
import { Text } from "@/components/ui/text";
import { useImageSource } from "@/hooks/use-images";
import type { Notification } from "@/lib/notifications/inbox";
import { colors } from "@/lib/theme";

const THUMBNAIL_CLASS_NAME = "h-7 w-12.5 rounded-md";

type NotificationSourceProps = { notification: Notification; threadLabel: string };

/** Where a mention was made: the shot's thumbnail, or an icon for the project or a deleted shot. */
export function NotificationSource({ notification, threadLabel }: NotificationSourceProps) {
  const { projectId, projectTitle, shotId, shot } = notification;
  const source = useImageSource({
    projectId,
    imageId: shot?.imageId ?? undefined,
    size: "thumbnail",
  });
  const Icon = shotId ? IconTrash : IconMessages;

  return (
    <View className="mt-1.5 flex-row items-center gap-2">
      {shot ? (
        <Frame source={source} shotSize={shot.shotSize} className={THUMBNAIL_CLASS_NAME} />
      ) : (
        <View className={`${THUMBNAIL_CLASS_NAME} bg-surface-elevated items-center justify-center`}>
          <Icon size={16} color={colors.muted} />
        </View>
      )}
      <View className="flex-1 flex-row gap-1">
        <Text variant="secondary" numberOfLines={1} className="shrink">
          {projectTitle}
        </Text>
        <Text variant="secondary" numberOfLines={1} className="max-w-2/3 shrink-0">
          · {threadLabel}
        </Text>
      </View>
      <IconChevronRight size={16} color={colors.muted} />
    </View>
  );
}
