import * as fc from "fast-check";

import { applyTextChange, EMPTY_DRAFT, insertMention } from "@/lib/comments/draft";

const createCaret = (index) => ({ start: index, end: index });
const draft = { text: "Hi @Ann ok", mentions: [{ userId: "ann", start: 3, end: 7 }] };
const sameNameDraft = {
  text: "@Li @Li ",
  mentions: [
    { userId: "first", start: 0, end: 3 },
    { userId: "second", start: 4, end: 7 },
  ],
};

describe("insertMention", () => {
  const ann = { userId: "ann", displayName: "Ann Lee" };

  test("replaces the query with the name and a space, and puts the caret after them", () => {
    const edit = insertMention({ ...EMPTY_DRAFT, text: "Hi @a" }, { start: 3, end: 5 }, ann);

    expect(edit).toEqual({
      draft: { text: "Hi @Ann Lee ", mentions: [{ userId: "ann", start: 3, end: 11 }] },
      caret: 12,
    });
  });

  test("reuses a space that follows the query", () => {
    const edit = insertMention({ ...EMPTY_DRAFT, text: "@a look" }, { start: 0, end: 2 }, ann);

    expect(edit.draft.text).toBe("@Ann Lee look");
  });

  test("keeps mentions in text order", () => {
    const edit = insertMention(draft, createCaret(0), { userId: "bo", displayName: "Bo" });

    expect(edit.draft.mentions).toEqual([
      { userId: "bo", start: 0, end: 3 },
      { userId: "ann", start: 7, end: 11 },
    ]);
  });
});

describe("applyTextChange", () => {
  test("shifts a mention when text is typed before it", () => {
    const edit = applyTextChange(draft, "Hi, @Ann ok", createCaret(2));

    expect(edit.draft.mentions).toEqual([{ userId: "ann", start: 4, end: 8 }]);
  });

  test("keeps a mention when text is typed directly after it", () => {
    const edit = applyTextChange(draft, "Hi @Ann看 ok", createCaret(7));

    expect(edit.draft.mentions).toEqual(draft.mentions);
  });

  test("turns a mention into plain text when its name is edited", () => {
    expect(applyTextChange(draft, "Hi @An ok", createCaret(7)).draft.mentions).toEqual([]);
  });

  test("keeps a mention when autocorrect replaces a word away from the caret", () => {
    const edit = applyTextChange(draft, "Hey @Ann ok", createCaret(10));

    expect(edit.draft.mentions).toEqual([{ userId: "ann", start: 4, end: 8 }]);
  });

  test("keeps a mention when the selection event arrives before the text event", () => {
    const edit = applyTextChange(draft, "Hi dear @Ann ok", createCaret(8));

    expect(edit.draft.mentions).toEqual([{ userId: "ann", start: 8, end: 12 }]);
  });

  test.each([
    { selection: { start: 0, end: 4 }, expectedUserId: "second" },
    { selection: { start: 4, end: 8 }, expectedUserId: "first" },
  ])(
    "deleting one of two equal names keeps the $expectedUserId",
    ({ selection, expectedUserId }) => {
      const edit = applyTextChange(sameNameDraft, "@Li ", selection);

      expect(edit.draft.mentions).toEqual([{ userId: expectedUserId, start: 0, end: 3 }]);
    },
  );

  test("any edit yields the input's text, with each surviving mention on its name", () => {
    const text = fc.string({ unit: fc.constantFrom("@", "L", "i", " ", "🎬") });

    fc.assert(
      fc.property(text, fc.nat(8), fc.nat(8), (insertedText, indexA, indexB) => {
        const selection = { start: Math.min(indexA, indexB), end: Math.max(indexA, indexB) };
        const nextText =
          sameNameDraft.text.slice(0, selection.start) +
          insertedText +
          sameNameDraft.text.slice(selection.end);

        const edited = applyTextChange(sameNameDraft, nextText, selection).draft;

        expect(edited.text).toBe(nextText);
        for (const { start, end } of edited.mentions)
          expect(nextText.slice(start, end)).toBe("@Li");
      }),
      { seed: 1 },
    );
  });
});
