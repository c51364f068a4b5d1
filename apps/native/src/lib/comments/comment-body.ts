import type { Comment, MentionRange } from "@/lib/api/types";
import { type Draft, replaceRange, type TextRange } from "@/lib/comments/draft";
import { countCodePoints } from "@/utils/count-code-points";

export const MAX_COMMENT_LENGTH = 2000;

/** The offsets of `mentionRanges` count code points, as the server does. */
export type CommentBody = Pick<Comment, "body" | "mentionRanges">;
export type BodySegment = { text: string; isMention: boolean };

function toCodePointRange(text: string, { userId, start, end }: MentionRange): MentionRange {
  return {
    userId,
    start: countCodePoints(text.slice(0, start)),
    end: countCodePoints(text.slice(0, end)),
  };
}

/** Trims the draft and converts its UTF-16 offsets to code points. */
export function toCommentBody(draft: Draft): CommentBody {
  const leadingSpace = { start: 0, end: draft.text.length - draft.text.trimStart().length };
  const { text, mentions } = replaceRange(draft, leadingSpace, "").draft;

  return {
    body: text.trimEnd(),
    mentionRanges: mentions.map((mention) => toCodePointRange(text, mention)),
  };
}

/** Splits a body at its mentions. A mention shows its member's current name, when that is known. */
export function splitBody(
  { body, mentionRanges }: CommentBody,
  getDisplayName?: (userId: string) => string | undefined,
): BodySegment[] {
  const codePoints = Array.from(body);
  const getText = (start: number, end?: number) => codePoints.slice(start, end).join("");
  const segments: BodySegment[] = [];
  let previousEnd = 0;

  for (const { userId, start, end } of mentionRanges) {
    const displayName = getDisplayName?.(userId);
    segments.push(
      { text: getText(previousEnd, start), isMention: false },
      { text: displayName ? `@${displayName}` : getText(start, end), isMention: true },
    );
    previousEnd = end;
  }
  segments.push({ text: getText(previousEnd), isMention: false });

  return segments.filter(({ text }) => text !== "");
}

/** Splits a draft at its picked mentions and at the `@name` being typed. */
export function splitDraft({ text, mentions }: Draft, query: TextRange | null): BodySegment[] {
  const ranges = [...mentions, ...(query ? [{ userId: "", ...query }] : [])];
  const mentionRanges = ranges
    .sort((a, b) => a.start - b.start)
    .map((range) => toCodePointRange(text, range));
  return splitBody({ body: text, mentionRanges });
}

export function joinSegments(segments: readonly BodySegment[]): string {
  return segments.map(({ text }) => text).join("");
}
