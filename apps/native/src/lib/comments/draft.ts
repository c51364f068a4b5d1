import { z } from "zod";

/** Offsets in a draft are UTF-16 indexes, as text inputs report them. */
export const draftSchema = z.object({
  text: z.string(),
  mentions: z.array(z.object({ userId: z.string(), start: z.int(), end: z.int() })),
});

export type Draft = z.infer<typeof draftSchema>;
export type TextRange = { start: number; end: number };
/** A draft after an edit, with the caret at the end of the inserted text. */
export type DraftEdit = { draft: Draft; caret: number };

export const EMPTY_DRAFT: Draft = { text: "", mentions: [] };

/** Replaces `range` with `insertedText`. A mention that the edit touches inside becomes plain text. */
export function replaceRange(draft: Draft, range: TextRange, insertedText: string): DraftEdit {
  const shift = insertedText.length - (range.end - range.start);
  const mentionsBefore = draft.mentions.filter(({ end }) => end <= range.start);
  const mentionsAfter = draft.mentions
    .filter(({ start }) => start >= range.end)
    .map(({ userId, start, end }) => ({ userId, start: start + shift, end: end + shift }));

  return {
    draft: {
      text: draft.text.slice(0, range.start) + insertedText + draft.text.slice(range.end),
      mentions: [...mentionsBefore, ...mentionsAfter],
    },
    caret: range.start + insertedText.length,
  };
}

/** Replaces `range` with a mention of `member` and a space. */
export function insertMention(
  draft: Draft,
  range: TextRange,
  member: { userId: string; displayName: string },
): DraftEdit {
  const label = `@${member.displayName}`;
  const end = draft.text[range.end] === " " ? range.end + 1 : range.end;
  const edit = replaceRange(draft, { start: range.start, end }, `${label} `);
  const mention = { userId: member.userId, start: range.start, end: range.start + label.length };
  const mentions = [...edit.draft.mentions, mention].sort((a, b) => a.start - b.start);

  return { ...edit, draft: { ...edit.draft, mentions } };
}

/**
 * Applies the input's new text as one replacement. `selection` is the selection before the edit: it
 * decides which of two equal runs changed, such as the mentions of two members with one name.
 */
export function applyTextChange(draft: Draft, nextText: string, selection: TextRange): DraftEdit {
  const { text } = draft;
  const sharedLength = Math.min(text.length, nextText.length);
  const countMatches = (isMatch: (offset: number) => boolean) => {
    let count = 0;
    while (count < sharedLength && isMatch(count)) count += 1;
    return count;
  };
  const maxPrefixLength = countMatches((offset) => text[offset] === nextText[offset]);
  const maxSuffixLength = countMatches(
    (offset) => text.at(-1 - offset) === nextText.at(-1 - offset),
  );

  const lengthAfterSelection = Math.max(text.length - selection.end, 0);
  const minSuffixLength = Math.min(maxSuffixLength, lengthAfterSelection);
  const prefixLength = Math.min(maxPrefixLength, sharedLength - minSuffixLength);
  const suffixLength = Math.min(maxSuffixLength, sharedLength - prefixLength);

  return replaceRange(
    draft,
    { start: prefixLength, end: text.length - suffixLength },
    nextText.slice(prefixLength, nextText.length - suffixLength),
  );
}
