import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";

import { useInbox, useMarkRead } from "@/hooks/use-inbox";
import type { Comment } from "@/lib/api/types";
import { getNotifications } from "@/lib/notifications/inbox";

/** Marks the mentions in `comments` read while their thread is on screen. */
export function useMarkThreadRead(comments: readonly Comment[]): void {
  const { data: inbox } = useInbox();
  const markRead = useMarkRead();
  const isScreenFocused = useIsFocused();
  // A thread left open in a background tab must not clear the badge on the user's other devices.
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!isScreenFocused || !isAppFocused) return;
    const commentIds = new Set(comments.map(({ id }) => id));
    const ids = getNotifications(inbox)
      .filter(({ isRead, commentId }) => !isRead && commentIds.has(commentId))
      .map(({ id }) => id);
    if (ids.length > 0) markRead({ ids });
  }, [comments, inbox, isAppFocused, isScreenFocused, markRead]);
}
