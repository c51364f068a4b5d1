import { useState } from "react";

import type { Membership } from "@/lib/api/types";
import {
  applyTextChange,
  type DraftEdit,
  EMPTY_DRAFT,
  insertMention,
  replaceRange,
  type TextRange,
} from "@/lib/comments/draft";
import { loadDraft, saveDraft } from "@/lib/comments/draft-storage";
import { findMentionQuery } from "@/lib/comments/mention-query";

/** Holds a thread's unsent comment, which survives leaving the screen and an app restart. */
export function useCommentDraft(threadId: string) {
  const [draft, setDraft] = useState(() => loadDraft(threadId));
  const [selection, setSelection] = useState({ start: draft.text.length, end: draft.text.length });
  // The input owns its selection, except right after an edit that the user did not type.
  const [isSelectionControlled, setIsSelectionControlled] = useState(false);
  const query = selection.start === selection.end ? findMentionQuery(draft, selection.end) : null;

  const applyEdit = (edit: DraftEdit, { isTyped = false } = {}) => {
    saveDraft(threadId, edit.draft);
    setDraft(edit.draft);
    setSelection({ start: edit.caret, end: edit.caret });
    setIsSelectionControlled(!isTyped);
  };

  return {
    draft,
    query,
    controlledSelection: isSelectionControlled ? selection : undefined,
    changeText: (text: string) =>
      applyEdit(applyTextChange(draft, text, selection), { isTyped: true }),
    changeSelection: (nextSelection: TextRange) => {
      setSelection(nextSelection);
      setIsSelectionControlled(false);
    },
    startMention: () => {
      const needsSpace = /[a-z\d]$/i.test(draft.text.slice(0, selection.start));
      applyEdit(replaceRange(draft, selection, needsSpace ? " @" : "@"));
    },
    completeMention: (member: Membership) => {
      if (query) applyEdit(insertMention(draft, query, member));
    },
    prependMention: (member: Membership) => {
      if (draft.mentions.some(({ userId }) => userId === member.userId)) return;
      const edit = insertMention(draft, { start: 0, end: 0 }, member);
      applyEdit({ draft: edit.draft, caret: edit.draft.text.length });
    },
    clear: () => applyEdit({ draft: EMPTY_DRAFT, caret: 0 }),
  };
}
