import { useRef, useState } from "react";

import { useProjectId } from "@/hooks/use-project";
import { type EntryDraft, entryDraftSchema } from "@/lib/shot-entry/draft";
import { getAccountStorage } from "@/lib/storage";
import { parseJson } from "@/utils/parse-json";

type EntryDraftState = {
  draft: EntryDraft;
  /** Includes changes that have not rendered yet, as when Enter follows a key in the same batch. */
  getLatestDraft: () => EntryDraft;
  updateDraft: (changes: Partial<EntryDraft>) => void;
};

/** Holds the entry row's draft and stores each change, so that it survives a restart. */
export function useEntryDraft(createInitialDraft: () => EntryDraft): EntryDraftState {
  const storageKey = `shot-entry.${useProjectId()}`;
  const [draft, setDraft] = useState(
    () =>
      parseJson(getAccountStorage().getString(storageKey), entryDraftSchema) ??
      createInitialDraft(),
  );
  const latestDraftRef = useRef(draft);

  function updateDraft(changes: Partial<EntryDraft>): void {
    const nextDraft = { ...latestDraftRef.current, ...changes };
    latestDraftRef.current = nextDraft;
    setDraft(nextDraft);
    getAccountStorage().set(storageKey, JSON.stringify(nextDraft));
  }

  return { draft, getLatestDraft: () => latestDraftRef.current, updateDraft };
}
