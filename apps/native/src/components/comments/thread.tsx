import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  CommentComposer,
  type CommentComposerHandle,
} from "@/components/comments/comment-composer";
import { CommentList } from "@/components/comments/comment-list";
import { MissingShotState } from "@/components/comments/missing-shot-state";
import { ThreadEmptyState } from "@/components/comments/thread-empty-state";
import { ThreadSkeleton } from "@/components/comments/thread-skeleton";
import { PermissionPrompt } from "@/components/notifications/permission-prompt";
import { Divider } from "@/components/ui/card";
import { KeyboardFrame } from "@/components/ui/keyboard-frame";
import { Notice } from "@/components/ui/notice";
import { useComments } from "@/hooks/use-comments";
import { useIsOnline } from "@/hooks/use-connection";
import { useHasRefreshed } from "@/hooks/use-has-refreshed";
import { useMarkThreadRead } from "@/hooks/use-mark-thread-read";
import { useProjectId } from "@/hooks/use-project";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useShot } from "@/hooks/use-shots";
import type { CommentBody } from "@/lib/comments/comment-body";

type ThreadProps = { shotId: string | null; linkedCommentId?: string };

/** The comments of a shot, or of the project when `shotId` is null, above the composer. */
export function Thread({ shotId, linkedCommentId }: ThreadProps) {
  const { t } = useTranslation("comments");
  const projectId = useProjectId();
  const { createRow } = useProjectActions();
  const shot = useShot(shotId ?? undefined);
  const comments = useComments(shotId);
  const hasRefreshed = useHasRefreshed();
  const isOnline = useIsOnline();
  const composerRef = useRef<CommentComposerHandle>(null);
  const [sentCommentId, setSentCommentId] = useState<string | null>(null);
  useMarkThreadRead(comments);

  if (shotId && !shot) return hasRefreshed ? <MissingShotState /> : <ThreadSkeleton />;

  const isLinkedCommentMissing =
    !!linkedCommentId && !comments.some(({ id }) => id === linkedCommentId);
  const sendComment = (comment: CommentBody) => {
    const commentId = createRow("comments", { shotId, ...comment });
    setSentCommentId(commentId);
    return commentId !== null;
  };

  return (
    <KeyboardFrame>
      <Divider className="md:hidden" />
      {isLinkedCommentMissing && hasRefreshed && (
        <Notice
          message={t(isOnline ? "missingComment.deleted" : "missingComment.unsynced")}
          className="mx-4 mt-2"
        />
      )}
      {sentCommentId !== null && <PermissionPrompt className="mx-4 mt-2" />}
      <View className="flex-1">
        {comments.length > 0 ? (
          <CommentList
            comments={comments}
            linkedCommentId={linkedCommentId}
            sentCommentId={sentCommentId}
            onReply={(author) => composerRef.current?.replyTo(author)}
          />
        ) : isLinkedCommentMissing && !hasRefreshed ? (
          <ThreadSkeleton />
        ) : (
          <ThreadEmptyState isShotThread={shotId !== null} />
        )}
      </View>
      <CommentComposer ref={composerRef} threadId={shotId ?? projectId} onSend={sendComment} />
    </KeyboardFrame>
  );
}
