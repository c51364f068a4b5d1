import type { Draft, TextRange } from "@/lib/comments/draft";

/** The `@name` being typed. The range includes the `@`; `text` does not. */
export type MentionQuery = TextRange & { text: string };

/** `nameMatch` is null when the query is empty or matched the e-mail address. */
export type MemberMatch<Member> = { member: Member; nameMatch: TextRange | null };

const QUERY_PATTERN = /[@＠](?!\s)[^@＠\n]*$/;
const EMAIL_JOINT_PATTERN = /^[a-z\d][@＠][a-z\d]/i;

export function findMentionQuery(draft: Draft, caret: number): MentionQuery | null {
  const textBeforeCaret = draft.text.slice(0, caret);
  const start = textBeforeCaret.search(QUERY_PATTERN);
  if (start === -1) return null;

  const isPicked = draft.mentions.some((mention) => mention.start <= start && start < mention.end);
  const isEmail = start > 0 && EMAIL_JOINT_PATTERN.test(textBeforeCaret.slice(start - 1));
  if (isPicked || isEmail) return null;

  return { start, end: textBeforeCaret.length, text: textBeforeCaret.slice(start + 1) };
}

/** Removes case, accents and full width. The result has the same length, so offsets carry over. */
function foldText(text: string): string {
  return text.replace(/[A-ZÀ-ӿḀ-ỿ！-～]/g, (character) =>
    character.normalize("NFKD").toLowerCase().charAt(0),
  );
}

/** Finds `query` at the start of a word, or anywhere in a script that has no spaces. */
function findWordStart(name: string, query: string): number {
  let index = name.indexOf(query);
  while (index > 0 && /^[a-z]{2}/.test(name.slice(index - 1))) {
    index = name.indexOf(query, index + 1);
  }
  return index;
}

/** Returns the members that match `queryText`: by first name, then by a later word, then by e-mail. */
export function matchMembers<Member extends { displayName: string; email: string }>(
  members: readonly Member[],
  queryText: string,
): MemberMatch<Member>[] {
  const query = foldText(queryText);
  if (query === "") return members.map((member) => ({ member, nameMatch: null }));

  const matches = members.flatMap((member): MemberMatch<Member>[] => {
    const start = findWordStart(foldText(member.displayName), query);
    if (start !== -1) return [{ member, nameMatch: { start, end: start + query.length } }];
    return foldText(member.email).startsWith(query) ? [{ member, nameMatch: null }] : [];
  });
  const getRank = ({ nameMatch }: MemberMatch<Member>) =>
    nameMatch ? Math.min(nameMatch.start, 1) : 2;

  return matches.sort((a, b) => getRank(a) - getRank(b));
}
