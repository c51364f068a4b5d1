import { useTranslation } from "react-i18next";

import { useMember, useMembers } from "@/hooks/use-members";
import type { Comment } from "@/lib/api/types";
import { splitBody } from "@/lib/comments/comment-body";

/** Resolves a comment's author and mentions to the members' current names. */
export function useCommentContent(comment: Comment | undefined) {
  const { t } = useTranslation("comments");
  const members = useMembers();
  const author = useMember(comment?.authorId ?? null);
  const getDisplayName = (userId: string) =>
    members.find((member) => member.userId === userId)?.displayName;

  return {
    author,
    authorName: author?.displayName || t("formerMember"),
    segments: comment ? splitBody(comment, getDisplayName) : [],
  };
}
