import { Text } from "@/components/ui/text";
import type { BodySegment } from "@/lib/comments/comment-body";

type SegmentSpansProps = { segments: readonly BodySegment[]; mentionClassName?: string };

/** A comment's text with its mentions highlighted. Render it inside a Text. */
export function SegmentSpans({
  segments,
  mentionClassName = "font-sans-semibold text-primary",
}: SegmentSpansProps) {
  return segments.map(({ text, isMention }, index) =>
    isMention ? (
      <Text key={index} variant="span" testID="mention" className={mentionClassName}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}
