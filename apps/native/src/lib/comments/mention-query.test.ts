import { findMentionQuery, matchMembers } from "@/lib/comments/mention-query";

describe("findMentionQuery", () => {
  const findQueryAtEnd = (text) => findMentionQuery({ text, mentions: [] }, text.length);

  test.each([
    ["@", ""],
    ["＠", ""],
    ["One more @T", "T"],
    ["@Theo Ma", "Theo Ma"],
    ["请＠王", "王"],
    ["85mm@王", "王"],
    ["@Ann and @B", "B"],
  ])("%j has the query %j", (text, expectedQuery) => {
    expect(findQueryAtEnd(text)?.text).toBe(expectedQuery);
  });

  test.each(["no sign", "lena@ex", "meet @ 5", "@Ann\nnext line"])("%j has no query", (text) => {
    expect(findQueryAtEnd(text)).toBeNull();
  });

  test("ends at the caret", () => {
    const query = findMentionQuery({ text: "a @Th later", mentions: [] }, 5);

    expect(query).toEqual({ start: 2, end: 5, text: "Th" });
  });

  test("ignores a mention that was already picked", () => {
    const draft = { text: "@Ann ", mentions: [{ userId: "ann", start: 0, end: 4 }] };

    expect(findMentionQuery(draft, 5)).toBeNull();
  });
});

describe("matchMembers", () => {
  const members = [
    { displayName: "Ana Marquez", email: "ana@example.com" },
    { displayName: "Émile Roy", email: "roy@example.com" },
    { displayName: "Mara Voss", email: "voss@example.com" },
    { displayName: "王小明", email: "xiaoming@example.com" },
  ];
  const getNames = (query) => matchMembers(members, query).map(({ member }) => member.displayName);

  test("an empty query lists everyone", () => {
    expect(getNames("")).toHaveLength(4);
  });

  test("a first name ranks above a later word", () => {
    expect(getNames("mar")).toEqual(["Mara Voss", "Ana Marquez"]);
  });

  test("the middle of a Latin word does not match", () => {
    expect(getNames("oss")).toEqual([]);
  });

  test.each([
    ["emi", "Émile Roy"],
    ["ＥＭＩ", "Émile Roy"],
    ["小明", "王小明"],
    ["xiao", "王小明"],
  ])("%j matches %j", (query, expectedName) => {
    expect(getNames(query)).toEqual([expectedName]);
  });

  test("reports the matched part of the name", () => {
    expect(matchMembers(members, "vo")[0].nameMatch).toEqual({ start: 5, end: 7 });
  });
});
