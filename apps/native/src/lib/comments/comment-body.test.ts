import { joinSegments, splitBody, splitDraft, toCommentBody } from "@/lib/comments/comment-body";

const comment = { body: "🎬 @Ann go", mentionRanges: [{ userId: "ann", start: 2, end: 6 }] };

test("toCommentBody trims the draft and counts an emoji as one code point", () => {
  const draft = { text: " \n🎬 @Ann go ", mentions: [{ userId: "ann", start: 5, end: 9 }] };

  expect(toCommentBody(draft)).toEqual(comment);
});

test("splitBody separates mentions from the text around them", () => {
  expect(splitBody(comment)).toEqual([
    { text: "🎬 ", isMention: false },
    { text: "@Ann", isMention: true },
    { text: " go", isMention: false },
  ]);
});

test("splitBody shows a renamed member's current name", () => {
  expect(joinSegments(splitBody(comment, () => "Ann Lee"))).toBe("🎬 @Ann Lee go");
});

test("splitBody keeps the typed name of an unknown member", () => {
  expect(joinSegments(splitBody(comment, () => undefined))).toBe(comment.body);
});

test("splitDraft highlights the query as well as the picked mentions", () => {
  const draft = { text: "@T 🎬 @Ann ", mentions: [{ userId: "ann", start: 6, end: 10 }] };

  const highlighted = splitDraft(draft, { start: 0, end: 2 }).filter(({ isMention }) => isMention);

  expect(highlighted.map(({ text }) => text)).toEqual(["@T", "@Ann"]);
});
