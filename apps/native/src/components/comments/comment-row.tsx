import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CommentMenu } from "@/components/comments/comment-menu";
import { SegmentSpans } from "@/components/comments/segment-spans";
import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { useCommentContent } from "@/hooks/use-comment-content";
import { useIsOnline } from "@/hooks/use-connection";
import { useIsRowPending } from "@/hooks/use-project";
import type { Comment, Membership } from "@/lib/api/types";
import { toWallClockTime } from "@/lib/format/date";
import { cn } from "@/utils/cn";

type CommentRowProps = {
  comment: Comment;
  /** A notification opened the thread at this comment. */
  isLinked: boolean;
  onReply: (author: Membership) => void;
};

export function CommentRow({ comment, isLinked, onReply }: CommentRowProps) {
  const { t } = useTranslation("comments");
  const { authorName, segments } = useCommentContent(comment);
  const isPending = useIsRowPending(comment.id);
  const isOnline = useIsOnline();

  return (
    <View
      testID={isLinked ? "linked-comment" : "comment"}
      className={cn("mx-2 rounded-xl", isLinked && "bg-primary-subtle")}
    >
      <View accessible className="flex-row gap-2.5 p-2">
        <Avatar name={authorName} userId={comment.authorId} size={32} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-baseline gap-1.5 pr-8">
            <Text
              variant="secondary"
              numberOfLines={1}
              className="font-sans-semibold text-foreground shrink"
            >
              {authorName}
            </Text>
            <Text variant="caption" className={cn(!isPending && "font-mono")}>
              {isPending
                ? t(isOnline ? "state.sending" : "state.queued")
                : toWallClockTime(new Date(comment.createdAt))}
            </Text>
          </View>
          <Text>
            <SegmentSpans segments={segments} />
          </Text>
        </View>
      </View>
      <View className="absolute top-0 right-0">
        <CommentMenu comment={comment} onReply={onReply} />
      </View>
    </View>
  );
}
