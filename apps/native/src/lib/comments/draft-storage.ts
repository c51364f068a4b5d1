import { type Draft, draftSchema, EMPTY_DRAFT } from "@/lib/comments/draft";
import { getAccountStorage, storeOptionalValue } from "@/lib/storage";
import { parseJson } from "@/utils/parse-json";

// `threadId` is the shot's id, or the project's id for the project's thread.
const getKey = (threadId: string) => `comment-draft.${threadId}`;

export function loadDraft(threadId: string): Draft {
  return parseJson(getAccountStorage().getString(getKey(threadId)), draftSchema) ?? EMPTY_DRAFT;
}

export function saveDraft(threadId: string, draft: Draft): void {
  if (draft.text === "") getAccountStorage().remove(getKey(threadId));
  else storeOptionalValue(getAccountStorage(), getKey(threadId), JSON.stringify(draft));
}
