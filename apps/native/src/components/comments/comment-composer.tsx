import IconArrowUp from "@tabler/icons-react-native/IconArrowUp";
import IconAt from "@tabler/icons-react-native/IconAt";
import { type ComponentRef, type Ref, useImperativeHandle, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import { ComposerButton } from "@/components/comments/composer-button";
import { ComposerInput } from "@/components/comments/composer-input";
import { MentionPicker } from "@/components/comments/mention-picker";
import { Text } from "@/components/ui/text";
import { useCommentDraft } from "@/hooks/use-comment-draft";
import { useMentionPicker } from "@/hooks/use-mention-picker";
import type { Membership } from "@/lib/api/types";
import {
  type CommentBody,
  MAX_COMMENT_LENGTH,
  splitDraft,
  toCommentBody,
} from "@/lib/comments/comment-body";
import { cn } from "@/utils/cn";
import { countCodePoints } from "@/utils/count-code-points";
import { haptics } from "@/utils/haptics";

export type CommentComposerHandle = { replyTo: (member: Membership) => void };

type CommentComposerProps = {
  ref: Ref<CommentComposerHandle>;
  threadId: string;
  /** Returns false if the comment could not be queued, and the draft is then kept. */
  onSend: (comment: CommentBody) => boolean;
};

export function CommentComposer({ ref, threadId, onSend }: CommentComposerProps) {
  const { t } = useTranslation(["comments", "common"]);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const editor = useCommentDraft(threadId);
  const picker = useMentionPicker(editor.query);

  const comment = toCommentBody(editor.draft);
  const length = countCodePoints(comment.body);
  const isTooLong = length > MAX_COMMENT_LENGTH;
  const canSend = length > 0 && !isTooLong;
  const activeMatch = picker.isOpen ? picker.matches.at(picker.activeIndex) : undefined;

  const sendComment = () => {
    if (!canSend || !onSend(comment)) return;
    editor.clear();
    haptics.light();
  };
  const startMention = () => {
    editor.startMention();
    inputRef.current?.focus();
  };
  const pickMember = (member: Membership) => {
    editor.completeMention(member);
    inputRef.current?.focus();
    haptics.selection();
  };
  useImperativeHandle(ref, () => ({
    replyTo: (member) => {
      editor.prependMention(member);
      inputRef.current?.focus();
    },
  }));

  const keyActions = activeMatch
    ? {
        ArrowDown: () => picker.moveActiveIndex(1),
        ArrowUp: () => picker.moveActiveIndex(-1),
        Enter: () => pickMember(activeMatch.member),
        Tab: () => pickMember(activeMatch.member),
        Escape: picker.dismiss,
      }
    : { Enter: sendComment };

  return (
    <>
      {picker.isOpen && (
        <MentionPicker
          matches={picker.matches}
          activeIndex={picker.activeIndex}
          onPick={pickMember}
        />
      )}
      <View className="border-border gap-1.5 border-t px-2.5 py-2 md:border-t-0 md:pb-5">
        {isTooLong && (
          <Text variant="secondary" role="alert" className="text-destructive px-1">
            {t("common:tooLong", { max: MAX_COMMENT_LENGTH })} {length}/{MAX_COMMENT_LENGTH}
          </Text>
        )}
        <View className="flex-row items-end gap-1.5">
          <ComposerButton
            icon={IconAt}
            label={t("composer.mention")}
            variant="tint"
            onPress={startMention}
          />
          <View
            className={cn(
              "border-input bg-card flex-1 overflow-hidden rounded-xl border",
              isFocused && "border-primary",
              isTooLong && "border-destructive",
            )}
          >
            <ComposerInput
              ref={inputRef}
              aria-label={t("composer.label")}
              placeholder={t("composer.placeholder")}
              segments={splitDraft(editor.draft, picker.isOpen ? editor.query : null)}
              selection={editor.controlledSelection}
              keyActions={keyActions}
              onChangeText={editor.changeText}
              onSelectionChange={({ nativeEvent }) => editor.changeSelection(nativeEvent.selection)}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
            />
          </View>
          <ComposerButton
            icon={IconArrowUp}
            label={t("composer.send")}
            variant="primary"
            disabled={!canSend}
            onPress={sendComment}
          />
        </View>
      </View>
    </>
  );
}
