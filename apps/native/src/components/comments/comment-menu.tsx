import IconArrowBackUp from "@tabler/icons-react-native/IconArrowBackUp";
import IconCopy from "@tabler/icons-react-native/IconCopy";
import IconDots from "@tabler/icons-react-native/IconDots";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Menu, type MenuItem } from "@/components/ui/menu";
import { useCommentContent } from "@/hooks/use-comment-content";
import { useProjectActions } from "@/hooks/use-project-actions";
import { useSession } from "@/hooks/use-session";
import type { Comment, Membership } from "@/lib/api/types";
import { joinSegments } from "@/lib/comments/comment-body";
import { confirm } from "@/lib/confirm";
import { colors } from "@/lib/theme";
import { toast } from "@/lib/toast";

type CommentMenuProps = { comment: Comment; onReply: (author: Membership) => void };

export function CommentMenu({ comment, onReply }: CommentMenuProps) {
  const { t } = useTranslation(["comments", "common"]);
  const { deleteRow } = useProjectActions();
  const { author, authorName, segments } = useCommentContent(comment);
  const isOwnComment = comment.authorId === useSession()?.user.id;

  const copyText = async () => {
    if (await setStringAsync(joinSegments(segments))) toast.success(t("common:copied"));
  };
  const deleteComment = async () => {
    const isConfirmed = await confirm({
      title: t("deleteDialog.title"),
      message: t("deleteDialog.message"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (isConfirmed) deleteRow("comments", comment.id);
  };

  const items: MenuItem[] = [
    {
      id: "copy",
      label: t("actions.copy"),
      icon: IconCopy,
      systemImage: "doc.on.doc",
      onSelect: copyText,
    },
  ];
  if (isOwnComment) {
    items.push({
      id: "delete",
      label: t("common:delete"),
      icon: IconTrash,
      systemImage: "trash",
      destructive: true,
      onSelect: deleteComment,
    });
  } else if (author && !author.deletedAt) {
    items.unshift({
      id: "reply",
      label: t("actions.reply"),
      icon: IconArrowBackUp,
      systemImage: "arrowshape.turn.up.left",
      onSelect: () => onReply(author),
    });
  }

  return (
    <Menu items={items} label={t("actions.open", { name: authorName })}>
      <View className="size-11 items-center pt-2.5">
        <IconDots size={16} color={colors.input} />
      </View>
    </Menu>
  );
}
