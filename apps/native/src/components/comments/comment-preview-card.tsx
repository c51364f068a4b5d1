import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import IconMessageCircle from "@tabler/icons-react-native/IconMessageCircle";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { IconCircle } from "@/components/ui/icon-button";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { useCommentContent } from "@/hooks/use-comment-content";
import { useComments } from "@/hooks/use-comments";
import { useProjectId } from "@/hooks/use-project";
import { joinSegments } from "@/lib/comments/comment-body";
import { getThreadHref } from "@/lib/comments/thread-href";
import { colors } from "@/lib/theme";

/** A shot's comment count and latest comment. It opens the thread. */
export function CommentPreviewCard({ shotId }: { shotId: string }) {
  const { t } = useTranslation("comments");
  const router = useRouter();
  const projectId = useProjectId();
  const comments = useComments(shotId);
  const latestComment = comments.at(-1);
  const { authorName, segments } = useCommentContent(latestComment);

  return (
    <PressableScale onPress={() => router.push(getThreadHref({ projectId, shotId }))}>
      <Card className="min-h-16 flex-row items-center gap-3 px-3 py-2.5">
        {latestComment ? (
          <Avatar name={authorName} userId={latestComment.authorId} />
        ) : (
          <IconCircle icon={IconMessageCircle} color={colors.muted} />
        )}
        <View className="flex-1">
          <Text className="font-sans-semibold">
            {t("title")}
            {latestComment && (
              <Text variant="span" className="font-mono-semibold text-muted text-[12px]">
                {` ${comments.length}`}
              </Text>
            )}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {latestComment
              ? t("preview.latest", { name: authorName, body: joinSegments(segments) })
              : t("preview.empty")}
          </Text>
        </View>
        <IconChevronRight size={18} color={colors.muted} />
      </Card>
    </PressableScale>
  );
}
