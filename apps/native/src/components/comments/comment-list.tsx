import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { CommentRow } from "@/components/comments/comment-row";
import { DayDivider } from "@/components/comments/day-divider";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import type { Comment, Membership } from "@/lib/api/types";
import { getDayHeading } from "@/lib/comments/day-heading";

// Leaves the end of the previous comment visible above a linked one.
const INITIAL_SCROLL_PARAMS = { viewOffset: -48 };
// On the web, "on-drag" also blurs the input when the list scrolls itself.
const KEYBOARD_DISMISS_MODE = Platform.select({ ios: "interactive", android: "on-drag" } as const);

type CommentListProps = {
  comments: Comment[];
  linkedCommentId?: string;
  /** The comment that this screen sent last. The list scrolls to it. */
  sentCommentId: string | null;
  onReply: (author: Membership) => void;
};

/** Opens at the linked comment or at the end, and follows new comments while the end is in view. */
export function CommentList({
  comments,
  linkedCommentId,
  sentCommentId,
  onReply,
}: CommentListProps) {
  const { i18n } = useTranslation();
  const now = useCurrentMinute();
  const isAnimated = !useReducedMotion();
  const listRef = useRef<FlashListRef<Comment>>(null);
  const linkedIndex = comments.findIndex(({ id }) => id === linkedCommentId);
  const hasLinkedComment = linkedIndex !== -1;

  useEffect(() => {
    if (sentCommentId) listRef.current?.scrollToEnd({ animated: isAnimated });
  }, [isAnimated, sentCommentId]);

  return (
    <FlashList
      // The linked comment can arrive after the cached ones, and the initial index is read once.
      key={String(hasLinkedComment)}
      ref={listRef}
      data={comments}
      keyExtractor={({ id }) => id}
      initialScrollIndex={hasLinkedComment ? linkedIndex : comments.length - 1}
      initialScrollIndexParams={hasLinkedComment ? INITIAL_SCROLL_PARAMS : undefined}
      maintainVisibleContentPosition={{
        autoscrollToBottomThreshold: 0.2,
        animateAutoScrollToBottom: isAnimated,
      }}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingVertical: 8 }}
      renderItem={({ item, index }) => {
        const heading = getDayHeading(item, comments[index - 1], i18n.language, now);
        return (
          <>
            {heading !== null && <DayDivider heading={heading} />}
            <CommentRow comment={item} isLinked={item.id === linkedCommentId} onReply={onReply} />
          </>
        );
      }}
    />
  );
}
