import { useLocalSearchParams } from "expo-router";

import { Thread } from "@/components/comments/thread";
import { ThreadHeader } from "@/components/comments/thread-header";
import { Screen } from "@/components/ui/screen";

export default function CommentsScreen() {
  const { shotId = null, commentId } = useLocalSearchParams<{
    shotId?: string;
    commentId?: string;
  }>();

  return (
    <Screen maxWidth={720}>
      <ThreadHeader shotId={shotId} />
      <Thread key={`${shotId}/${commentId}`} shotId={shotId} linkedCommentId={commentId} />
    </Screen>
  );
}
